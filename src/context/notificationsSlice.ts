import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../domain/calendar';
import { isStillToCome } from '../domain/notifications/reminders';
import type { Thunk } from './store';

interface NotificationsState {
  /** Null until the phone has answered. "Never asked" reads as false. */
  permitted: boolean | null;
  /** The phone refused the last attempt to schedule. */
  schedulingFailed: boolean;
}

const initialState: NotificationsState = {
  permitted: null,
  schedulingFailed: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<boolean>) {
      state.permitted = action.payload;
    },
    schedulingEnded(state, action: PayloadAction<{ failed: boolean }>) {
      state.schedulingFailed = action.payload.failed;
    },
  },
});

export const { permissionRead, schedulingEnded } = notificationsSlice.actions;

export function askToNotify(): Thunk<Promise<boolean>> {
  return async (dispatch, _, { notifier }) => {
    const permitted = await notifier.requestPermission().catch(() => false);
    dispatch(permissionRead(permitted));
    return permitted;
  };
}

export type ReminderObstacle = 'timePassed' | 'refused';

/** Asks for the permission that a new reminder needs, and says what would stop it firing. */
export function prepareReminder(
  remindOn: CalendarDate,
): Thunk<Promise<ReminderObstacle | null>> {
  return async (dispatch, _, { clock }) => {
    if (!isStillToCome(remindOn, clock.now())) {
      return 'timePassed';
    }
    return (await dispatch(askToNotify())) ? null : 'refused';
  };
}
