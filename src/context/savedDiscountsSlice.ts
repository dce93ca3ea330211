import { createSlice } from '@reduxjs/toolkit';
import type { SavedDiscount } from '../domain/discounts';
import { dataLoaded } from './startupSlice';

export const savedDiscountsSlice = createSlice({
  name: 'savedDiscounts',
  initialState: [] as SavedDiscount[],
  reducers: {},
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.savedDiscounts),
});
