import type { ReactElement } from 'react';
import { saveSettings } from '../../context/settingsSlice';
import { LAST_MONTH_START_DAY } from '../../domain/settings';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useStoreSelector } from '../../hooks/useStore';
import { ChoiceRow } from './ChoiceRow';

export function MonthStartRow(): ReactElement {
  const save = useInstantSave();
  const day = useStoreSelector(state => state.settings.monthStartDay);
  return (
    <ChoiceRow
      icon="event"
      label="Month start day"
      hint={`Your month starts on day ${day}`}
      question="Which day does your month start?"
      highest={LAST_MONTH_START_DAY}
      value={day}
      onChange={monthStartDay => save(saveSettings({ monthStartDay }))}
    />
  );
}
