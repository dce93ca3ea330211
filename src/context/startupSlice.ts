import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { StoredData } from '../storage/repository';
import { NewerDatabaseError } from '../storage/storage';
import type { Thunk } from './store';

/** Home's chart shows this many scans, and start-up loads no more. */
export const RECENT_SCANS = 6;

export type DatabaseProblem = 'unreadable' | 'newer';

type StartupState =
  | { status: 'opening' }
  | { status: 'ready' }
  | { status: 'damaged'; problem: DatabaseProblem };

/** Each slice takes its own part of what was read. */
export const dataLoaded = createAction<StoredData>('startup/dataLoaded');

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'opening' } as StartupState,
  reducers: {
    opening: (): StartupState => ({ status: 'opening' }),
    damaged: (_, action: PayloadAction<DatabaseProblem>): StartupState => ({
      status: 'damaged',
      problem: action.payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, () => ({ status: 'ready' })),
});

const { opening, damaged } = startupSlice.actions;

export function startUp(): Thunk {
  return async (dispatch, _, { database }) => {
    dispatch(opening());
    try {
      await database.open();
      dispatch(
        dataLoaded(
          await database.run(repository => repository.read(RECENT_SCANS)),
        ),
      );
    } catch (error) {
      dispatch(
        damaged(error instanceof NewerDatabaseError ? 'newer' : 'unreadable'),
      );
    }
  };
}
