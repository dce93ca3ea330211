import { sum, type Pence } from '../money';
import { toMonthly, type Amount } from './amount';
import type { Line } from './lines';
import { monthlyCost, type Subscription } from './subscription';

/** Everything that the student tells a scan. */
export interface Budget {
  lines: Record<Line, Amount>;
  rentIncludesBills: boolean;
  monthsToLast: number;
  subscriptions: Subscription[];
}

/** What a line counts for each month. Bills count for nothing while rent includes them. */
export function monthlyLine(budget: Budget, line: Line): Pence {
  if (line === 'bills' && budget.rentIncludesBills) {
    return 0;
  }
  return toMonthly(budget.lines[line], budget.monthsToLast);
}

export function monthlyTotal(budget: Budget, lines: readonly Line[]): Pence {
  return sum(lines.map(line => monthlyLine(budget, line)));
}

export function monthlySubscriptions(budget: Budget): Pence {
  return sum(budget.subscriptions.map(monthlyCost));
}
