import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Fold } from '../../components/Fold';
import { useServices } from '../../context/ServicesContext';
import {
  sectionContacts,
  type Contact,
  type Section,
} from '../../domain/emergency/contacts';
import { ContactCard } from './ContactCard';
import { UniversityHelp } from './UniversityHelp';
import type { SectionAnchor } from './useSectionJumps';
import { useWhereabouts } from './useWhereabouts';

interface Props extends SectionAnchor {
  section: Section;
  ukMinute: number;
}

export const SECTION_NAMES: Record<Section, { short: string; full: string }> = {
  hardship: { short: 'Hardship', full: 'Hardship funds' },
  foodbank: { short: 'Food', full: 'Food banks' },
  debt: { short: 'Debt', full: 'Debt advice' },
  crisis: { short: 'Crisis', full: 'Someone to talk to' },
};

export function HelpSection({
  section,
  ukMinute,
  onLayout,
  headingRef,
}: Props): ReactElement {
  const { contacts, priorityDebts } = useServices().catalogue;
  const { best, more } = sectionContacts(
    contacts,
    section,
    useWhereabouts().area,
  );
  const title = SECTION_NAMES[section].full;
  const card = (contact: Contact): ReactElement => (
    <ContactCard key={contact.id} contact={contact} ukMinute={ukMinute} />
  );
  return (
    <Column gap="m" onLayout={onLayout}>
      <View ref={headingRef} accessible role="heading">
        <AppText variant="title">{title}</AppText>
      </View>
      {section === 'hardship' && <UniversityHelp />}
      {best.map(card)}
      {section === 'debt' && (
        <Card title="Which debts come first">
          <AppText tone="muted">{priorityDebts.text}</AppText>
        </Card>
      )}
      {more.length > 0 && (
        <Fold label="More" about={title}>
          {more.map(card)}
        </Fold>
      )}
    </Column>
  );
}
