import { createSlice } from "@reduxjs/toolkit";

/** `ticks` counts seconds, so that ages and countdowns move. */
export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isCutOff: false, ticks: 0 },
  reducers: {
    cutOff: (connection) => ({ ...connection, isCutOff: true }),
    connected: (connection) => ({ ...connection, isCutOff: false }),
    ticked: (connection) => ({ ...connection, ticks: connection.ticks + 1 }),
  },
});

export const { cutOff, connected, ticked } = connectionSlice.actions;
