import { atom } from 'jotai';

/** What the operating system reports. */
export const isConnectedAtom = atom(true);

/** Whether the API itself responded to the last request. */
export const isReachableAtom = atom(true);

export const isOfflineAtom = atom(
  get => !get(isConnectedAtom) || !get(isReachableAtom),
);
