import type { Pence } from '../money';
import { search, searchKey } from '../search';

export interface SubscriptionPrice {
  catalogId: string;
  name: string;
  aliases: string[];
  /** Services share a category only when one can replace another. */
  category: string;
  standardMonthly: Pence | null;
  /** Its sources are weak, so the scan asks instead of filling it in. */
  standardIsDoubtful: boolean;
  /** 0 means free. Null means that no student price is known. */
  studentMonthly: Pence | null;
  /** Its sources are weak, so a saving reads "about". */
  studentIsDoubtful: boolean;
  studentPlanUrl: string | null;
  /** Offered as a one-tap choice in the scan. */
  common: boolean;
}

export function priceById(
  prices: readonly SubscriptionPrice[],
  catalogId: string | null,
): SubscriptionPrice | undefined {
  return prices.find(price => price.catalogId === catalogId);
}

function namesOf(price: SubscriptionPrice): string[] {
  return [price.name, ...price.aliases];
}

/** Typing "spotify" means the same service as picking "Spotify Premium". */
export function priceByName(
  prices: readonly SubscriptionPrice[],
  name: string,
): SubscriptionPrice | undefined {
  const key = searchKey(name);
  return prices.find(price => namesOf(price).map(searchKey).includes(key));
}

/** A few services that a half-typed name could be. */
export function suggestionsFor(
  prices: readonly SubscriptionPrice[],
  name: string,
): SubscriptionPrice[] {
  if (searchKey(name).length < 2 || priceByName(prices, name)?.name === name) {
    return [];
  }
  return search(prices, name, namesOf).slice(0, 4);
}

/** The price to fill in for the student, or null when they should be asked. */
export function suggestedPrice(
  price: SubscriptionPrice,
  onStudentPlan: boolean,
): Pence | null {
  if (onStudentPlan) {
    return price.studentIsDoubtful ? null : price.studentMonthly;
  }
  return price.standardIsDoubtful ? null : price.standardMonthly;
}
