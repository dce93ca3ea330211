import type { Pence } from '../../domain/money';

interface BalanceBars {
  /** The zero line's distance from the top. */
  zero: number;
  bars: { y: number; height: number }[];
}

// Also the margin that keeps the smallest bar inside the chart.
const SHORTEST_BAR = 2;

export function balanceBars(
  balances: Pence[],
  chartHeight: number,
): BalanceBars {
  const highest = Math.max(0, ...balances);
  const range = highest - Math.min(0, ...balances);
  const scale = range === 0 ? 0 : (chartHeight - 2 * SHORTEST_BAR) / range;
  const zero = range === 0 ? chartHeight / 2 : SHORTEST_BAR + highest * scale;
  const bars = balances.map(balance => {
    const height =
      balance === 0 ? 0 : Math.max(SHORTEST_BAR, Math.abs(balance) * scale);
    return { y: balance > 0 ? zero - height : zero, height };
  });
  return { zero, bars };
}

/** Short enough for a sixth of a small phone: "40p", "−£228", "£1.2k". */
export function barLabel(balance: Pence): string {
  const sign = balance < 0 ? '−' : '';
  const pence = Math.abs(balance);
  const pounds = Math.round(pence / 100);
  if (pence > 0 && pence < 100) {
    return `${sign}${pence}p`;
  }
  if (pounds < 1_000) {
    return `${sign}£${pounds}`;
  }
  const thousands = (pounds / 1_000).toFixed(pounds < 10_000 ? 1 : 0);
  return `${sign}£${Number(thousands)}k`;
}
