import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import { toCalendarDate } from '../domain/calendar';
import type { Budget } from '../domain/scan/budget';
import { createScan, withSubscriptions, type Scan } from '../domain/scan/scan';
import type { Subscription } from '../domain/scan/subscription';
import { readClock } from './clockSlice';
import { dataLoaded } from './startupSlice';
import type { State, Thunk } from './store';

/** Newest first: the recent scans, or all of them once the history has been opened. */
export const scansSlice = createSlice({
  name: 'scans',
  initialState: [] as Scan[],
  reducers: {
    loaded: (_, action: PayloadAction<Scan[]>) => action.payload,
    latestSaved: (scans, { payload }: PayloadAction<Scan>) => [
      payload,
      ...scans.filter(scan => scan.id !== payload.id),
    ],
    deleted: (scans, action: PayloadAction<string>) =>
      scans.filter(scan => scan.id !== action.payload),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.scans),
});

const { loaded, latestSaved, deleted } = scansSlice.actions;

/** A budget that is `completing` a scan from earlier today takes that scan's place. */
export function saveScan(
  budget: Budget,
  { completing = false }: { completing?: boolean } = {},
): Thunk {
  return (dispatch, getState, { database, catalogue }) =>
    database.run(async repository => {
      const now = dispatch(readClock());
      const latest = selectLatestScan(getState());
      const replaces = completing && latest?.scannedOn === toCalendarDate(now);
      const scan = createScan(budget, {
        id: replaces ? latest.id : uuid(),
        now,
        monthStartDay: getState().settings.monthStartDay,
        prices: catalogue.subscriptionPrices,
      });
      await repository.saveScan(scan);
      dispatch(latestSaved(scan));
    });
}

/** Changes one subscription of the latest scan, and works the scan out again. */
export function changeSubscription(
  position: number,
  change: (subscription: Subscription) => Subscription,
): Thunk {
  return (dispatch, getState, { database, catalogue }) =>
    database.run(async repository => {
      const [latest] = getState().scans;
      const subscriptions = latest.subscriptions.map((each, index) =>
        index === position ? change(each) : each,
      );
      const scan = withSubscriptions(
        latest,
        subscriptions,
        catalogue.subscriptionPrices,
      );
      await repository.saveScan(scan);
      dispatch(latestSaved(scan));
    });
}

export function loadAllScans(): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      const { scans } = await repository.read();
      dispatch(loaded(scans));
    });
}

export function deleteScan(id: string): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      await repository.deleteScan(id);
      dispatch(deleted(id));
    });
}

export function selectLatestScan(state: State): Scan | undefined {
  return state.scans.at(0);
}
