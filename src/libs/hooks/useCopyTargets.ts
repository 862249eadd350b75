import type { ListItem, ListView } from '../../types/list';
import { useLists } from './useLists';

/** Returns the lists that `item` can be copied to. */
export function useCopyTargets(item: ListItem): ListView[] {
  return useLists().lists.filter(
    list => list.status === 'active' && list.id !== item.listId,
  );
}
