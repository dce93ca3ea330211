import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

export function MoneyField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType="decimal-pad"
      leading={
        <AppText aria-hidden tone="muted">
          £
        </AppText>
      }
      {...props}
    />
  );
}
