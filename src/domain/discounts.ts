import type { Pence } from './money';
import { search } from './search';

export const DISCOUNT_CATEGORIES = [
  'music',
  'travel',
  'food',
  'software',
] as const;
export type DiscountCategory = (typeof DISCOUNT_CATEGORIES)[number];

export const DISCOUNT_CATEGORY_NAMES: Record<DiscountCategory, string> = {
  music: 'Music',
  travel: 'Travel',
  food: 'Food',
  software: 'Software',
};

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

/** A row of the list. A saved discount that has left the catalogue has only its title. */
export interface Listing extends SavedDiscount {
  discount?: Discount;
}

export interface DiscountChips {
  category: DiscountCategory | null;
  savedOnly: boolean;
}

export const NO_CHIPS: DiscountChips = { category: null, savedOnly: false };

interface DiscountSearch {
  discounts: readonly Discount[];
  saved: readonly SavedDiscount[];
  query: string;
  chips: DiscountChips;
}

export function findDiscounts({
  discounts,
  saved,
  query,
  chips,
}: DiscountSearch): { shown: Listing[]; hiddenByChips: number } {
  const current = discounts.map(discount => ({
    id: discount.id,
    title: discount.title,
    discount,
  }));
  const currentIds = new Set(discounts.map(({ id }) => id));
  const savedIds = new Set(saved.map(({ id }) => id));
  const ended = saved.filter(({ id }) => !currentIds.has(id));

  const found = search<Listing>(
    [...current, ...ended],
    query,
    ({ title, discount }) =>
      discount ? [title, discount.offer, discount.category] : [title],
  );
  const shown = found
    .filter(
      ({ discount }) =>
        chips.category === null || discount?.category === chips.category,
    )
    .filter(({ id }) => !chips.savedOnly || savedIds.has(id));
  return { shown, hiddenByChips: found.length - shown.length };
}
