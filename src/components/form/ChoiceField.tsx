import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Choice } from '../choice';
import { ChoiceChips } from '../ChoiceChips';
import { Labelled } from '../Labelled';
import { Segments } from '../Segments';

interface Props<Value> {
  name: string;
  label: string;
  choices: readonly Choice<Value>[];
  hint?: string;
  look?: 'chips' | 'segments';
}

export function ChoiceField<Value>({
  name,
  label,
  choices,
  hint,
  look = 'chips',
}: Props<Value>): ReactElement {
  const { field } = useController({ name });
  const Choices = look === 'chips' ? ChoiceChips : Segments;
  return (
    <Labelled label={label} hint={hint}>
      <Choices
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
