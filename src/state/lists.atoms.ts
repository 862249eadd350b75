import { atom } from 'jotai';
import type { AppError } from '../services/error.service';
import type { RejectedEdit } from '../types/edit';
import type { ListView } from '../types/list';

/** What the screens see of the signed-in account. */
export interface AccountState {
  listsById: Record<string, ListView | undefined>;
  pendingEditCount: number;
  rejectedEdits: RejectedEdit[];
  /** False until the first refresh after the start has succeeded. */
  hasLoaded: boolean;
  refreshError: AppError | null;
}

export const EMPTY_ACCOUNT_STATE: AccountState = {
  listsById: {},
  pendingEditCount: 0,
  rejectedEdits: [],
  hasLoaded: false,
  refreshError: null,
};

export const accountStateAtom = atom(EMPTY_ACCOUNT_STATE);

export const listsByIdAtom = atom(get => get(accountStateAtom).listsById);

/** Newest first. */
export const listsAtom = atom(get =>
  Object.values(get(listsByIdAtom))
    .filter(list => list !== undefined)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

const isAwaitingListsAtom = atom(
  get => !get(accountStateAtom).hasLoaded && get(listsAtom).length === 0,
);

export const listsErrorAtom = atom(get =>
  get(isAwaitingListsAtom) ? get(accountStateAtom).refreshError : null,
);

export const isLoadingListsAtom = atom(
  get => get(isAwaitingListsAtom) && get(listsErrorAtom) === null,
);

export const pendingEditCountAtom = atom(
  get => get(accountStateAtom).pendingEditCount,
);

export const rejectedEditsAtom = atom(
  get => get(accountStateAtom).rejectedEdits,
);
