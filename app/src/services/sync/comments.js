import { commentsSending, commentsStopped } from "../../store/live.js";
import { noticeRaised } from "../../store/notices.js";
import { queued, settled } from "../../store/outbox.js";
import { selectWaitingComments } from "../../store/selectors.js";
import { threadRead } from "../../store/threads.js";
import { WORDS } from "../../words.js";
import { NO_ANSWER, isDone, isFinal } from "../verdicts.js";
import { learnComments } from "./news.js";

// Long enough for the driver to see Failed and tap Retry.
const REPLAY_AFTER_MS = 10_000;

/** The lane of comments. A new one goes by the socket; retries and replays go by HTTP. */
export const createComments = (link, socket) => {
  const { phone, errands, clock, state, dispatch, call, keep, show } = link;
  let failedAt = 0;

  const waiting = () => selectWaitingComments(state());
  const waitingIds = () => waiting().map(({ id }) => id);

  const isReplayDue = () => {
    const { live, device } = state();
    if (link.leaving() || !device.isInFront) return true;
    return (
      live.isReachable &&
      Math.abs(clock.now() - Math.max(failedAt, live.reachableSince)) >= REPLAY_AFTER_MS
    );
  };

  const deliver = async ({ doubt, ...stored }, signal) => {
    if (!(await link.checkTimeOf({ doubt }, signal))) return NO_ANSWER;
    const comment = { ...stored, sentAt: clock.toTrueIso(stored.sentAt, doubt) };
    return state().live.sending[comment.id] === "socket"
      ? socket.sendComment(comment)
      : call(`POST /jobs/${comment.jobId}/comments`, { data: comment, signal });
  };

  const sendOldest = async (signal) => {
    const [comment] = waiting();
    const { id, jobId } = comment;
    if (!state().live.sending[id]) dispatch(commentsSending({ ids: waitingIds(), road: "http" }));
    const outcome = await deliver(comment, signal);
    if (!isFinal(outcome)) {
      failedAt = clock.now();
      dispatch(commentsStopped(waitingIds()));
      return false;
    }
    await show((current) => [
      ...(isDone(outcome)
        ? learnComments(jobId, [outcome.data])(current)
        : [
            noticeRaised({
              id,
              text: WORDS.notices.commentRefused(comment, outcome.data?.message),
            }),
          ]),
      settled({ lane: "comments", id }),
    ]);
    dispatch(commentsStopped([id]));
    return true;
  };

  const errand = errands.add({
    isDue: () => waiting().length > 0 && (waiting()[0].id in state().live.sending || isReplayDue()),
    run: sendOldest,
  });

  const retry = () => {
    errands.hurry([errand]);
    dispatch(commentsSending({ ids: waitingIds(), road: "http" }));
  };

  /** Rejects if the comment cannot be stored. One with an `id` that already waits is left alone. */
  const send = async (jobId, text, id = phone.newId()) => {
    const sentAt = new Date(clock.now()).toISOString();
    const comment = { id, jobId, body: text.trim(), sentAt, doubt: clock.doubt() };
    const isLive = socket.isOpen();
    if (isLive) dispatch(commentsSending({ ids: [id], road: "socket" }));
    else failedAt = clock.now();
    await keep(() => !waitingIds().includes(id) && queued({ lane: "comments", items: [comment] }));
    // Those that failed before it go first, so that dispatch reads them in order.
    if (isLive) retry();
  };

  return { send, retry, markRead: (jobId) => show(threadRead(jobId)) };
};
