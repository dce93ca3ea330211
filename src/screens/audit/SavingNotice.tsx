import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatEstimate, type Pence } from '../../domain/money';
import { MONTHS_IN_YEAR } from '../../domain/scan/amount';

interface Props {
  lead: string;
  monthly: Pence;
  approximate?: boolean;
}

export function SavingNotice({
  lead,
  monthly,
  approximate = false,
}: Props): ReactElement {
  const month = formatEstimate(monthly, approximate);
  const year = formatEstimate(monthly * MONTHS_IN_YEAR, approximate);
  return (
    <Notice
      tone="surplus"
      icon="savings"
      text={`${lead} ${month} a month, or ${year} a year.`}
    />
  );
}
