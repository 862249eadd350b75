import { useAtomValue } from 'jotai';
import { localeAtom } from '../../state/session.atoms';
import type { Locale } from '../../types/generated';
import { useSessionActions } from './useSessionActions';

interface LocaleSetting {
  /** The language picked on this device, else the account's, else the device's. */
  locale: Locale;
  setLocale(locale: Locale): Promise<void>;
}

export function useLocale(): LocaleSetting {
  const { setLocale } = useSessionActions();
  return { locale: useAtomValue(localeAtom), setLocale };
}
