import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import type { State, Thunk } from './store';

/** The time when the app last came to the front, or saved a scan or an application. */
interface ClockReading {
  now: number;
  today: CalendarDate;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0, today: '1970-01-01' } as ClockReading,
  reducers: {
    read: (_, action: PayloadAction<ClockReading>) => action.payload,
  },
});

export function readClock(): Thunk<Date> {
  return (dispatch, _, { clock }) => {
    const now = clock.now();
    dispatch(
      clockSlice.actions.read({
        now: now.getTime(),
        today: toCalendarDate(now),
      }),
    );
    return now;
  };
}

export function selectToday(state: State): CalendarDate {
  return state.clock.today;
}
