import { aSubscription, monthly, weekly } from '../dev/builders';
import { renderApp } from './renderApp';
import { tap, type } from './user';

/** £900 in and £827.66 out. */
export const TYPICAL_BUDGET = {
  loan: monthly(90_000),
  rent: monthly(60_000),
  rentIncludesBills: true,
  food: weekly(5_000),
  subscriptions: [aSubscription('Spotify Premium', monthly(1_099))],
};

export async function startFirstScan(options = {}) {
  const app = await renderApp({ data: {}, ...options });
  await tap('Run your first scan');
  return app;
}

export async function skipSteps(count) {
  for (let step = 0; step < count; step++) {
    await tap('Next');
  }
}

/** Types the outgoings of `TYPICAL_BUDGET`, and stops on the last step. */
export async function fillInScan(income) {
  await type('Student loan', income);
  await tap('Next');
  await type('Rent', '600');
  await tap('Rent includes bills', 'switch');
  await tap('Next');
  await type('Food', '50');
  await tap('Next');
  await tap('Spotify Premium', 'checkbox');
  await type('Price', '10.99');
}
