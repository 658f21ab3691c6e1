import type { Station } from '@petrol/contract';
import { createSlice, original } from '@reduxjs/toolkit';
import { stationsApi } from '../api/stations';

const MOST_KEPT = 600;

interface SeenStations {
  /** The most recently seen first. */
  list: Station[];
}

function remember(state: SeenStations, fresh: Station[]): void {
  const ids = new Set(fresh.map(({ id }) => id));
  const older = (original(state) ?? state).list.filter(({ id }) => !ids.has(id));
  // Distances are dropped, since three of them would give the phone's position away.
  state.list = [...fresh.map((station) => ({ ...station, distanceM: undefined })), ...older].slice(
    0,
    MOST_KEPT,
  );
}

const initialState: SeenStations = { list: [] };
const { listStations, getStation } = stationsApi.endpoints;

/** What the map, the list and the car show without a connection. */
export const seenStationsSlice = createSlice({
  name: 'seenStations',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(listStations.matchFulfilled, (state, { payload }) => remember(state, payload))
      .addMatcher(getStation.matchFulfilled, (state, { payload }) => remember(state, [payload])),
});
