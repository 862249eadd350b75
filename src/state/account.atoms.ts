import { atom } from 'jotai';
import type { AccountServices } from '../services/account.service';

/**
 * The services of the current or, closed, of the last session: a screen can
 * render once more between sign-out and its removal.
 */
export const accountServicesAtom = atom<AccountServices | null>(null);
