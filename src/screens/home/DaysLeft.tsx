import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowLabel } from '../../components/RowLabel';
import { selectToday } from '../../context/clockSlice';
import { budgetMonth, daysLeftInMonth, formatDay } from '../../domain/calendar';
import { countOf } from '../../domain/words';
import { useStoreSelector } from '../../hooks/useStore';

export function DaysLeft(): ReactElement {
  const today = useStoreSelector(selectToday);
  const startDay = useStoreSelector(state => state.settings.monthStartDay);
  const { start, end } = budgetMonth(today, startDay);
  return (
    <Row accessible>
      <RowLabel
        icon="event"
        label={`${countOf(daysLeftInMonth(today, startDay), 'day')} left this month`}
        hint={`${formatDay(start)} to ${formatDay(end)}`}
      />
    </Row>
  );
}
