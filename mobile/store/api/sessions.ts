import type { Funding, NewSession, Pump, Session } from '@petrol/contract';
import { api } from './base';

export const POLL_MS = 2000;
/** For a refuel that drags on while the driver looks at something else. */
export const SLOW_POLL_MS = 15_000;
/** A poll that hangs on a weak signal gives way to the next one. */
const POLL_TIMEOUT_MS = 6000;

export const sessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPumps: build.query<Pump[], string>({
      query: (stationId) => ({
        url: `/stations/${encodeURIComponent(stationId)}/pumps`,
        timeout: POLL_TIMEOUT_MS,
      }),
      providesTags: ['Pumps'],
    }),
    listOpenSessions: build.query<Session[], void>({
      query: () => '/sessions?open=true',
      providesTags: ['Sessions'],
    }),
    getSession: build.query<Session, string>({
      query: (id) => ({ url: `/sessions/${encodeURIComponent(id)}`, timeout: POLL_TIMEOUT_MS }),
      providesTags: ['Sessions'],
    }),
    findSessionByKey: build.query<Session, string>({ query: (key) => `/sessions/by-key/${key}` }),
    startSession: build.mutation<Session, NewSession & { key: string }>({
      query: ({ key, ...data }) => ({ url: '/sessions', method: 'POST', data, idempotencyKey: key }),
      invalidatesTags: ['Sessions', 'Pumps', 'Methods'],
    }),
    cancelSession: build.mutation<Session, string>({
      query: (id) => ({ url: `/sessions/${id}/cancel`, method: 'POST' }),
      invalidatesTags: ['Sessions'],
    }),
    paySale: build.mutation<Session, Funding & { id: string; key: string }>({
      query: ({ id, key, ...data }) => ({
        url: `/sessions/${id}/pay`,
        method: 'POST',
        data,
        idempotencyKey: key,
      }),
      invalidatesTags: ['Sessions'],
    }),
  }),
});

export const {
  useListPumpsQuery,
  useListOpenSessionsQuery,
  useGetSessionQuery,
  useFindSessionByKeyQuery,
  useStartSessionMutation,
  useCancelSessionMutation,
  usePaySaleMutation,
} = sessionsApi;
