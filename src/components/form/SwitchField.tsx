import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';

interface Props {
  name: string;
  label: string;
  hint?: string;
}

export function SwitchField({ name, label, hint }: Props): ReactElement {
  const { field } = useController({ name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
