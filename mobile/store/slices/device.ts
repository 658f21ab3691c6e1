import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { online: true, inFront: true },
  reducers: {
    onlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.online = payload),
    foregroundChanged: (state, { payload }: PayloadAction<boolean>) => void (state.inFront = payload),
  },
});

export const { onlineChanged, foregroundChanged } = deviceSlice.actions;
