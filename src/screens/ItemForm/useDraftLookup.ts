import { useEffect, useState } from 'react';
import { useApi } from '../../libs/hooks/useApi';
import { LIMITS } from '../../libs/utils/form.utils';
import { truncateText } from '../../libs/utils/text.utils';
import { toAppError } from '../../services/error.service';
import type { RemoteService } from '../../services/remote.service';
import type { ItemDraft } from '../../types/list';

type Details = Partial<ItemDraft>;

export type LookupFailure =
  | 'linkFailed'
  | 'linkOffline'
  | 'barcodeNotFound'
  | 'barcodeFailed'
  | 'barcodeOffline';

interface LookupResult {
  details: Details;
  failure?: LookupFailure;
}

interface DraftLookup {
  /** Null while the lookup runs. */
  result: LookupResult | null;
  /** Ends the lookup without details, and ignores its response. */
  skip(): void;
}

const EMPTY_RESULT: LookupResult = { details: {} };

async function lookUpLink(
  api: RemoteService,
  url: string,
): Promise<LookupResult> {
  try {
    const { name, ...preview } = await api.previewLink(url);
    return name === null
      ? { details: preview, failure: 'linkFailed' }
      : { details: { ...preview, name } };
  } catch (error) {
    const { isOffline } = toAppError(error);
    return { details: {}, failure: isOffline ? 'linkOffline' : 'linkFailed' };
  }
}

async function lookUpBarcode(
  api: RemoteService,
  barcode: string,
): Promise<LookupResult> {
  try {
    const product = await api.findProduct(barcode);
    return product === null
      ? { details: {}, failure: 'barcodeNotFound' }
      : { details: { name: truncateText(product.name, LIMITS.itemName) } };
  } catch (error) {
    const { isOffline } = toAppError(error);
    const failure = isOffline ? 'barcodeOffline' : 'barcodeFailed';
    return { details: {}, failure };
  }
}

/** Fetches the details of the draft's `url` or `barcode`. A draft with neither has its result at once. */
export function useDraftLookup({ url, barcode }: Details): DraftLookup {
  const api = useApi();
  const [result, setResult] = useState(url || barcode ? null : EMPTY_RESULT);
  const isPending = result === null;

  useEffect(() => {
    if (!isPending) {
      return;
    }
    let isCurrent = true;
    function storeResult(newResult: LookupResult): void {
      if (isCurrent) {
        setResult(newResult);
      }
    }
    if (url) {
      lookUpLink(api, url).then(storeResult);
    } else if (barcode) {
      lookUpBarcode(api, barcode).then(storeResult);
    }
    return () => {
      isCurrent = false;
    };
  }, [isPending, api, url, barcode]);

  return {
    result,
    skip: () => setResult(EMPTY_RESULT),
  };
}
