import { formatFullDate } from '../calendar';
import { formatPence } from '../money';
import { isSpreadOverMonths } from './amount';
import type { Scan } from './scan';
import {
  countsOtherCosts,
  incomeWorkings,
  OTHER_COSTS_LEFT_OUT,
  outgoingWorkings,
  type WorkedLine,
} from './workings';

/** The plain-text statement that hardship funds and debt advisers ask for. */
export function budgetStatement(scan: Scan): string {
  const balance = scan.shortfall < 0 ? 'Shortfall' : 'Left over';
  const paragraphs = [
    [
      'My monthly income and spending',
      `My own figures, as of ${formatFullDate(scan.scannedOn)}`,
    ],
    [
      'INCOME',
      ...incomeWorkings(scan).map(statementLine),
      `Total income: ${formatPence(scan.totalIncome)}`,
    ],
    [
      'SPENDING',
      ...outgoingWorkings(scan).map(statementLine),
      `Total spending: ${formatPence(scan.totalOut)}`,
    ],
    [
      `${balance} each month: ${formatPence(scan.shortfall)}`,
      ...footnotes(scan),
    ],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

function statementLine({ name, monthly, working }: WorkedLine): string {
  const figure = `${formatPence(monthly)} a month`;
  return working === figure
    ? `${name}: ${figure}`
    : `${name}: ${figure} (${working})`;
}

function footnotes(scan: Scan): string[] {
  const notes: string[] = [];
  if (
    Object.values(scan.lines).some(
      line => line.pence > 0 && isSpreadOverMonths(line.period),
    )
  ) {
    notes.push(
      `Termly and yearly income and rent are spread over ${scan.monthsToLast} months.`,
    );
  }
  if (!countsOtherCosts(scan)) {
    notes.push(OTHER_COSTS_LEFT_OUT);
  }
  return notes;
}
