import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { isOpen, type Application } from '../domain/applications/application';
import { overviewOf } from '../domain/applications/overview';
import {
  startApplication,
  type TrackedFund,
} from '../domain/applications/tracking';
import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { readClock, selectToday } from './clockSlice';
import { dataLoaded } from './startupSlice';
import type { State, Thunk } from './store';

export const applicationsSlice = createSlice({
  name: 'applications',
  initialState: [] as Application[],
  reducers: {
    added(applications, action: PayloadAction<Application>) {
      applications.push(action.payload);
    },
    changed: (applications, { payload }: PayloadAction<Application>) =>
      applications.map(each => (each.id === payload.id ? payload : each)),
    deleted: (applications, action: PayloadAction<string>) =>
      applications.filter(each => each.id !== action.payload),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.applications),
});

const { added, changed, deleted } = applicationsSlice.actions;

/** Gives the id of the fund's open application, starting one if there is none. */
export function trackFund(fund: TrackedFund): Thunk<Promise<string>> {
  return (dispatch, getState, { database }) =>
    database.run(async repository => {
      const existing = selectApplicationFor(getState(), fund.bursaryId);
      if (existing && isOpen(existing.status)) {
        return existing.id;
      }
      const application = startApplication(fund, uuid(), dispatch(readClock()));
      await repository.saveApplication(application);
      dispatch(added(application));
      return application.id;
    });
}

export type ApplicationChange = (
  application: Application,
  today: CalendarDate,
) => Application;

export function changeApplication(
  id: string,
  change: ApplicationChange,
): Thunk<Promise<Application>> {
  return (dispatch, getState, { database }) =>
    database.run(async repository => {
      const current = selectApplication(getState(), id);
      if (!current) {
        throw new Error('The application has been deleted');
      }
      const now = dispatch(readClock());
      const application = {
        ...change(current, toCalendarDate(now)),
        updatedAt: now.toISOString(),
      };
      await repository.saveApplication(application);
      dispatch(changed(application));
      return application;
    });
}

export function deleteApplication(id: string): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      await repository.deleteApplication(id);
      dispatch(deleted(id));
    });
}

export function selectApplication(
  state: State,
  id: string,
): Application | undefined {
  return state.applications.find(application => application.id === id);
}

/** A fund's open application, or else its latest. */
export function selectApplicationFor(
  state: State,
  bursaryId: string | null,
): Application | undefined {
  const forFund = state.applications.filter(
    each => bursaryId !== null && each.bursaryId === bursaryId,
  );
  return forFund.find(each => isOpen(each.status)) ?? forFund.at(-1);
}

export const selectOverview = createSelector(
  [(state: State) => state.applications, selectToday],
  overviewOf,
);
