/** Compares text as the server does: whatever its case, accents and punctuation. */

const NON_WORD_CHARACTERS = /[^a-z0-9\u00df-\u02af\u0370-\u1fff]+/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function foldWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
  return unaccented.split(NON_WORD_CHARACTERS).filter(Boolean);
}

/** "Café 't Hoekje" becomes "cafethoekje". */
export function toSearchKey(text: string): string {
  return foldWords(text).join('');
}

/** Returns a test of whether a result of `toSearchKey` holds every word of `query`. */
export function createKeyMatcher(query: string): (key: string) => boolean {
  const words = foldWords(query);
  return (key) => words.length > 0 && words.every((word) => key.includes(word));
}

/** True if `name` holds every word of `query`. */
export function matchesQuery(name: string, query: string): boolean {
  return createKeyMatcher(query)(toSearchKey(name));
}

/**
 * Returns the first and last index of `key` in `keys`, which holds the search key of each character
 * of a text. It prefers the start of a word.
 */
function findRange(keys: string[], key: string): [number, number] | undefined {
  // One entry per letter of the folded text, since "Ĳ" folds to two letters and "-" to none.
  const sourceIndexes = keys.flatMap((letters, index) => [...letters].map(() => index));
  const foldedText = keys.join('');
  const ranges = sourceIndexes.flatMap((first, offset): [number, number][] => {
    const last = sourceIndexes[offset + key.length - 1];
    const isMatch = key !== '' && foldedText.startsWith(key, offset);
    return isMatch && last !== undefined ? [[first, last]] : [];
  });
  return ranges.find(([first]) => !keys[first - 1]) ?? ranges[0];
}

/** Splits `text` into the stretches that `query` matches and those between them. */
export function splitByMatch(text: string, query: string): TextSegment[] {
  const characters = [...text];
  const keys = characters.map(toSearchKey);
  const wholeRange = findRange(keys, toSearchKey(query));
  const ranges = wholeRange ? [wholeRange] : foldWords(query).map((word) => findRange(keys, word));

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = ranges.some((range) => range && range[0] <= index && index <= range[1]);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
