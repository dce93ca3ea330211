import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { formatEstimate, sum } from '../../domain/money';
import type { Scan } from '../../domain/scan/scan';

interface Props {
  scan: Scan;
}

export function LeakList({
  scan: { leaks, totalSaving },
}: Props): ReactElement {
  if (leaks.length === 0) {
    return <AppText tone="muted">We found no leaks in your spending.</AppText>;
  }
  const someOverlap = sum(leaks.map(leak => leak.monthlySaving)) > totalSaving;
  return (
    <>
      {leaks.map(({ kind, description, monthlySaving, approximate }, index) =>
        kind === 'bills_high' ? (
          <FigureRow
            key={index}
            label={description}
            figure="Review"
            tone="caution"
          />
        ) : (
          <FigureRow
            key={index}
            label={description}
            figure={formatEstimate(monthlySaving, approximate)}
            tone="surplus"
          />
        ),
      )}
      <Divider />
      {totalSaving > 0 && (
        <FigureRow
          total
          label="You could save"
          detail={
            someOverlap
              ? 'Each subscription counts once: cancelled or switched.'
              : undefined
          }
          figure={`${formatEstimate(
            totalSaving,
            leaks.some(leak => leak.approximate),
          )} a month`}
          tone="surplus"
        />
      )}
    </>
  );
}
