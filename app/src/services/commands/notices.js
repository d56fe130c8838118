import { noticeDismissed } from "../../store/persisted/notices.js";
import { commentsRead } from "../../store/persisted/threads.js";
import { selectNotices } from "../../store/selectors/index.js";

/** Dismissing a comment's notice, which holds its whole text, counts as reading it. */
export const dismissNotice = ({ store }, id) =>
  store.commitBestEffort((state) => {
    const { code, jobId } = selectNotices(state).find((notice) => notice.id === id) ?? {};
    return [code === "comment" && commentsRead({ jobId, ids: [id] }), noticeDismissed(id)];
  });
