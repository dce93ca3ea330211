import fc from 'fast-check';

/** Checks a property with a fixed seed, so that every run tries the same cases. */
export function holds(property, numRuns = 200) {
  return fc.assert(property, { seed: 2027, numRuns });
}
