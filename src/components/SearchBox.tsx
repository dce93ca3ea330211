import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  query,
  onChange,
  autoFocus,
}: Props): ReactElement {
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" tone="muted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close"
            tone="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
