import { shallowEqual } from 'react-redux';
import {
  wantedNotifications,
  type Wanted,
} from '../domain/notifications/wanted';
import type { Notifier } from '../services/notifier';
import type { Services } from '../services/services';
import { permissionRead, schedulingEnded } from './notificationsSlice';
import { createQueue } from './queue';
import type { AppStore, State } from './store';

const NOTHING: Wanted = { upcoming: [], idsToKeep: [] };

/**
 * Makes the phone's pending notifications agree with the state after every
 * change that could affect them. Nothing else schedules a notification.
 */
export function keepNotificationsScheduled(
  store: AppStore,
  { notifier, clock }: Services,
): void {
  const inTurn = createQueue();
  const setPending = createScheduler(notifier);
  let lastInputs: unknown[] = [];

  async function synchronise(): Promise<void> {
    try {
      const permitted = await notifier.hasPermission();
      store.dispatch(permissionRead(permitted));
      const state = store.getState();
      // Without the data there is no telling what is wanted, so nothing is touched.
      if (state.startup.status === 'ready') {
        await setPending(
          permitted ? wantedNotifications(state, clock.now()) : NOTHING,
        );
      }
      store.dispatch(schedulingEnded({ failed: false }));
    } catch {
      store.dispatch(schedulingEnded({ failed: true }));
    }
  }

  store.subscribe(() => {
    const inputs = scheduleInputs(store.getState());
    if (!shallowEqual(inputs, lastInputs)) {
      lastInputs = inputs;
      inTurn(synchronise);
    }
  });
}

function scheduleInputs(state: State): unknown[] {
  return [
    state.scans.at(0),
    state.applications,
    state.settings,
    state.clock,
    state.notifications.permitted,
  ];
}

/**
 * Sends everything once after a launch, since a force-stop clears Android's
 * alarms, and after that only what has changed.
 */
function createScheduler(
  notifier: Notifier,
): (wanted: Wanted) => Promise<void> {
  const sent = new Map<string, string>();
  return async ({ upcoming, idsToKeep }) => {
    const pendingIds = await notifier.pendingIds();
    for (const id of pendingIds.filter(each => !idsToKeep.includes(each))) {
      await notifier.cancel(id);
    }
    for (const notification of upcoming) {
      const content = JSON.stringify(notification);
      if (
        !pendingIds.includes(notification.id) ||
        sent.get(notification.id) !== content
      ) {
        await notifier.schedule(notification);
        sent.set(notification.id, content);
      }
    }
  };
}
