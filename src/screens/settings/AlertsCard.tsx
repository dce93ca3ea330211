import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { NotificationProblem } from '../../components/NotificationProblem';
import { SwitchRow } from '../../components/SwitchRow';
import { askToNotify } from '../../context/notificationsSlice';
import { saveSettings } from '../../context/settingsSlice';
import { MAX_ALERT_OFFSET_DAYS } from '../../domain/settings';
import { countOf } from '../../domain/words';
import { useInstantSave } from '../../hooks/useInstantSave';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { ChoiceRow } from './ChoiceRow';
import { ThresholdForm } from './ThresholdForm';

export function AlertsCard(): ReactElement {
  const dispatch = useStoreDispatch();
  const save = useInstantSave();
  const { alertsEnabled, alertOffsetDays } = useStoreSelector(
    state => state.settings,
  );
  const permitted = useStoreSelector(state => state.notifications.permitted);
  const [refused, setRefused] = useState(false);

  async function turnAlerts(on: boolean): Promise<void> {
    const allowed = on && (await dispatch(askToNotify()));
    setRefused(on && !allowed);
    save(saveSettings({ alertsEnabled: allowed }));
  }

  return (
    <Card>
      <SwitchRow
        icon="notifications-none"
        label="Budget alerts"
        hint="A warning near month end if money is low"
        value={alertsEnabled && permitted !== false}
        onChange={turnAlerts}
      />
      {(alertsEnabled || refused) && (
        <NotificationProblem what="budget alerts" />
      )}
      <Divider />
      <ChoiceRow
        icon="schedule"
        label="Alert day"
        hint={`${countOf(alertOffsetDays, 'day')} before month end, at around 6pm`}
        question="How many days before month end?"
        highest={MAX_ALERT_OFFSET_DAYS}
        value={alertOffsetDays}
        onChange={days => save(saveSettings({ alertOffsetDays: days }))}
      />
      <Divider />
      <ThresholdForm />
    </Card>
  );
}
