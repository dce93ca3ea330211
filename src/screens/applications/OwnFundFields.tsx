import type { ReactElement } from 'react';
import { choicesOf } from '../../components/choice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import {
  checkFundName,
  checkProvider,
  checkWebLink,
} from '../../domain/applications/checks';
import { FUND_TYPE_NAMES, FUND_TYPES } from '../../domain/funds/fund';

interface Props {
  autoFocus?: boolean;
}

export function OwnFundFields({ autoFocus }: Props): ReactElement {
  return (
    <>
      <TextField
        name="name"
        label="Fund name"
        check={checkFundName}
        next="provider"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <TextField
        name="provider"
        label="Provider"
        hint="The university, charity or council that runs it."
        check={checkProvider}
        next="link"
        autoCapitalize="words"
      />
      <TextField
        name="link"
        label="Web link (optional)"
        check={checkWebLink}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField
        name="fundType"
        label="Kind of fund"
        look="segments"
        choices={choicesOf(FUND_TYPES, FUND_TYPE_NAMES)}
      />
    </>
  );
}
