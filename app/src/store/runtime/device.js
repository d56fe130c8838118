import { createSlice } from "@reduxjs/toolkit";

export const device = createSlice({
  name: "device",
  initialState: {
    hasRadio: true,
    isInFront: false,
    /** granted, undetermined, denied, foregroundOnly, approximate or servicesOff; null until read. */
    locationAccess: null,
    /** When location updates last started, or null while they are stopped. */
    updatesStartedAt: null,
    hasStartFailed: false,
  },
  reducers: {
    deviceChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = device.actions;
