import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasEnded, type SpendingPlan } from '../domain/spendingPlan';
import { selectToday } from './clockSlice';
import { dataLoaded } from './startupSlice';
import type { State, Thunk } from './store';

export const spendingPlanSlice = createSlice({
  name: 'spendingPlan',
  initialState: null as SpendingPlan | null,
  reducers: {
    saved: (_, action: PayloadAction<SpendingPlan>) => action.payload,
    cleared: () => null,
  },
  extraReducers: builder =>
    builder.addCase(dataLoaded, (_, action) => action.payload.spendingPlan),
});

const { saved, cleared } = spendingPlanSlice.actions;

export function saveSpendingPlan(plan: SpendingPlan): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      await repository.saveSpendingPlan(plan);
      dispatch(saved(plan));
    });
}

export function clearSpendingPlan(): Thunk {
  return (dispatch, _, { database }) =>
    database.run(async repository => {
      await repository.deleteSpendingPlan();
      dispatch(cleared());
    });
}

export function clearEndedSpendingPlan(): Thunk {
  return async (dispatch, getState) => {
    if (getState().spendingPlan && !selectSpendingPlan(getState())) {
      await dispatch(clearSpendingPlan());
    }
  };
}

/** The plan, until its payment date. */
export function selectSpendingPlan(state: State): SpendingPlan | null {
  const plan = state.spendingPlan;
  return plan && !hasEnded(plan, selectToday(state)) ? plan : null;
}
