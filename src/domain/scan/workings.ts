import type { Pence } from '../money';
import { formatWorking } from './amount';
import {
  monthlyLine,
  monthlySubscriptions,
  monthlyTotal,
  type Budget,
} from './budget';
import {
  COST_LINES,
  INCOME_LINES,
  LINE_NAMES,
  OTHER_COST_LINES,
  type Line,
} from './lines';
import { monthlyCost } from './subscription';

export interface MonthlyFigure {
  name: string;
  monthly: Pence;
}

export interface WorkedLine extends MonthlyFigure {
  /** The amount as typed, and the sum that makes it monthly. */
  working: string;
}

export function incomeWorkings(budget: Budget): WorkedLine[] {
  return workedLines(budget, INCOME_LINES);
}

export function outgoingWorkings(budget: Budget): WorkedLine[] {
  const subscriptions = budget.subscriptions.map(each => ({
    name: each.name,
    working: formatWorking(each.price),
    monthly: monthlyCost(each),
  }));
  return [...workedLines(budget, COST_LINES), ...subscriptions];
}

/** Where the money goes, largest first, with subscriptions as one figure. */
export function outgoingSplit(budget: Budget): MonthlyFigure[] {
  const subscriptions = {
    name: 'Subscriptions',
    monthly: monthlySubscriptions(budget),
  };
  return [...workedLines(budget, COST_LINES), subscriptions]
    .filter(figure => figure.monthly > 0)
    .sort((a, b) => b.monthly - a.monthly);
}

export function countsOtherCosts(budget: Budget): boolean {
  return monthlyTotal(budget, OTHER_COST_LINES) > 0;
}

export const OTHER_COSTS_LEFT_OUT =
  'This does not count travel, phone, course costs, childcare, debt repayments or other spending.';

function workedLines(budget: Budget, lines: readonly Line[]): WorkedLine[] {
  return lines
    .map(line => ({
      name:
        line === 'rent' && budget.rentIncludesBills
          ? 'Rent and bills'
          : LINE_NAMES[line],
      working: formatWorking(budget.lines[line], budget.monthsToLast),
      monthly: monthlyLine(budget, line),
    }))
    .filter(line => line.monthly > 0);
}
