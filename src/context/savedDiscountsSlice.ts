import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedDiscount } from '../domain/discounts';
import { dataLoaded } from './startupSlice';
import type { State, Thunk } from './store';

export const savedDiscountsSlice = createSlice({
  name: 'savedDiscounts',
  initialState: [] as SavedDiscount[],
  reducers: {
    added: (saved, action: PayloadAction<SavedDiscount>) => [
      ...saved,
      action.payload,
    ],
    removed: (saved, action: PayloadAction<string>) =>
      saved.filter(each => each.id !== action.payload),
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.savedDiscounts),
});

const { added, removed } = savedDiscountsSlice.actions;

export function toggleSavedDiscount({ id, title }: SavedDiscount): Thunk {
  return (dispatch, getState, { database }) =>
    database.run(async repository => {
      if (selectIsDiscountSaved(getState(), id)) {
        await repository.deleteDiscount(id);
        dispatch(removed(id));
      } else {
        await repository.saveDiscount({ id, title });
        dispatch(added({ id, title }));
      }
    });
}

export function selectIsDiscountSaved(state: State, id: string): boolean {
  return state.savedDiscounts.some(each => each.id === id);
}
