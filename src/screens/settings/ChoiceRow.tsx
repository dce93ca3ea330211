import { useState, type ReactElement } from 'react';
import { numberChoices } from '../../components/choice';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { LinkRow } from '../../components/LinkRow';
import type { RowLabelProps } from '../../components/RowLabel';

interface Props extends RowLabelProps {
  question: string;
  /** The choices run from 1 to this. */
  highest: number;
  value: number;
  onChange: (value: number) => void;
}

/** A settings row that asks for a number in a dialog. */
export function ChoiceRow({
  question,
  highest,
  value,
  onChange,
  ...row
}: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const choices = numberChoices(
    Array.from({ length: highest }, (_, index) => index + 1),
  );
  return (
    <>
      <LinkRow {...row} onPress={() => setChoosing(true)} />
      {choosing && (
        <ChoiceDialog
          label={question}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
