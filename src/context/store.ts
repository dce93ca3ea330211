import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { applicationsSlice } from './applicationsSlice';
import { clockSlice, readClock } from './clockSlice';
import { createDatabase, type Database } from './database';
import { emergencySlice } from './emergencySlice';
import { keepNotificationsScheduled } from './notificationSchedule';
import { notificationsSlice } from './notificationsSlice';
import { profileSlice } from './profileSlice';
import { savedDiscountsSlice } from './savedDiscountsSlice';
import { scansSlice } from './scansSlice';
import { settingsSlice } from './settingsSlice';
import { spendingPlanSlice } from './spendingPlanSlice';
import { startupSlice } from './startupSlice';

const reducer = combineSlices(
  startupSlice,
  clockSlice,
  settingsSlice,
  profileSlice,
  scansSlice,
  spendingPlanSlice,
  applicationsSlice,
  savedDiscountsSlice,
  notificationsSlice,
  emergencySlice,
);

interface ThunkServices extends Services {
  database: Database;
}

export type State = ReturnType<typeof reducer>;
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  State,
  ThunkServices,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<State, ThunkServices, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkServices = {
    ...services,
    database: createDatabase(services.storage),
  };
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        // Immer freezes the state, and all of it has been through SQLite.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(readClock());
  keepNotificationsScheduled(store, services);
  return store;
}
