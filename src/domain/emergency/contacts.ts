import { NATION_NAMES, NATIONS, type Nation } from '../profile';
import type { WeeklyInterval } from './openingHours';

export const SECTIONS = ['hardship', 'foodbank', 'debt', 'crisis'] as const;
export type Section = (typeof SECTIONS)[number];

/** Whose help is shown: one nation's, or everyone's. */
export const AREAS = [...NATIONS, 'uk'] as const;
export type Area = (typeof AREAS)[number];

export const AREA_NAMES: Record<Area, string> = {
  ...NATION_NAMES,
  uk: 'All of the UK',
};

export interface Contact {
  id: string;
  /** Student finance bodies appear only in the guides. */
  section: Section | 'student_finance';
  title: string;
  description: string;
  phone: { number: string; free: boolean } | null;
  text: { number: string; keyword: string } | null;
  url: string | null;
  /** Null when unknown. `text` is only shown; `weekly` is what is worked from. */
  hours: { text: string; weekly: WeeklyInterval[] } | null;
  /** Empty for the whole UK. */
  nations: Nation[];
  /** Where it is one of its section's few best options. */
  leadsIn: Area[];
  audience: string | null;
  /** What a student on a visa must know before using it. */
  publicFundsNote: string | null;
}

export function serves({ nations }: Contact, area: Area): boolean {
  return area === 'uk' || nations.length === 0 || nations.includes(area);
}

export function sectionContacts(
  contacts: readonly Contact[],
  section: Section,
  area: Area,
): { best: Contact[]; more: Contact[] } {
  const local = contacts.filter(
    contact => contact.section === section && serves(contact, area),
  );
  return {
    best: local.filter(contact => contact.leadsIn.includes(area)),
    more: local.filter(contact => !contact.leadsIn.includes(area)),
  };
}
