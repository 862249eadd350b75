/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_FOLDS: Record<string, string> = {
  þ: 'th',
  ð: 'd',
  æ: 'ae',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
};

/** Counts as the server does: an emoji is one code point but two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('');
}

/** Lower-cases `text` and replaces Icelandic and Polish letters with their ASCII spelling. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[þðæłøß]/g, letter => LETTER_FOLDS[letter]);
}

/** Removes the zero-width and direction marks that come with text copied from mail or contacts. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(
    /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g,
    '',
  );
}

/** Splits a typed number at spaces and dashes. Returns null when it has any other non-digit. */
export function splitDigitGroups(text: string): string[] | null {
  const groups = removeInvisibleMarks(text)
    .split(/[\s\u2010-\u2015-]+/)
    .filter(group => group !== '');
  return groups.every(group => /^\d+$/.test(group)) ? groups : null;
}

/** Returns the digits of a typed number, or null unless there are `minLength` to `maxLength`. */
export function readDigits(
  text: string,
  minLength: number,
  maxLength = minLength,
): string | null {
  const digits = splitDigitGroups(text)?.join('') ?? '';
  return digits.length >= minLength && digits.length <= maxLength
    ? digits
    : null;
}
