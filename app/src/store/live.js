import { createSlice } from "@reduxjs/toolkit";

/** What is true of this session right now, and is not worth storing. */
export const live = createSlice({
  name: "live",
  initialState: {
    /** Whether our server answers; null until it has been asked. */
    isReachable: null,
    reachableSince: 0,
    fix: null,
    /** Comment id to "socket" or "http". A waiting comment that is not here has failed. */
    sending: {},
    /** Waybill id to "running" or "failed". */
    downloads: {},
  },
  reducers: {
    liveReset: () => live.getInitialState(),
    serverAnswered: (state, { payload: now }) => {
      if (!state.isReachable) Object.assign(state, { isReachable: true, reachableSince: now });
    },
    serverSilent: (state) => {
      state.isReachable = false;
    },
    fixSeen: (state, { payload }) => {
      state.fix = payload;
    },
    commentsSending: (state, { payload: { ids, road } }) => {
      for (const id of ids) state.sending[id] ??= road;
    },
    commentsStopped: (state, { payload: ids }) => {
      for (const id of ids) delete state.sending[id];
    },
    downloadChanged: (state, { payload: { id, progress } }) => {
      if (progress) state.downloads[id] = progress;
      else delete state.downloads[id];
    },
  },
});

export const {
  liveReset,
  serverAnswered,
  serverSilent,
  fixSeen,
  commentsSending,
  commentsStopped,
  downloadChanged,
} = live.actions;
