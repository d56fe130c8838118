import { hasEnded } from "@tow/rules";
import { offerMarked } from "../../store/jobs.js";
import { NO_ANSWER, outcomeOf } from "../verdicts.js";
import { learnComments, learnJob, learnWaybills } from "./news.js";

const ACK_MS = 10_000;
const SHORTEST_LIFE_MS = 1000;

/** The one socket. An errand opens it, so it comes back by itself however it was lost. */
export const createSocket = (link, refetch) => {
  const { phone, errands, tokens, state, show } = link;
  let socket = null;
  let openedAt = -Infinity;
  let abandon = () => {};

  const onJob = async (job) => {
    await show(learnJob(job));
    if (hasEnded(job.status)) refetch.want();
  };

  const EVENTS = {
    "job:offered": (job) =>
      show((current) => [
        ...learnJob(job)(current),
        offerMarked({ jobId: job.id, closedAs: null }),
      ]),
    "offer:closed": ({ jobId, reason }) => show(offerMarked({ jobId, closedAs: reason })),
    "job:updated": onJob,
    "job:cancelled": onJob,
    "waybill:issued": (waybill) => show(learnWaybills(waybill.jobId, [waybill])),
    comment: (comment) => show(learnComments(comment.jobId, [comment])),
    resync: refetch.want,
  };

  const drop = () => {
    const old = socket;
    socket = null;
    openedAt = -Infinity;
    old?.disconnect();
    abandon();
  };

  const connect = () =>
    new Promise((resolve) => {
      const opening = phone.openSocket(tokens.dataToken);
      socket = opening;
      abandon = () => resolve(false);
      const on = (event, handle) =>
        opening.on(event, (payload) => socket === opening && handle(payload));
      // Whether the link or the session was lost is for HTTP to find out.
      const onLost = () => {
        socket = null;
        opening.disconnect();
        refetch.want();
        resolve(false);
      };
      on("connect", () => {
        openedAt = phone.uptime();
        refetch.want();
        errands.hurry(errands.allBut(errand));
        resolve(true);
      });
      on("connect_error", onLost);
      on("disconnect", onLost);
      for (const [event, handle] of Object.entries(EVENTS)) on(event, handle);
    });

  const errand = errands.add({
    isDue: () =>
      !socket &&
      state().device.isInFront &&
      !link.leaving() &&
      phone.uptime() - openedAt >= SHORTEST_LIFE_MS,
    run: connect,
  });

  const isOpen = () => socket?.connected === true;

  const sendComment = async (comment) => {
    // The library would buffer it and send it later, after the driver was told that it failed.
    if (!isOpen()) return NO_ANSWER;
    const ack = await socket
      .timeout(ACK_MS)
      .emitWithAck("comment", comment)
      .catch(() => null);
    if (!ack) return NO_ANSWER;
    return ack.error ? outcomeOf(ack.error.status, ack.error) : outcomeOf(200, ack.comment);
  };

  return { isOpen, drop, sendComment };
};
