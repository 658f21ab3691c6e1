import type { NewTicket, Ticket } from '@petrol/contract';
import { api } from './base';

export const ticketsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTickets: build.query<Ticket[], void>({ query: () => '/tickets', providesTags: ['Tickets'] }),
    buyTicket: build.mutation<Ticket, NewTicket & { key: string }>({
      query: ({ key, ...data }) => ({ url: '/tickets', method: 'POST', data, idempotencyKey: key }),
      invalidatesTags: ['Tickets', 'Receipts', 'Methods'],
    }),
  }),
});

export const { useListTicketsQuery, useBuyTicketMutation } = ticketsApi;
