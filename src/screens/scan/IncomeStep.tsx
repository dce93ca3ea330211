import { Fragment, type ReactElement } from 'react';
import { INCOME_LINES } from '../../domain/scan/lines';
import { LineField } from './LineField';
import { MonthsToLastField } from './MonthsToLastField';
import { TermlyLoanPrompt } from './TermlyLoanPrompt';

interface Props {
  autoFocus: boolean;
}

export function IncomeStep({ autoFocus }: Props): ReactElement {
  return (
    <>
      {INCOME_LINES.map((line, index) => (
        <Fragment key={line}>
          <LineField
            line={line}
            next={INCOME_LINES.at(index + 1)}
            autoFocus={autoFocus && index === 0}
          />
          {line === 'loan' && <TermlyLoanPrompt />}
          <MonthsToLastField under={line} />
        </Fragment>
      ))}
    </>
  );
}
