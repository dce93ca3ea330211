import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useServices } from '../../context/ServicesContext';
import type { BudgetDraft } from '../../domain/scan/draft';
import {
  priceByName,
  type SubscriptionPrice,
} from '../../domain/scan/subscriptionPrices';

interface Props {
  onAdd: (service?: SubscriptionPrice) => void;
  onRemove: (index: number) => void;
}

export function CommonSubscriptions({ onAdd, onRemove }: Props): ReactElement {
  const common = useServices().catalogue.subscriptionPrices.filter(
    service => service.common,
  );
  const subscriptions = useWatch<BudgetDraft, 'subscriptions'>({
    name: 'subscriptions',
  });
  const added = subscriptions.map(({ name }) => priceByName(common, name));
  return (
    <ChipRow>
      {common.map(service => {
        const checked = added.includes(service);
        return (
          <Chip
            key={service.catalogId}
            role="checkbox"
            label={service.name}
            icon={checked ? 'check' : 'add'}
            checked={checked}
            onPress={() =>
              checked ? onRemove(added.indexOf(service)) : onAdd(service)
            }
          />
        );
      })}
      <Chip label="Something else" icon="edit" onPress={onAdd} />
    </ChipRow>
  );
}
