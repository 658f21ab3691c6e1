import type { Receipt } from '@petrol/contract';
import { createSlice, original } from '@reduxjs/toolkit';
import { receiptsApi } from '../api/receipts';
import { editSent } from './unsent-notes';

interface ReceiptsState {
  list: Receipt[];
  /** Whether the whole list has been loaded once, rather than single receipts. */
  complete: boolean;
}

const initialState: ReceiptsState = { list: [], complete: false };
const { listReceipts, getReceipt } = receiptsApi.endpoints;

/** Searches the state behind the draft, which spares a proxy for each of thousands of receipts. */
const indexOf = (state: ReceiptsState, id: string): number =>
  original(state)?.list.findIndex((receipt) => receipt.id === id) ?? -1;

/** Receipts as the server last gave them. Unsent notes are kept apart, so a refetch cannot touch them. */
export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(editSent, (state, { payload }) => {
        const index = indexOf(state, payload.receiptId);
        Object.assign(state.list[index] ?? {}, payload.notes);
      })
      .addMatcher(listReceipts.matchFulfilled, (state, { payload }) => {
        state.list = payload;
        state.complete = true;
      })
      .addMatcher(getReceipt.matchFulfilled, (state, { payload }) => {
        const index = indexOf(state, payload.id);
        if (index < 0) state.list.unshift(payload);
        else state.list[index] = payload;
      }),
});
