import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { FLAG_NAMES, FLAGS, type Flag } from '../../domain/profile';
import type { ProfileDraft } from './useProfileForm';

const EXPLANATIONS: Record<Flag, string> = {
  careLeaver:
    'You have any experience of being in care, at any age and for any time.',
  estranged:
    'You have little or no contact with your parents, and no support from them.',
  carer: 'You look after someone who is ill, disabled or older, without pay.',
  disabled:
    'This includes long-term illness, mental health conditions and dyslexia.',
  parent: 'You have a child who depends on you.',
  mature:
    'You began your course at 21 or over, or 25 or over as a postgraduate.',
};

export function CircumstancesCard(): ReactElement {
  const { field } = useController<ProfileDraft, 'flags'>({ name: 'flags' });

  function change(changed: Flag, checked: boolean): void {
    field.onChange(
      FLAGS.filter(flag =>
        flag === changed ? checked : field.value.includes(flag),
      ),
    );
  }

  return (
    <Card title="Do any of these apply?" icon="favorite-border">
      <AppText variant="small" tone="muted">
        All optional. Each one can open up more funds.
      </AppText>
      {FLAGS.map(flag => (
        <CheckRow
          key={flag}
          label={FLAG_NAMES[flag]}
          hint={EXPLANATIONS[flag]}
          checked={field.value.includes(flag)}
          onChange={checked => change(flag, checked)}
        />
      ))}
    </Card>
  );
}
