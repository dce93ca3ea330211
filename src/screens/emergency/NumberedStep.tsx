import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ShareBudgetButton } from '../../components/ShareBudgetButton';
import { selectLatestScan } from '../../context/scansSlice';
import { useServices } from '../../context/ServicesContext';
import { USUAL_EVIDENCE } from '../../domain/applications/tracking';
import { stepContacts, type GuideStep } from '../../domain/emergency/guides';
import { useStoreSelector } from '../../hooks/useStore';
import { ContactCard } from './ContactCard';
import { UniversityHelp } from './UniversityHelp';
import { useWhereabouts } from './useWhereabouts';

interface Props {
  number: number;
  step: GuideStep;
  ukMinute: number;
}

export function NumberedStep({ number, step, ukMinute }: Props): ReactElement {
  const contacts = stepContacts(
    step,
    useServices().catalogue.contacts,
    useWhereabouts(),
  );
  const scan = useStoreSelector(selectLatestScan);
  return (
    <Column gap="m">
      <Divider />
      <Column gap="xs">
        <Column accessible role="heading">
          <AppText variant="label" tone="accent">
            Step {number}
          </AppText>
          <AppText variant="heading">{step.title}</AppText>
        </Column>
        <AppText>{step.text}</AppText>
      </Column>
      {step.show === 'university' && <UniversityHelp />}
      {step.show === 'evidence' && <Bullets items={USUAL_EVIDENCE} />}
      {step.show === 'evidence' && scan && <ShareBudgetButton scan={scan} />}
      {contacts.map(contact => (
        <ContactCard key={contact.id} contact={contact} ukMinute={ukMinute} />
      ))}
    </Column>
  );
}
