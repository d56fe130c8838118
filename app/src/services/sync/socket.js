import { offerMarked } from "../../store/persisted/jobs.js";
import { refetchWanted, socketChanged } from "../../store/runtime/live.js";
import { NO_ANSWER, isSuccess, outcomeOf } from "../api/outcomes.js";
import { applyComments, applyJob, applyWaybills } from "./serverUpdates.js";
import { applyMe } from "./shiftUpdates.js";

const ACK_MS = 10_000;

/** The change that each event makes. */
const EVENTS = {
  "job:offered": (job) => [applyJob(job), offerMarked({ jobId: job.id, closedAs: null })],
  "offer:closed": ({ jobId, reason }) => offerMarked({ jobId, closedAs: reason }),
  "job:updated": applyJob,
  "job:cancelled": applyJob,
  "waybill:issued": (waybill) => applyWaybills(waybill.jobId, [waybill]),
  comment: (comment) => applyComments(comment.jobId, [comment]),
  resync: applyMe,
};

/** The one socket. A task opens it, so it comes back by itself however it was lost. */
export const createSocket = ({ phone, limit, store, stream, token, onWake }) => {
  let socket = null;
  let heardVersion = 0;
  let abandon = () => {};

  const close = () => {
    const old = socket;
    socket = null;
    old?.disconnect();
    abandon();
    store.dispatch(socketChanged(false));
  };

  const receive = async (event, payload, mark) => {
    heardVersion = mark?.syncVersion ?? heardVersion;
    const isOnUnknownJob = event === "comment" && !store.getState().persisted.jobs[payload.jobId];
    if (!payload || isOnUnknownJob) return store.dispatch(refetchWanted());
    const change = EVENTS[event](payload, mark?.syncVersion);
    await (mark ? stream.takeEvent(mark, change) : store.commitBestEffort(change));
    onWake();
  };

  const connect = () =>
    new Promise((resolve) => {
      const opening = phone.openSocket(token);
      [socket, heardVersion] = [opening, 0];
      abandon = () => resolve(NO_ANSWER);
      const on = (event, handle) =>
        opening.on(event, (...args) => socket === opening && handle(...args));
      on("connect", () => {
        store.dispatch(socketChanged(true));
        resolve(outcomeOf(200));
      });
      on("connect_error", (error) => {
        if (error?.data) resolve(outcomeOf(error.data.status, error.data));
        close();
      });
      on("disconnect", () => {
        close();
        // Whether the link or the session was lost is for HTTP to find out.
        store.dispatch(refetchWanted());
      });
      // On a parked Android with no fixes, this is the only clock that still runs.
      opening.io.on("ping", onWake);
      for (const event of Object.keys(EVENTS)) on(event, (...args) => receive(event, ...args));
    });

  const sendComment = async (comment) => {
    // The library would buffer it and send it later, after the driver was told that it failed.
    if (!socket?.connected) return NO_ANSWER;
    const used = socket;
    const ack = await used
      .timeout(ACK_MS)
      .emitWithAck("comment", comment)
      .catch(() => null);
    if (!ack && socket === used) close();
    if (!ack) return NO_ANSWER;
    const { error, comment: sent, ...mark } = ack;
    return { ...outcomeOf(error?.status ?? 200, error ?? sent), ...mark };
  };

  return {
    isClosed: () => socket === null,
    /** Resolves to whether it connected. */
    open: () => limit.honour(connect)().then(isSuccess),
    close,
    /** A socket that has died can look open for over a minute. */
    closeIfMissed: (version) => {
      if (socket?.connected && heardVersion < version) close();
    },
    sendComment: limit.honour(sendComment),
  };
};
