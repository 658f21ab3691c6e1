import type { Fuel } from '@petrol/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Area } from '@/rules/map-area';
import { driverIdentified } from './driver';

export interface BrowsingState {
  /** Null until the chip is tapped, or a driver with a preferred fuel signs in. */
  fuel: Fuel | null;
  /** Where the last search led. The phone's own position is never stored. */
  lastPlace: Area | null;
}

const initialState: BrowsingState = { fuel: null, lastPlace: null };

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    fuelChosen: (state, { payload }: PayloadAction<Fuel>) => void (state.fuel = payload),
    placeFound: (state, { payload }: PayloadAction<Area>) => void (state.lastPlace = payload),
    browsingCopied: (_state, { payload: { fuel, lastPlace } }: PayloadAction<BrowsingState>) => ({
      fuel,
      lastPlace,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(driverIdentified, (state, { payload }) => void (state.fuel ??= payload.preferredFuel)),
});

export const { fuelChosen, placeFound, browsingCopied } = browsingSlice.actions;
