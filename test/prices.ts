import { aSubscription, monthly } from '../dev/builders';

function price(
  name,
  category,
  standardMonthly,
  studentMonthly,
  doubtful = false,
) {
  return {
    catalogId: name,
    name,
    aliases: [],
    category,
    standardMonthly,
    studentMonthly,
    studentPlanUrl: `https://example.org/${name}`,
    standardIsDoubtful: doubtful,
    studentIsDoubtful: doubtful,
    common: true,
  };
}

/** Made-up services, so that a real price rise breaks no test of the rules. */
export const PRICES = [
  price('Tunes', 'music', 1_199, 599),
  price('Beats', 'music', 1_099, 599),
  price('Songs', 'music', 999, 599),
  price('Films', 'video', 1_399, null),
  price('Office', 'office', 849, 0),
  price('Paint', 'creative', 6_649, 1_624, true),
];

/** A monthly subscription to one of `PRICES`. */
export function paying(name, pence, details = {}) {
  return aSubscription(name, monthly(pence), { catalogId: name, ...details });
}
