import type { PaymentMethod, User } from '@petrol/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/account';
import { methodsApi } from '../api/methods';
import { tokenRefused } from './sign-in';

interface DriverState {
  /** Whose data is on this phone. It outlasts a 401, so that the next sign-in can be compared with it. */
  ownerId: string | null;
  user: User | null;
  methods: PaymentMethod[];
}

const initialState: DriverState = { ownerId: null, user: null, methods: [] };
const { getDriver, updateDriver } = accountApi.endpoints;
const { listMethods, addMethod } = methodsApi.endpoints;

export const driverSlice = createSlice({
  name: 'driver',
  initialState,
  reducers: {
    driverIdentified(state, { payload }: PayloadAction<User>) {
      state.ownerId = payload.id;
      state.user = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(tokenRefused, ({ ownerId }) => ({ ...initialState, ownerId }))
      .addMatcher(isAnyOf(getDriver.matchFulfilled, updateDriver.matchFulfilled), (state, { payload }) => {
        state.user = payload;
      })
      .addMatcher(listMethods.matchFulfilled, (state, { payload }) => {
        state.methods = payload;
      })
      .addMatcher(addMethod.matchFulfilled, (state, { payload }) => {
        state.methods = [...state.methods.filter(({ id }) => id !== payload.id), payload];
      }),
});

export const { driverIdentified } = driverSlice.actions;
