import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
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
    added: (scans, action: PayloadAction<Scan>) => [action.payload, ...scans],
    changed: (scans, { payload }: PayloadAction<Scan>) =>
      scans.map(scan => (scan.id === payload.id ? payload : scan)),
    deleted: (scans, action: PayloadAction<string>) =>
      scans.filter(scan => scan.id !== action.payload),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.scans),
});

const { loaded, added, changed, deleted } = scansSlice.actions;

export function saveScan(budget: Budget): Thunk {
  return (dispatch, getState, { database, catalogue }) =>
    database.run(async repository => {
      const scan = createScan(budget, {
        id: uuid(),
        now: dispatch(readClock()),
        monthStartDay: getState().settings.monthStartDay,
        prices: catalogue.subscriptionPrices,
      });
      await repository.saveScan(scan);
      dispatch(added(scan));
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
      dispatch(changed(scan));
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
