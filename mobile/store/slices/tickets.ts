import type { Ticket } from '@petrol/contract';
import { createSlice } from '@reduxjs/toolkit';
import { ticketsApi } from '../api/tickets';

/** Null until they have been loaded once. */
const initialState: { list: Ticket[] | null } = { list: null };
const { listTickets, buyTicket } = ticketsApi.endpoints;

/** The screens read tickets from here, so their codes work without a connection. */
export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(listTickets.matchFulfilled, (state, { payload }) => {
        // The server deletes no ticket, so one that is missing was bought while this reply was on its way.
        const listed = new Set(payload.map(({ id }) => id));
        state.list = [...(state.list ?? []).filter(({ id }) => !listed.has(id)), ...payload];
      })
      .addMatcher(buyTicket.matchFulfilled, (state, { payload }) => {
        state.list = [payload, ...(state.list ?? []).filter(({ id }) => id !== payload.id)];
      }),
});
