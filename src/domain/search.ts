// Accents, then typographic punctuation, then spaces and ASCII punctuation.
const IGNORED = /[\u0300-\u036f]|[\u2000-\u206f]|[\s!-/:-@[-`{-~]/g;
// People add and drop these freely: "the University of Newcastle".
const FILLER_WORDS = ['the', 'of', 'and'];

/** Drops case, accents, punctuation and spaces: "King's  Café" is "kingscafe". */
export function searchKey(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED, '');
}

/** The items whose texts hold every word of the query, in their given order. */
export function search<Item>(
  items: readonly Item[],
  query: string,
  textsOf: (item: Item) => readonly string[],
): Item[] {
  const typed = query.split(/\s+/).map(searchKey).filter(Boolean);
  const words = typed.filter(
    word => typed.length === 1 || !FILLER_WORDS.includes(word),
  );
  if (words.length === 0) {
    return [...items];
  }
  return items.filter(item => {
    const keys = textsOf(item).map(searchKey);
    return words.every(word => keys.some(key => key.includes(word)));
  });
}
