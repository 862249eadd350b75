import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { listsByIdAtom } from '../../state/lists.atoms';
import type { ListView } from '../../types/list';

/** Returns undefined when the list is unknown or deleted, or the account has lost access to it. */
export function useList(listId: string | undefined): ListView | undefined {
  const listAtom = useMemo(
    () => atom(get => (listId ? get(listsByIdAtom)[listId] : undefined)),
    [listId],
  );
  return useAtomValue(listAtom);
}
