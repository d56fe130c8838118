import { createSlice } from "@reduxjs/toolkit";
import { LANGUAGES } from "@tow/rules";

export const device = createSlice({
  name: "device",
  initialState: {
    hasRadio: true,
    networkType: null,
    /** False in a process that the system started only for the location task. */
    hasScreens: false,
    isInFront: false,
    isWatchingJob: false,
    /** granted, undetermined, denied, foregroundOnly, approximate or servicesOff; null until read. */
    locationAccess: null,
    /** When location updates last started, or null while they are stopped. */
    updatesStartedAt: null,
    hasStartFailed: false,
    /** granted, undetermined or denied; null until read. */
    alertAccess: null,
    isBatteryRestricted: false,
    systemLanguage: LANGUAGES[0],
    chosenLanguage: null,
    hour12: false,
  },
  reducers: {
    deviceChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = device.actions;
