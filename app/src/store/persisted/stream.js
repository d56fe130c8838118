import { createSlice } from "@reduxjs/toolkit";

/** The server's epoch, and its `syncVersion` as of the last whole refetch in that epoch. */
export const stream = createSlice({
  name: "stream",
  initialState: { epoch: null, syncVersion: -1 },
  reducers: {
    epochBegan: (_state, { payload: epoch }) => ({ ...stream.getInitialState(), epoch }),
    refetchFinished: (state, { payload }) => {
      state.syncVersion = payload;
    },
  },
});

export const { epochBegan, refetchFinished } = stream.actions;

/** A new epoch may follow a restore, so what the last one said holds only until it is checked. */
export const markUnchecked = (records) => records.forEach((record) => (record.isUnchecked = true));
