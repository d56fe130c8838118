import { createSlice } from "@reduxjs/toolkit";

/** What is true of this session right now, and is not worth storing. */
export const live = createSlice({
  name: "live",
  initialState: {
    /** Whether our server answers; null until it has been asked. */
    isReachable: null,
    reachableSince: 0,
    isSocketOpen: false,
    isRefetchWanted: false,
    /** Whether an answer to an offer is on its way. */
    isAnswering: false,
    fix: null,
    /** When a comment last failed to go, and when the link first came back after that. */
    commentFailure: { at: 0, backAt: 0 },
    /** Comment id to "socket" or "http". A waiting comment that is not here has failed. */
    sending: {},
    /** Waybill id to `{state, share}`, where `state` is "running" or "failed". */
    downloads: {},
    /** By a job's stops, the metres of road between them, or null if there is no road. */
    tows: {},
  },
  reducers: {
    liveReset: () => live.getInitialState(),
    serverAnswered: (state, { payload: now }) => {
      if (state.isReachable) return;
      Object.assign(state, { isReachable: true, reachableSince: now });
      state.commentFailure.backAt ||= now;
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
    answeringChanged: (state, { payload }) => {
      state.isAnswering = payload;
    },
    towMeasured: (state, { payload: { stopsKey, distanceM } }) => {
      state.tows[stopsKey] = distanceM;
    },
    fixSeen: (state, { payload }) => {
      state.fix = payload;
    },
    commentsSending: (state, { payload: { ids, transport } }) => {
      for (const id of ids) state.sending[id] ??= transport;
    },
    commentSettled: (state, { payload: id }) => {
      delete state.sending[id];
    },
    commentsFailed: (state, { payload: { ids, now } }) => {
      for (const id of ids) delete state.sending[id];
      state.commentFailure = { at: now, backAt: 0 };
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
  answeringChanged,
  towMeasured,
  fixSeen,
  commentsSending,
  commentSettled,
  commentsFailed,
  socketChanged,
  refetchWanted,
  refetchStarted,
  downloadChanged,
} = live.actions;
