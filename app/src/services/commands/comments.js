import { draftChanged } from "../../store/persisted/drafts.js";
import { noticeDismissed } from "../../store/persisted/notices.js";
import { commentsRead } from "../../store/persisted/threads.js";
import { selectDraft, selectNotices, selectUnread } from "../../store/selectors/index.js";
import { queueComment } from "../sync/commentQueue.js";

/** Rejects if the comment cannot be stored. A one-tap reply leaves the draft alone. */
export const sendComment = async ({ store, clock, scheduler, newId }, jobId, text) => {
  const comment = { id: newId(), jobId, body: text.trim(), system: null };
  await queueComment({ store, clock, scheduler }, comment);
  await store.commitBestEffort(
    (state) => selectDraft(state, jobId) === text && draftChanged({ jobId, text: "" }),
  );
};

export const saveDraft = ({ store }, jobId, text) =>
  store.commitBestEffort(
    ({ persisted }) => jobId in persisted.jobs && draftChanged({ jobId, text }),
  );

/** By default, all that are unread now: one that arrives before this is stored has not been read. */
export const markRead = (
  { store, clock },
  jobId,
  ids = selectUnread(store.getState(), jobId).map(({ id }) => id),
) => store.commitBestEffort(commentsRead({ jobId, ids, now: clock.now() }));

/** Dismissing a comment's notice, which holds its whole text, counts as reading it. */
export const dismissNotice = ({ store, clock }, id) =>
  store.commitBestEffort((state) => {
    const { code, jobId } = selectNotices(state).find((notice) => notice.id === id) ?? {};
    return [
      code === "comment" && commentsRead({ jobId, ids: [id], now: clock.now() }),
      noticeDismissed(id),
    ];
  });
