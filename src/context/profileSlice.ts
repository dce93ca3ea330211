import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as uuid } from 'uuid';
import type { Profile, ProfileAnswers } from '../domain/profile';
import { dataLoaded } from './startupSlice';
import type { Thunk } from './store';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    saved: (_, action: PayloadAction<Profile>) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.profile),
});

export function saveProfile(answers: ProfileAnswers): Thunk {
  return (dispatch, getState, { database, clock }) =>
    database.run(async repository => {
      const existing = getState().profile;
      const updatedAt = clock.now().toISOString();
      const profile: Profile = {
        ...answers,
        id: existing?.id ?? uuid(),
        createdAt: existing?.createdAt ?? updatedAt,
        updatedAt,
      };
      await repository.saveProfile(profile);
      dispatch(profileSlice.actions.saved(profile));
    });
}
