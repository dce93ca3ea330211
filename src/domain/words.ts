/** "1 day", "2 days". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a", "a and b", "a, b and c". */
export function listOf(
  items: readonly string[],
  joiner: 'and' | 'or' = 'and',
): string {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`;
}
