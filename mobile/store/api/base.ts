import { apiErrorSchema } from '@petrol/contract';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig } from 'axios';
import { apiAddress } from '@/services/api-address';
import { type SignInState, tokenRefused } from '../slices/sign-in';
import { DRIVER_CHANGED, type Failure, NO_REPLY } from './failure';

interface Request extends Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data' | 'timeout'> {
  idempotencyKey?: string;
}

/** Longer than the server ever waits for PayPal. */
const TIMEOUT_MS = 20_000;

const axiosQuery: BaseQueryFn<string | Request, unknown, Failure> = async (
  request,
  { getState, dispatch, signal },
) => {
  const currentToken = (): string | null => (getState() as { signIn: SignInState }).signIn.token;
  const token = currentToken();
  const { idempotencyKey, ...config }: Request = typeof request === 'string' ? { url: request } : request;
  const reply = await axios
    .request<unknown>({
      baseURL: apiAddress(),
      timeout: TIMEOUT_MS,
      signal,
      validateStatus: null,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': idempotencyKey,
        'Content-Type': config.data === undefined ? false : 'application/json',
      },
      ...config,
    })
    .catch(() => null);

  if (token && currentToken() !== token) return { error: DRIVER_CHANGED };
  if (!reply) return { error: NO_REPLY };
  if (reply.status < 300) return { data: reply.data };
  // An error that is not in the API's shape is a proxy's, and says nothing about what the server did.
  const error = apiErrorSchema.safeParse(reply.data).data ?? NO_REPLY;
  if (token && error.code === 'UNAUTHORISED') dispatch(tokenRefused());
  return { error };
};

/** Each resource injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery: axiosQuery,
  tagTypes: ['Driver', 'Methods', 'Pumps', 'Sessions', 'Stations', 'Receipts', 'Tickets'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
