import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type DeviceState = {
  preferences: Record<string, unknown>;
  /** The server's time minus the phone's. */
  clockOffset: number;
};

const initialState: DeviceState = { preferences: {}, clockOffset: 0 };

/** What belongs to the phone, and so outlasts a sign-out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    preferenceSet(
      state,
      { payload }: PayloadAction<{ name: string; value: unknown }>,
    ) {
      state.preferences[payload.name] = payload.value;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
});

export const { preferenceSet, clockCompared } = deviceSlice.actions;
