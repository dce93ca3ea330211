import type { ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStoreSelector } from '../hooks/useStore';
import { useTask } from '../hooks/useTask';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  /** "this reminder" */
  what: string;
}

/** Says why a notification that the student asked for will not fire, if it will not. */
export function NotificationProblem({ what }: Props): ReactElement | null {
  const { links } = useServices();
  const { permitted, schedulingFailed } = useStoreSelector(
    state => state.notifications,
  );
  const openSettings = useTask(
    () => links.openSystemSettings(),
    "We couldn't open your phone's settings.",
  );

  if (permitted === false) {
    return (
      <Notice
        announced
        tone="caution"
        icon="notifications-off"
        text={`Notifications are turned off for Termpenny, so ${what} will not fire.`}
      >
        <Button
          label="Open phone settings"
          look="outlined"
          onPress={openSettings.run}
        />
      </Notice>
    );
  }
  if (schedulingFailed) {
    return (
      <Notice
        tone="caution"
        icon="notifications-off"
        text={`Your phone would not schedule ${what}. We try again each time you open Termpenny.`}
      />
    );
  }
  return null;
}
