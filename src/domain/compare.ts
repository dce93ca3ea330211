/** Orders text, and so calendar dates, without the cost of a locale's rules. Null goes last. */
export function compareText(a: string | null, b: string | null): number {
  if (a === b) {
    return 0;
  }
  return b === null || (a !== null && a < b) ? -1 : 1;
}
