import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Never persisted with the rest: the token lives in the phone's secure storage. */
export interface SignInState {
  token: string | null;
  /** The server ended the sign-in, rather than the driver. */
  expired: boolean;
}

const initialState: SignInState = { token: null, expired: false };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    tokenObtained: (_state, { payload }: PayloadAction<string>) => ({ token: payload, expired: false }),
    tokenRefused: () => ({ token: null, expired: true }),
    signedOut: () => initialState,
  },
});

export const { tokenObtained, tokenRefused, signedOut } = signInSlice.actions;
