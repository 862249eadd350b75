import { LIMITS } from '../../libs/utils/form.utils';
import { truncateText } from '../../libs/utils/text.utils';
import type { ItemDraft } from '../../types/list';

/** Shared text without a link becomes the item's name. */
export function createSharedDraft(
  text: string,
  url: string | null,
): Partial<ItemDraft> {
  if (url !== null) {
    return { url, source: 'share' };
  }
  const singleLine = text.trim().replace(/\s+/g, ' ');
  return { name: truncateText(singleLine, LIMITS.itemName), source: 'share' };
}
