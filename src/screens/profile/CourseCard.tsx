import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { choicesOf, numberChoices } from '../../components/choice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Labelled } from '../../components/Labelled';
import { UniversityPicker } from '../../components/UniversityPicker';
import {
  FEE_STATUS_NAMES,
  FEE_STATUSES,
  LEVEL_NAMES,
  NATION_NAMES,
  NATIONS,
  STUDY_LEVELS,
  STUDY_YEARS,
} from '../../domain/profile';
import type { ProfileDraft } from './useProfileForm';

const LEVELS = choicesOf(STUDY_LEVELS, LEVEL_NAMES);
const FEES = choicesOf(FEE_STATUSES, FEE_STATUS_NAMES);
const HOME_NATIONS = [
  ...choicesOf(NATIONS, NATION_NAMES),
  { value: null, label: 'Leave blank' },
];

export function CourseCard(): ReactElement {
  const { field: university, fieldState } = useController<
    ProfileDraft,
    'university'
  >({
    name: 'university',
    rules: { required: 'Choose your university, or "Other".' },
  });
  return (
    <Card title="Your course" icon="menu-book">
      <Labelled label="University" error={fieldState.error?.message}>
        <UniversityPicker
          invalid={fieldState.invalid}
          value={university.value}
          onChange={university.onChange}
        />
      </Labelled>
      <ChoiceField name="level" label="Study level" choices={LEVELS} />
      <ChoiceField
        name="year"
        label="Year of study"
        choices={numberChoices(STUDY_YEARS)}
      />
      <ChoiceField
        name="feeStatus"
        label="Fee status"
        look="segments"
        choices={FEES}
        hint="Home means that you pay UK fees."
      />
      <ChoiceField
        name="homeNation"
        label="Home nation (optional)"
        choices={HOME_NATIONS}
        hint="Where you lived before your course."
      />
    </Card>
  );
}
