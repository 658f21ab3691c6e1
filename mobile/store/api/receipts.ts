import type { Receipt, ReceiptNotes } from '@petrol/contract';
import { api } from './base';

const receiptUrl = (id: string): string => `/receipts/${encodeURIComponent(id)}`;

export const receiptsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReceipts: build.query<Receipt[], void>({ query: () => '/receipts', providesTags: ['Receipts'] }),
    getReceipt: build.query<Receipt, string>({ query: receiptUrl, providesTags: ['Receipts'] }),
    sendNotes: build.mutation<Receipt, { receiptId: string; notes: ReceiptNotes }>({
      query: ({ receiptId, notes }) => ({ url: receiptUrl(receiptId), method: 'PATCH', data: notes }),
    }),
    resendReceipt: build.mutation<unknown, string>({
      query: (id) => ({ url: `${receiptUrl(id)}/resend`, method: 'POST' }),
      invalidatesTags: (_result, error) => (error ? [] : ['Receipts']),
    }),
  }),
});

export const { useListReceiptsQuery, useGetReceiptQuery, useResendReceiptMutation } = receiptsApi;
