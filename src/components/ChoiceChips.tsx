import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './choice';

/** For choices that are too many or too long for `Segments`. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  centred,
}: ChoiceProps<Value> & { centred?: boolean }): ReactElement {
  return (
    <ChipRow centred={centred} role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}
