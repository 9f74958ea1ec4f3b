function foldWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return unaccented.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Tells whether `name` holds every word of `query`, whatever the case, accents and punctuation. */
export function matchesQuery(name: string, query: string): boolean {
  const key = foldWords(name).join('');
  const words = foldWords(query);
  return words.length > 0 && words.every((word) => key.includes(word));
}
