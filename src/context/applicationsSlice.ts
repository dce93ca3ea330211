import { createSlice } from '@reduxjs/toolkit';
import type { Application } from '../domain/applications/application';
import { dataLoaded } from './startupSlice';

export const applicationsSlice = createSlice({
  name: 'applications',
  initialState: [] as Application[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.applications),
});
