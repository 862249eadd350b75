import { readDigits, splitDigitGroups } from './text.utils';

const KENNITALA_LENGTH = 10;
/** Bank, ledger and account number. */
const GROUP_LENGTHS = [4, 2, 6];

/** Accepts any 10 digits: since February 2026 a kennitala is issued without a check digit. */
export function normalizeKennitala(text: string): string | null {
  return readDigits(text, KENNITALA_LENGTH);
}

export function formatKennitala(digits: string): string {
  return `${digits.slice(0, 6)}-${digits.slice(6)}`;
}

/** Pads each of three groups with zeros. Without separators, only all 12 digits are unambiguous. */
export function normalizeBankAccount(text: string): string | null {
  const groups = splitDigitGroups(text.replace(/[./]/g, '-')) ?? [];
  if (groups.length === 1 && groups[0].length === 12) {
    return groups[0].replace(/^(\d{4})(\d{2})/, '$1-$2-');
  }
  const isValid =
    groups.length === GROUP_LENGTHS.length &&
    groups.every((group, index) => group.length <= GROUP_LENGTHS[index]);
  return isValid
    ? groups
        .map((group, index) => group.padStart(GROUP_LENGTHS[index], '0'))
        .join('-')
    : null;
}
