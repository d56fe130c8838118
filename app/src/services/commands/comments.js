import { draftChanged } from "../../store/persisted/drafts.js";
import { oldThreadFetched } from "../../store/persisted/history.js";
import { commentsRead } from "../../store/persisted/threads.js";
import { selectDraft, selectUnread } from "../../store/selectors/index.js";
import { isSuccess } from "../api/outcomes.js";
import { queueComment } from "../sync/commentQueue.js";
import { applyComments } from "../sync/serverUpdates.js";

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

/** Only those on the screen now: one that arrives before this is stored has not been read. */
export const markRead = ({ store }, jobId) => {
  const ids = selectUnread(store.getState(), jobId).map(({ id }) => id);
  return store.commitBestEffort(commentsRead({ jobId, ids }));
};

export const loadThread = async ({ api, store }, jobId) => {
  const outcome = await api.call(`GET /jobs/${jobId}/comments`);
  if (isSuccess(outcome)) {
    await store.commitBestEffort((state) =>
      jobId in state.persisted.jobs
        ? applyComments(jobId, outcome.data)(state)
        : oldThreadFetched({ jobId, comments: outcome.data }),
    );
  }
  return outcome;
};
