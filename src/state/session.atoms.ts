import { atom } from 'jotai';
import type { Locale, User } from '../types/generated';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
  /** The address of the account whose session the server ended. Its pending edits are kept. */
  expiredEmail: string | null;
}

export const sessionAtom = atom<SessionState>({
  status: 'restoring',
  user: null,
  expiredEmail: null,
});

/** The language that the user picked on this device. */
export const chosenLocaleAtom = atom<Locale | null>(null);

export const deviceLocaleAtom = atom<Locale>('en');

export const localeAtom = atom(
  get =>
    get(chosenLocaleAtom) ??
    get(sessionAtom).user?.locale ??
    get(deviceLocaleAtom),
);

/** The links that wait for sign-in or for the navigator, oldest first. */
export const incomingUrlsAtom = atom<string[]>([]);
