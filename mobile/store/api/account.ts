import type { Credentials, ResetConfirm, SignedIn, User, UserPatch } from '@petrol/contract';
import { api } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<SignedIn, Credentials>({
      query: (data) => ({ url: '/auth/signup', method: 'POST', data }),
    }),
    signIn: build.mutation<SignedIn, Credentials>({
      query: (data) => ({ url: '/auth/login', method: 'POST', data }),
    }),
    revokeToken: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/logout', method: 'POST', timeout: 3000 }),
    }),
    confirmPassword: build.mutation<unknown, { password: string }>({
      query: (data) => ({ url: '/auth/confirm', method: 'POST', data }),
    }),
    requestReset: build.mutation<unknown, { email: string }>({
      query: (data) => ({ url: '/auth/reset', method: 'POST', data }),
    }),
    confirmReset: build.mutation<unknown, ResetConfirm>({
      query: (data) => ({ url: '/auth/reset/confirm', method: 'POST', data }),
    }),
    getDriver: build.query<User, void>({ query: () => '/me', providesTags: ['Driver'] }),
    updateDriver: build.mutation<User, UserPatch>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
    }),
    deleteDriver: build.mutation<unknown, void>({ query: () => ({ url: '/me', method: 'DELETE' }) }),
  }),
});

export const {
  useConfirmPasswordMutation,
  useRequestResetMutation,
  useConfirmResetMutation,
  useGetDriverQuery,
  useUpdateDriverMutation,
  useDeleteDriverMutation,
} = accountApi;
