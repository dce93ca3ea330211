import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import type { BudgetDraft } from '../../domain/scan/draft';
import { OTHER_COST_LINES } from '../../domain/scan/lines';
import { LineField } from './LineField';

interface Props {
  autoFocus: boolean;
  addingOtherCosts: boolean;
}

export function FoodStep({ autoFocus, addingOtherCosts }: Props): ReactElement {
  const { getValues } = useFormContext<BudgetDraft>();
  // They never fold away again, so that no amount is counted out of sight.
  const [unfolded, setUnfolded] = useState(
    addingOtherCosts ||
      OTHER_COST_LINES.some(line => getValues(`lines.${line}.text`) !== ''),
  );

  return (
    <>
      <LineField
        line="food"
        next={unfolded ? OTHER_COST_LINES[0] : undefined}
        autoFocus={autoFocus}
      />
      {unfolded ? (
        <>
          <AppText role="heading" variant="heading">
            Other costs (optional)
          </AppText>
          {OTHER_COST_LINES.map((line, index) => (
            <LineField
              key={line}
              line={line}
              next={OTHER_COST_LINES.at(index + 1)}
            />
          ))}
        </>
      ) : (
        <Column gap="s">
          <Button
            label="Add other costs"
            look="outlined"
            icon="add"
            onPress={() => setUnfolded(true)}
          />
          <AppText variant="small" tone="muted" centred>
            Optional. Travel, your phone and the rest make the result truer.
          </AppText>
        </Column>
      )}
    </>
  );
}
