import { refetchWanted, serverAnswered, serverSilent } from "../../store/runtime/live.js";
import { singleFlight } from "../concurrency.js";
import { NO_ANSWER, isSuccess } from "./outcomes.js";

/** One session's calls to the server. `request` sends with its token. */
export const createApiClient = ({ request, store, clock, stream, onLinkBack }) => {
  const calls = { made: 0, lastAnswered: 0 };
  let { syncedAt } = store.getState().persisted.clock;
  // A new process does not know when the last one uploaded, but it was no later than this.
  let lastUpload = { startedAt: syncedAt, endedAt: syncedAt, isAnswered: true };

  /** Sends, and notes in the store whether the server is reachable. */
  const call = async (line, options) => {
    const number = (calls.made += 1);
    const epochAsked = stream.epoch();
    const outcome = await request(line, options);
    if (outcome.kind !== "later") syncedAt = outcome.serverTime ?? syncedAt;
    if (outcome.isAnswered) {
      calls.lastAnswered = Math.max(calls.lastAnswered, number);
      store.dispatch(serverAnswered(clock.now()));
    } else if (number > calls.lastAnswered && !outcome.wasInterrupted) {
      store.dispatch(serverSilent());
    }
    const { epoch = stream.epoch() } = outcome;
    // Epochs have no order, but this call is older than the one that the phone is now in.
    if (epoch !== stream.epoch() && epochAsked !== stream.epoch()) return NO_ANSWER;
    if (epoch !== stream.epoch()) await stream.enter(epoch);
    return { ...outcome, epoch };
  };

  /** Even with no points, the answer tells the time and whether there is anything to refetch. */
  const upload = async (points) => {
    const startedAt = clock.now();
    lastUpload = { ...lastUpload, startedAt, endedAt: startedAt };
    const outcome = await call("POST /locations/batch", { data: { points }, isProbe: true });
    const isBack = outcome.isAnswered && !lastUpload.isAnswered;
    lastUpload = { ...lastUpload, endedAt: clock.now(), isAnswered: outcome.isAnswered };
    if (isSuccess(outcome)) stream.hear(outcome.data.syncVersion);
    else if (outcome.isAnswered && !outcome.retryAfterMs) store.dispatch(refetchWanted());
    if (isBack) onLinkBack();
    return outcome;
  };

  const askTime = singleFlight(() => upload([]));

  return {
    call,
    /** As `call`, and commits the change that `apply(data, syncVersion)` makes of a success. */
    callInto: async (line, apply, data) => {
      const outcome = await call(line, { data });
      if (!isSuccess(outcome)) return outcome;
      await stream.takeAnswer(outcome, apply(outcome.data, outcome.syncVersion));
      return outcome;
    },
    /** A call whose silence says nothing about the link, because the server may be slow over it. */
    request,
    upload,
    syncedAt: () => syncedAt,
    lastUpload: () => lastUpload,
    /** Asks the time before sending what was timed in doubt. Resolves to whether it is now known. */
    checkTimeOf: async ({ doubt }) => {
      if (clock.isInDoubt(doubt)) await askTime();
      return !clock.isInDoubt(doubt);
    },
  };
};
