import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import {
  checkSubscriptionName,
  checkSubscriptionPrice,
} from '../../domain/scan/checks';
import { suggestedPriceDraft, type BudgetDraft } from '../../domain/scan/draft';
import {
  priceByName,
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
  // A row that is being removed is drawn once more, without its values.
  const [name = '', priceText, studentPlan] = useWatch({
    control,
    name: [`${path}.name`, `${path}.price.text`, `${path}.studentPlan`],
  });
  const suggestions = suggestionsFor(prices, name);
  const [filledIn, setFilledIn] = useState(
    () => suggestedPriceDraft(priceByName(prices, name), studentPlan).text,
  );

  /** Replaces only a blank price or one that we filled in: the student's own always wins. */
  function suggestPrice(
    service: SubscriptionPrice | undefined,
    onStudentPlan: boolean,
  ): void {
    if (priceText === '' || priceText === filledIn) {
      const { text, period } = suggestedPriceDraft(service, onStudentPlan);
      setFilledIn(text);
      setValue(`${path}.price.period`, period);
      setValue(`${path}.price.text`, text, { shouldValidate: text !== '' });
    }
  }

  function pick(service: SubscriptionPrice): void {
    setValue(`${path}.name`, service.name, { shouldValidate: true });
    suggestPrice(service, studentPlan);
  }

  function changePlan(onStudentPlan: boolean): void {
    setValue(`${path}.studentPlan`, onStudentPlan, { shouldDirty: true });
    suggestPrice(priceByName(prices, name), onStudentPlan);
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
      <SwitchRow
        label="Student plan already"
        hint={studentPlan ? 'Check that the price is what you pay.' : undefined}
        value={studentPlan}
        onChange={changePlan}
      />
    </Card>
  );
}
