import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { showToast } from '../../components/showToast';
import { MAX_SUBSCRIPTIONS } from '../../domain/scan/checks';
import {
  newSubscriptionDraft,
  type BudgetDraft,
} from '../../domain/scan/draft';
import type { SubscriptionPrice } from '../../domain/scan/subscriptionPrices';
import { CommonSubscriptions } from './CommonSubscriptions';
import { SubscriptionFields } from './SubscriptionFields';

export function SubscriptionsStep(): ReactElement {
  const { fields, prepend, remove } = useFieldArray<
    BudgetDraft,
    'subscriptions'
  >({ name: 'subscriptions' });

  function add(service?: SubscriptionPrice): void {
    if (fields.length >= MAX_SUBSCRIPTIONS) {
      showToast(
        `A scan holds ${MAX_SUBSCRIPTIONS} subscriptions at most. Remove one to add another.`,
        'error',
      );
      return;
    }
    // At the top, so that the price we filled in is in view.
    prepend(newSubscriptionDraft(service), {
      shouldFocus: !service,
      focusName: 'subscriptions.0.name',
    });
  }

  return (
    <>
      <CommonSubscriptions onAdd={add} onRemove={remove} />
      {fields.map((field, index) => (
        <SubscriptionFields
          key={field.id}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
    </>
  );
}
