import { createSelector } from "@reduxjs/toolkit";

export const selectNotices = createSelector([(state) => state.persisted.notices], (notices) =>
  notices.filter((notice) => !notice.isDismissed),
);
