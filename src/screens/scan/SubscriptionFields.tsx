import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { toFieldText } from '../../domain/money';
import {
  checkSubscriptionName,
  checkSubscriptionPrice,
} from '../../domain/scan/checks';
import type { BudgetDraft } from '../../domain/scan/draft';
import {
  suggestedPrice,
  suggestionsFor,
  type SubscriptionPrice,
} from '../../domain/scan/subscriptionPrices';
import { AmountField } from './AmountField';

interface Props {
  index: number;
  onRemove: () => void;
}

export function SubscriptionFields({ index, onRemove }: Props): ReactElement {
  const path = `subscriptions.${index}` as const;
  const prices = useServices().catalogue.subscriptionPrices;
  const { control, setValue } = useFormContext<BudgetDraft>();
  const [name = '', priceText] = useWatch({
    control,
    name: [`${path}.name`, `${path}.price.text`],
  });
  const suggestions = suggestionsFor(prices, name);

  function pick(service: SubscriptionPrice): void {
    setValue(`${path}.name`, service.name, { shouldValidate: true });
    const price = suggestedPrice(service);
    // The student's own price always wins.
    if (priceText === '' && price !== null) {
      setValue(`${path}.price.period`, 'month');
      setValue(`${path}.price.text`, toFieldText(price), {
        shouldValidate: true,
      });
    }
  }

  return (
    <Card>
      <TextField
        name={`${path}.name`}
        label="Name"
        check={checkSubscriptionName}
        next={`${path}.price.text`}
        autoCorrect={false}
        trailing={
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={`Remove ${name || 'this subscription'}`}
            onPress={onRemove}
          />
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(service => (
            <Chip
              key={service.catalogId}
              label={service.name}
              onPress={() => pick(service)}
            />
          ))}
        </ChipRow>
      )}
      <AmountField
        name={`${path}.price`}
        label="Price"
        periods={['week', 'month', 'year']}
        check={checkSubscriptionPrice}
        hint={priceText === '' ? 'What do you pay?' : undefined}
      />
      <SwitchField name={`${path}.studentPlan`} label="Student plan already" />
    </Card>
  );
}
