import { threadRead } from "../../store/persisted/threads.js";
import { queueComment } from "../sync/commentQueue.js";

/** Rejects if the comment cannot be stored. */
export const sendComment = ({ store, clock, scheduler, newId }, jobId, text) =>
  queueComment({ store, clock, scheduler }, { id: newId(), jobId, body: text.trim() });

export const markRead = ({ store }, jobId) => store.commitBestEffort(threadRead(jobId));
