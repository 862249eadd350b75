import Fuse from 'fuse.js';
import { foldText } from './text.utils';

/** One wrong letter in a word of four or more. */
const FUZZY_THRESHOLD = 0.25;
/** The length of Fuse's bit mask; a longer pattern costs one more pass per 32 characters. */
const MAX_FUZZY_QUERY_LENGTH = 32;

/**
 * Indexes `entries` for a search that ignores case, diacritics and word order.
 * Entries that contain every word are returned in their own order; only when
 * there is none does the slower, typo-tolerant search run.
 */
export function createSearch<T>(
  entries: T[],
  getText: (entry: T) => string,
): (query: string) => T[] {
  const texts = entries.map(entry => foldText(getText(entry)));
  const fuse = new Fuse(texts, {
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
    isCaseSensitive: true,
  });
  return query => {
    const words = foldText(query).trim().split(/\s+/);
    const exactMatches = entries.filter((_entry, index) =>
      words.every(word => texts[index].includes(word)),
    );
    if (exactMatches.length > 0) {
      return exactMatches;
    }
    return fuse
      .search(words.join(' ').slice(0, MAX_FUZZY_QUERY_LENGTH))
      .map(result => entries[result.refIndex]);
  };
}
