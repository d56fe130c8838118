import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { commentSettled, commentsFailed, commentsSending } from "../../../store/runtime/live.js";
import { selectWaitingCommentIds, selectWaitingComments } from "../../../store/selectors/index.js";
import { NO_ANSWER, isFinal, isSuccess } from "../../api/outcomes.js";
import { applySentComment } from "../serverUpdates.js";

// Long enough for the driver to see Failed and tap Retry.
const REPLAY_AFTER_MS = 10_000;

/** Sends the oldest waiting comment. A new one goes by the socket; retries and replays by HTTP. */
export const sendComments = ({ api, store, clock, stream, socket, leaving }) => {
  const waitingIds = () => selectWaitingCommentIds(store.getState());

  const isDue = () => {
    const [id] = waitingIds();
    const { live, device, persisted } = store.getState();
    if (!id) return false;
    const isUnwatched = leaving() || !device.isInFront || persisted.lost.comments.length > 0;
    if (id in live.sending || isUnwatched) return true;
    const { at, backAt } = live.commentFailure;
    return live.isReachable && Math.abs(clock.now() - Math.max(at, backAt)) >= REPLAY_AFTER_MS;
  };

  const deliver = async ({ doubt, ...stored }) => {
    if (!(await api.checkTimeOf({ doubt }))) return NO_ANSWER;
    const { at: sentAt, isUncertain } = clock.resolve({ at: stored.sentAt, doubt });
    const comment = { ...stored, sentAt, ...(isUncertain && { timeUncertain: true }) };
    return store.getState().live.sending[comment.id] === "socket"
      ? socket.sendComment(comment)
      : api.call(`POST /jobs/${comment.jobId}/comments`, { data: comment });
  };

  const run = async () => {
    const [comment] = selectWaitingComments(store.getState());
    const { id, jobId, body } = comment;
    if (!store.getState().live.sending[id]) {
      store.dispatch(commentsSending({ ids: waitingIds(), transport: "http" }));
    }
    const outcome = await deliver(comment);
    if (!isFinal(outcome)) {
      store.dispatch(commentsFailed({ ids: waitingIds(), now: clock.now() }));
      return false;
    }
    const refusal = {
      id,
      code: "commentRefused",
      at: clock.now(),
      jobId,
      body,
      cause: outcome.code,
    };
    const removal = settled({ lane: "comments", id });
    await (isSuccess(outcome)
      ? stream.takeAnswer(outcome, [applySentComment(outcome.data, clock.now()), removal])
      : store.commitBestEffort([noticeRaised(refusal), removal]));
    store.dispatch(commentSettled(id));
    return true;
  };

  return { isDue, run };
};
