/** Drops case, accents, punctuation and spaces: "King's  Café" is "kingscafe". */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The items whose texts hold every word of the query, in their given order. */
export function search<Item>(
  items: readonly Item[],
  query: string,
  textsOf: (item: Item) => readonly string[],
): Item[] {
  const words = query.split(/\s+/).map(searchKey).filter(Boolean);
  if (words.length === 0) {
    return [...items];
  }
  return items.filter(item => {
    const keys = textsOf(item).map(searchKey);
    return words.every(word => keys.some(key => key.includes(word)));
  });
}
