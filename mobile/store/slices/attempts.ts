import type { Funding } from '@petrol/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Attempt {
  /** The Idempotency-Key. */
  key: string;
  funding: Funding;
}

const initialState: Record<string, Attempt> = {};

/** Payments that were sent and not yet answered, by what they are for. */
export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    attemptMade(state, { payload }: PayloadAction<{ subject: string; attempt: Attempt }>) {
      state[payload.subject] = payload.attempt;
    },
    attemptAnswered(state, { payload: subject }: PayloadAction<string>) {
      delete state[subject];
    },
  },
});

export const { attemptMade, attemptAnswered } = attemptsSlice.actions;
