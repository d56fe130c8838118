import { createSlice } from "@reduxjs/toolkit";

/** What is true of this session right now, and is not worth storing. */
export const live = createSlice({
  name: "live",
  initialState: {
    /** Whether our server answers; null until it has been asked. */
    isReachable: null,
    reachableSince: 0,
    isSocketOpen: false,
    isRefetchWanted: true,
    fix: null,
    /** When a comment last failed to go. */
    commentFailedAt: 0,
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
    socketChanged: (state, { payload: isOpen }) => {
      state.isSocketOpen = isOpen;
    },
    refetchWanted: (state) => {
      state.isRefetchWanted = true;
    },
    refetchStarted: (state) => {
      state.isRefetchWanted = false;
    },
    fixSeen: (state, { payload }) => {
      state.fix = payload;
    },
    commentsSending: (state, { payload: { ids, road } }) => {
      for (const id of ids) state.sending[id] ??= road;
    },
    commentSettled: (state, { payload: id }) => {
      delete state.sending[id];
    },
    commentsFailed: (state, { payload: { ids, now } }) => {
      for (const id of ids) delete state.sending[id];
      state.commentFailedAt = now;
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
  commentSettled,
  commentsFailed,
  socketChanged,
  refetchWanted,
  refetchStarted,
  downloadChanged,
} = live.actions;
