import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { dataLoaded } from './startupSlice';
import type { State, Thunk } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    saved: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.settings),
});

export function saveSettings(changes: Partial<Settings>): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      await repository.saveSettings(changes);
      dispatch(settingsSlice.actions.saved(changes));
    });
}

export function recordCatalogueVersion(): Thunk {
  return async (dispatch, getState, { catalogue }) => {
    if (getState().settings.catalogueVersion !== catalogue.version) {
      await dispatch(saveSettings({ catalogueVersion: catalogue.version }));
    }
  };
}

/** The database is open and onboarding is over. */
export function selectIsSetUp({ startup, settings }: State): boolean {
  return startup.status === 'ready' && settings.onboarded;
}
