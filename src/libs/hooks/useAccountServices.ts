import { useAtomValue } from 'jotai';
import type { AccountServices } from '../../services/account.service';
import { accountServicesAtom } from '../../state/account.atoms';

/** For components that are mounted only after sign-in. */
export function useAccountServices(): AccountServices {
  const account = useAtomValue(accountServicesAtom);
  if (account === null) {
    throw new Error('useAccountServices requires a signed-in session');
  }
  return account;
}
