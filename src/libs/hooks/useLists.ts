import { useAtomValue } from 'jotai';
import type { AppError } from '../../services/error.service';
import {
  isLoadingListsAtom,
  listsAtom,
  listsErrorAtom,
} from '../../state/lists.atoms';
import type { ListView } from '../../types/list';

interface Lists {
  /** Newest first. */
  lists: ListView[];
  /** Set, like `error`, only while there is nothing to show. */
  isLoading: boolean;
  error: AppError | null;
}

export function useLists(): Lists {
  return {
    lists: useAtomValue(listsAtom),
    isLoading: useAtomValue(isLoadingListsAtom),
    error: useAtomValue(listsErrorAtom),
  };
}
