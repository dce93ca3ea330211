import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Area } from '../domain/emergency/contacts';
import type { UniversityChoice } from '../domain/profile';
import { profileSlice } from './profileSlice';
import { dataLoaded } from './startupSlice';

/** Choices made in Emergency. They are not stored, because it must work without the database. */
interface EmergencyChoices {
  area: Area | null;
  university: UniversityChoice | null;
}

const NO_CHOICES: EmergencyChoices = { area: null, university: null };

export const emergencySlice = createSlice({
  name: 'emergency',
  initialState: NO_CHOICES,
  reducers: {
    areaChosen: (choices, action: PayloadAction<Area>) => ({
      ...choices,
      area: action.payload,
    }),
    universityChosen: (choices, action: PayloadAction<UniversityChoice>) => ({
      ...choices,
      university: action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, () => NO_CHOICES)
      .addCase(profileSlice.actions.saved, () => NO_CHOICES),
});

export const { areaChosen, universityChosen } = emergencySlice.actions;
