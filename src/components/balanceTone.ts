import type { Tone } from '../assets/styles/theme';
import type { Pence } from '../domain/money';
import { standingOf } from '../domain/scan/summary';

/** Red when short, green when over, and plain at zero. */
export function balanceTone(balance: Pence): Tone {
  const standing = standingOf(balance);
  return standing === 'even' ? 'text' : standing;
}
