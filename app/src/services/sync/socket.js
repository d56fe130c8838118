import { hasEnded } from "@tow/rules";
import { offerMarked } from "../../store/persisted/jobs.js";
import { refetchWanted, socketChanged } from "../../store/runtime/live.js";
import { NO_ANSWER, outcomeOf } from "../api/outcomes.js";
import { applyComments, applyJob, applyWaybills } from "./serverUpdates.js";

const ACK_MS = 10_000;
const SILENT_MS = 5000;

const eventHandlers = ({ getState, dispatch, commitBestEffort }) => {
  const onJob = async (job) => {
    await commitBestEffort(applyJob(job));
    if (hasEnded(job.status)) dispatch(refetchWanted());
  };
  return {
    "job:offered": (job) =>
      commitBestEffort((state) => [
        ...applyJob(job)(state),
        offerMarked({ jobId: job.id, closedAs: null }),
      ]),
    "offer:closed": ({ jobId, reason }) =>
      commitBestEffort(offerMarked({ jobId, closedAs: reason })),
    "job:updated": onJob,
    "job:cancelled": onJob,
    "waybill:issued": (waybill) => commitBestEffort(applyWaybills(waybill.jobId, [waybill])),
    comment: (comment) =>
      comment.jobId in getState().persisted.jobs
        ? commitBestEffort(applyComments(comment.jobId, [comment]))
        : dispatch(refetchWanted()),
    resync: () => dispatch(refetchWanted()),
  };
};

/** The one socket. A task opens it, so it comes back by itself however it was lost. */
export const createSocket = ({ phone, store, token, onHeartbeat }) => {
  const handlers = eventHandlers(store);
  let socket = null;
  let heardAt = 0;
  let abandon = () => {};

  const close = () => {
    const old = socket;
    socket = null;
    old?.disconnect();
    abandon();
    store.dispatch(socketChanged(false));
  };

  /** Resolves to whether it connected. */
  const open = () =>
    new Promise((resolve) => {
      const opening = phone.openSocket(token);
      socket = opening;
      abandon = () => resolve(false);
      const on = (event, handle) =>
        opening.on(event, (payload) => {
          if (socket !== opening) return;
          heardAt = phone.now();
          handle(payload);
        });
      on("connect", () => {
        store.dispatch(socketChanged(true));
        resolve(true);
      });
      on("connect_error", close);
      on("disconnect", () => {
        close();
        // Whether the link or the session was lost is for HTTP to find out.
        store.dispatch(refetchWanted());
      });
      // On a parked Android with no fixes, this is the only clock that still runs.
      opening.io.on("ping", onHeartbeat);
      for (const [event, handle] of Object.entries(handlers)) on(event, handle);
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
    return ack.error ? outcomeOf(ack.error.status, ack.error) : outcomeOf(200, ack.comment);
  };

  return {
    isClosed: () => socket === null,
    open,
    close,
    /** For when HTTP has brought news that the socket should have: its heartbeat is slow to tell. */
    closeIfSilent: () => {
      if (socket?.connected && Math.abs(phone.now() - heardAt) >= SILENT_MS) close();
    },
    sendComment,
  };
};
