import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { commentSettled, commentsFailed, commentsSending } from "../../../store/runtime/live.js";
import { selectWaitingCommentIds, selectWaitingComments } from "../../../store/selectors/index.js";
import { WORDS } from "../../../words.js";
import { NO_ANSWER, isFinal, isSuccess } from "../../api/outcomes.js";
import { applyComments } from "../serverUpdates.js";

// Long enough for the driver to see Failed and tap Retry.
const REPLAY_AFTER_MS = 10_000;

/** Sends the oldest waiting comment. A new one goes by the socket; retries and replays by HTTP. */
export const sendComments = ({ api, store, clock, socket, leaving }) => {
  const waitingIds = () => selectWaitingCommentIds(store.getState());

  const isDue = () => {
    const [id] = waitingIds();
    const { live, device } = store.getState();
    if (!id) return false;
    if (id in live.sending || leaving() || !device.isInFront) return true;
    const waitedMs = Math.abs(clock.now() - Math.max(live.commentFailedAt, live.reachableSince));
    return live.isReachable && waitedMs >= REPLAY_AFTER_MS;
  };

  const deliver = async ({ doubt, ...stored }, signal) => {
    if (!(await api.checkTimeOf({ doubt }, signal))) return NO_ANSWER;
    const comment = { ...stored, sentAt: clock.toTrueIso(stored.sentAt, doubt) };
    return store.getState().live.sending[comment.id] === "socket"
      ? socket.sendComment(comment)
      : api.call(`POST /jobs/${comment.jobId}/comments`, { data: comment, signal });
  };

  const run = async (signal) => {
    const [comment] = selectWaitingComments(store.getState());
    const { id, jobId } = comment;
    if (!store.getState().live.sending[id]) {
      store.dispatch(commentsSending({ ids: waitingIds(), road: "http" }));
    }
    const outcome = await deliver(comment, signal);
    if (!isFinal(outcome)) {
      store.dispatch(commentsFailed({ ids: waitingIds(), now: clock.now() }));
      return false;
    }
    const text = WORDS.notices.commentRefused(comment, outcome.data?.message);
    await store.commitBestEffort((state) => [
      ...(isSuccess(outcome)
        ? applyComments(jobId, [outcome.data])(state)
        : [noticeRaised({ id, text })]),
      settled({ lane: "comments", id }),
    ]);
    store.dispatch(commentSettled(id));
    return true;
  };

  return { isDue, run };
};
