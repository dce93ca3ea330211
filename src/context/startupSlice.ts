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

interface StartupState {
  status: 'opening' | 'ready' | 'damaged';
  /** The database would not open because a newer app wrote it. */
  tooNew: boolean;
  /** Goes up with each retry or reset. */
  attempt: number;
}

const initialState: StartupState = {
  status: 'opening',
  tooNew: false,
  attempt: 0,
};

/** Each slice takes its own part of what was read. */
export const dataLoaded = createAction<StoredData>('startup/dataLoaded');

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    opening: ({ attempt }) => ({ ...initialState, attempt: attempt + 1 }),
    damaged(state, action: PayloadAction<{ tooNew: boolean }>) {
      state.status = 'damaged';
      state.tooNew = action.payload.tooNew;
    },
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, state => {
      state.status = 'ready';
    }),
});

const { opening, damaged } = startupSlice.actions;

export function startUp(): Thunk {
  return async (dispatch, _, { database }) => {
    dispatch(opening());
    try {
      await database.open();
      const data = await database.run(repository =>
        repository.read(RECENT_SCANS),
      );
      dispatch(dataLoaded(data));
    } catch (error) {
      dispatch(damaged({ tooNew: error instanceof NewerDatabaseError }));
    }
  };
}
