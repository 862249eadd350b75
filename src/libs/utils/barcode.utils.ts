import { readDigits } from './text.utils';

const UPC_A_LENGTH = 12;

function toGtin14(digits: string): string {
  return digits.padStart(14, '0');
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = Array.from(toGtin14(digits), Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Returns a GTIN of 8 to 14 digits. Android reports a UPC-A as 12 digits and iOS as 13; both give 13. */
export function normalizeBarcode(text: string): string | null {
  const digits = readDigits(text, 8, 14);
  if (digits === null || !hasValidCheckDigit(digits)) {
    return null;
  }
  return digits.length === UPC_A_LENGTH ? `0${digits}` : digits;
}

export function isSameBarcode(first: string, second: string): boolean {
  return toGtin14(first) === toGtin14(second);
}
