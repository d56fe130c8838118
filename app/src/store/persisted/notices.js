import { createSlice } from "@reduxjs/toolkit";

const DISMISSED_KEPT = 50;

/** What the driver must be told. A dismissed notice is remembered, so nothing is told twice. */
export const notices = createSlice({
  name: "notices",
  initialState: [],
  reducers: {
    noticeRaised: (state, { payload }) => {
      if (!state.some(({ id }) => id === payload.id)) state.push(payload);
    },
    noticeDismissed: (state, { payload: id }) => {
      const marked = state.map((notice) => (notice.id === id ? { id, isDismissed: true } : notice));
      const forgotten = marked.filter((notice) => notice.isDismissed).slice(0, -DISMISSED_KEPT);
      return marked.filter((notice) => !forgotten.includes(notice));
    },
  },
});

export const { noticeRaised, noticeDismissed } = notices.actions;
