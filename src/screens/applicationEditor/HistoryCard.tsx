import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import {
  STATUS_NAMES,
  type Status,
  type StatusChange,
} from '../../domain/applications/application';
import { formatFullDate } from '../../domain/calendar';

interface Props {
  history: StatusChange[];
}

/** What it is called to move on from a closed status. */
const COMEBACKS: Partial<Record<Status, string>> = {
  rejected: 'Appealed',
  withdrawn: 'Reopened',
};

export function HistoryCard({ history }: Props): ReactElement {
  return (
    <Card title="History" icon="history">
      {history.map(({ status, on }, index) => {
        const label =
          index === 0
            ? 'Started tracking'
            : (COMEBACKS[history[index - 1].status] ?? STATUS_NAMES[status]);
        return (
          <FigureRow
            key={index}
            label={label}
            figure={formatFullDate(on)}
            tone="muted"
          />
        );
      })}
    </Card>
  );
}
