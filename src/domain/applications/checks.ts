import type { CalendarDate } from '../calendar';
import { penceIn, type Pence } from '../money';
import { checkLength, checkMoney, type Verdict } from '../validation';

const MAX_AMOUNT: Pence = 10_000_000;
const MAX_NOTES_LENGTH = 1_000;
const MAX_LINE_LENGTH = 120;
const MAX_LINK_LENGTH = 2_000;
const WEB_LINK =
  /^(https?:\/\/)?((?:[a-z0-9-]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?)$/i;

export function checkRequested(typed: string): Verdict {
  return checkMoney(typed, MAX_AMOUNT);
}

export function checkAwarded(typed: string): Verdict {
  const verdict = checkMoney(typed, MAX_AMOUNT);
  return verdict === true && !penceIn(typed)
    ? 'Enter the amount awarded. It must be more than £0.'
    : verdict;
}

export function checkAppliedOn(
  date: CalendarDate | null,
  today: CalendarDate,
): Verdict {
  return (
    date === null ||
    date <= today ||
    'The date applied cannot be in the future.'
  );
}

export function checkAwaitingSince(date: CalendarDate | null): Verdict {
  return date !== null || 'Choose the day they had all they need.';
}

export function checkNotes(typed: string): Verdict {
  return checkLength(typed, MAX_NOTES_LENGTH);
}

/** For a reference number or the name of a document. */
export function checkLine(typed: string): Verdict {
  return checkLength(typed.trim(), MAX_LINE_LENGTH);
}

export function checkFundName(typed: string): Verdict {
  return typed.trim() === '' ? 'Enter the name of the fund.' : checkLine(typed);
}

export function checkProvider(typed: string): Verdict {
  return typed.trim() === '' ? 'Enter who runs the fund.' : checkLine(typed);
}

export function checkWebLink(typed: string): Verdict {
  if (typed.trim() !== '' && toWebLink(typed) === null) {
    return 'Enter a web address with no spaces, like example.org/fund.';
  }
  return checkLength(typed, MAX_LINK_LENGTH);
}

/** A web address, with or without its https://. Null for anything else, so that no other kind is ever opened. */
export function toWebLink(typed: string): string | null {
  const match = WEB_LINK.exec(typed.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', rest] = match;
  return scheme.toLowerCase() + rest;
}
