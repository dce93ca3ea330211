import type { Pence } from './money';

export const DISCOUNT_CATEGORIES = [
  'music',
  'travel',
  'food',
  'software',
] as const;
export type DiscountCategory = (typeof DISCOUNT_CATEGORIES)[number];

export interface Discount {
  id: string;
  title: string;
  category: DiscountCategory;
  offer: string;
  eligibility: string;
  typicalSaving: Pence | null;
  savingPer: 'month' | 'year' | null;
  url: string;
}

/** The title is kept so that it outlives the catalogue's row. */
export interface SavedDiscount {
  id: string;
  title: string;
}
