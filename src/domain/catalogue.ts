import type { CalendarDate } from './calendar';
import type { Discount } from './discounts';
import type { Contact } from './emergency/contacts';
import type { Guide } from './emergency/guides';
import type { Fund } from './funds/fund';
import type { Nation } from './profile';
import type { SubscriptionPrice } from './scan/subscriptionPrices';

export interface University {
  id: string;
  name: string;
  aliases: string[];
  city: string;
  /** Null for a university that teaches across the UK. */
  nation: Nation | null;
  website: string;
  moneyHelpUrl: string | null;
}

/** The read-only facts that ship with the app. An update replaces them whole. */
export interface Catalogue {
  version: number;
  compiledOn: CalendarDate;
  universities: University[];
  subscriptionPrices: SubscriptionPrice[];
  funds: Fund[];
  discounts: Discount[];
  contacts: Contact[];
  guides: Guide[];
  priorityDebts: { text: string };
}

/** Undefined for "Other", and for a university that has left the catalogue. */
export function universityById(
  { universities }: Catalogue,
  id: string | null,
): University | undefined {
  return universities.find(university => university.id === id);
}

/** For an id that came from this catalogue, so must be in it. */
export function rowById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
): Row {
  const row = rows.find(each => each.id === id);
  if (!row) {
    throw new Error(`The catalogue has no ${id}`);
  }
  return row;
}
