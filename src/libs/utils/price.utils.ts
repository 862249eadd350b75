export const MAX_PRICE_ISK = 99_999_999;

const CURRENCY = /^(?:kr\.?|isk)|(?:kr\.?|isk|krónur|króna)$/g;
/** Digits, plain or in groups of three with one separator, then `,-` or up to two decimals. */
const AMOUNT =
  /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,]?-|[.,](\d{0,2}))?$/;

/** Parses a typed price into whole krónur. Returns null for anything else, or above the maximum. */
export function parsePrice(text: string): number | null {
  const amount = text
    .trim()
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(/\s+/g, ' ')
    .trim();
  const match = AMOUNT.exec(amount);
  if (!match) {
    return null;
  }
  const [, integerPart, , decimals] = match;
  const price = Math.round(
    Number(`${integerPart.replace(/\D/g, '')}.${decimals || 0}`),
  );
  return price <= MAX_PRICE_ISK ? price : null;
}

/** Hand-formatted, because `Intl` has no Icelandic data on every device. */
export function formatAmount(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatPrice(priceIsk: number): string {
  return `${formatAmount(priceIsk)} kr.`;
}
