import { createSlice } from "@reduxjs/toolkit";

export const jobsSlice = createSlice({
  name: "jobs",
  initialState: {},
  reducers: {
    jobsReceived: (jobs, { payload }) => {
      for (const job of payload) {
        if (!(jobs[job.id]?.revision > job.revision)) jobs[job.id] = job;
      }
    },
  },
});

/** The later of two positions, either of which may be missing. */
export const laterPosition = (a, b) => (!a || b?.recordedAt > a.recordedAt ? b : a);

export const positionsSlice = createSlice({
  name: "positions",
  initialState: {},
  reducers: {
    driverMoved: (positions, { payload: { driverId, position } }) => {
      positions[driverId] = laterPosition(positions[driverId], position);
    },
  },
});

/** Unsent comments by job, so that looking at another job loses none. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftChanged: (drafts, { payload: { jobId, text } }) => {
      drafts[jobId] = text;
    },
    // Whatever was typed while the comment was on its way stays.
    draftSent: (drafts, { payload: { jobId, text } }) => {
      if (drafts[jobId].startsWith(text)) drafts[jobId] = drafts[jobId].slice(text.length);
    },
  },
});

/** The jobs whose thread has a driver's comment that has not been on this screen. */
export const unreadSlice = createSlice({
  name: "unread",
  initialState: {},
  reducers: {
    commentArrived: (unread, { payload: { jobId, authorType } }) => {
      unread[jobId] = authorType === "driver";
    },
    threadSeen: (unread, { payload: jobId }) => {
      delete unread[jobId];
    },
  },
});

export const linkSlice = createSlice({
  name: "link",
  initialState: { isCutOff: false },
  reducers: { linkChanged: (_link, { payload }) => payload },
});

export const { jobsReceived } = jobsSlice.actions;
export const { driverMoved } = positionsSlice.actions;
export const { draftChanged, draftSent } = draftsSlice.actions;
export const { commentArrived, threadSeen } = unreadSlice.actions;
export const { linkChanged } = linkSlice.actions;
