import { api } from './base';

export const { useSendFeedbackMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendFeedback: build.mutation<unknown, { text: string }>({
      query: (data) => ({ url: '/feedback', method: 'POST', data }),
    }),
  }),
});
