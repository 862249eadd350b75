import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getHostname } from '../../libs/utils/url.utils';
import type { RootStackParamList } from '../../types/navigation';
import LookupProgress from './LookupProgress';
import NewItemForm from './NewItemForm';
import { useDraftLookup } from './useDraftLookup';

/** Looks up the draft's link or barcode, then shows the form with what was found. */
export default function NewItem({
  listId,
  draft = {},
  photoUri,
  notice,
}: Omit<RootStackParamList['ItemForm'], 'itemId'>): ReactElement {
  const navigation = useNavigation();
  const { result, skip } = useDraftLookup(draft);

  /** Replacing the route asks before typed text is discarded. */
  function retryLookup(): void {
    navigation.dispatch(StackActions.replace('ItemForm', { listId, draft }));
  }

  if (result === null) {
    const subject = draft.url ? getHostname(draft.url) : draft.barcode;
    return <LookupProgress subject={subject ?? ''} onSkip={skip} />;
  }
  return (
    <NewItemForm
      listId={listId}
      draft={{ ...draft, ...result.details }}
      photoUri={photoUri}
      notice={result.failure ?? notice}
      onRetryLookup={retryLookup}
    />
  );
}
