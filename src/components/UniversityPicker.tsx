import { useState, type ReactElement } from 'react';
import type { UniversityChoice } from '../domain/profile';
import { Tile } from './Tile';
import { UniversitySearch } from './UniversitySearch';

interface Props {
  value: UniversityChoice | null;
  onChange: (choice: UniversityChoice) => void;
  invalid?: boolean;
}

export function UniversityPicker({
  value,
  onChange,
  invalid,
}: Props): ReactElement {
  const [searching, setSearching] = useState(false);

  function pick(choice: UniversityChoice): void {
    setSearching(false);
    onChange(choice);
  }

  return (
    <>
      <Tile
        label="University"
        icon="school"
        value={value?.universityName ?? null}
        placeholder="Choose your university"
        invalid={invalid}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <UniversitySearch onPick={pick} onDismiss={() => setSearching(false)} />
      )}
    </>
  );
}
