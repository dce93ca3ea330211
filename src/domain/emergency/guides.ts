import type { Nation } from '../profile';
import { serves, type Area, type Contact } from './contacts';

export interface GuideStep {
  title: string;
  text: string;
  /** Every nation's equivalent is listed, and the student sees their own. */
  contactIds: string[];
  /** Their own university's funds, or the usual evidence, goes under the step. */
  show: 'university' | 'evidence' | null;
}

export interface Guide {
  id: string;
  title: string;
  steps: GuideStep[];
}

interface Whereabouts {
  area: Area;
  homeNation: Nation | null;
}

/** Student finance comes from where the student lived before the course; other help, from where they are now. */
export function stepContacts(
  step: GuideStep,
  contacts: readonly Contact[],
  { area, homeNation }: Whereabouts,
): Contact[] {
  return step.contactIds
    .flatMap(id => contacts.filter(contact => contact.id === id))
    .filter(contact =>
      serves(
        contact,
        contact.section === 'student_finance' ? (homeNation ?? 'uk') : area,
      ),
    );
}
