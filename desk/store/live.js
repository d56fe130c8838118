import { hasEnded, isActive } from "@tow/rules";
import { io } from "socket.io-client";
import { currentRoute, openJob } from "../hashRoute.js";
import { api, TAGS } from "./api.js";
import { commentArrived, driverMoved, jobsReceived, linkChanged } from "./records.js";

const RETRY_MS = 5000;

/** Whether a new job may take the right-hand pane without interrupting anything. */
const isIdle = (jobs) => {
  const { view, jobId } = currentRoute();
  const isBusy = document.querySelector("dialog, textarea:not(:placeholder-shown)");
  const hasTwoPanes = document.querySelector(".job-list")?.offsetWidth < window.innerWidth / 2;
  return view === "jobs" && hasTwoPanes && !isBusy && (!jobId || hasEnded(jobs[jobId]?.status));
};

/** Keeps the store up to date from the socket. Returns a function that stops it. */
export const followServer = ({ dispatch, getState }, dispatchKey) => {
  const socket = io({ transports: ["websocket"], auth: { token: dispatchKey }, forceNew: true });
  const refetch = (...tags) => dispatch(api.util.invalidateTags(tags));

  const onJob = (job) => {
    const { jobs } = getState();
    dispatch(jobsReceived([job]));
    refetch({ type: "Route", id: job.id }, { type: "Waybills", id: job.id });
    if (job.status !== jobs[job.id]?.status) refetch("Accuracy");
    if (!jobs[job.id] && job.status === "offered" && isIdle(jobs)) openJob(job);
  };

  const onMove = (move) => {
    dispatch(driverMoved(move));
    const job = getState().jobs[currentRoute().jobId];
    if (job?.assignedDriverId === move.driverId && isActive(job.status)) {
      refetch({ type: "Route", id: job.id });
    }
  };

  const onComment = (comment) => {
    dispatch(commentArrived(comment));
    refetch({ type: "Comments", id: comment.jobId });
  };

  const onCutOff = () => {
    dispatch(linkChanged({ isCutOff: true }));
    // The server itself turned the socket away: a call finds out whether the key still works.
    if (!socket.active) refetch("Fleet");
  };

  socket.on("connect", () => {
    dispatch(linkChanged({ isCutOff: false }));
    refetch(...TAGS);
  });
  socket.on("connect_error", onCutOff);
  socket.on("disconnect", onCutOff);
  socket.on("resync", () => refetch(...TAGS));
  socket.on("job:updated", onJob);
  socket.on("job:cancelled", onJob);
  socket.on("comment", onComment);
  socket.on("driver:updated", () => refetch("Fleet"));
  socket.on("driver:moved", onMove);

  // With no socket, or after a refetch that failed, nothing else would bring the desk up to date.
  const retry = setInterval(() => {
    if (!socket.active) socket.connect();
    const state = getState();
    const isBehind = ["syncJobs", "drivers", "trucks"].some(
      (name) => api.endpoints[name].select()(state).isError,
    );
    if (isBehind || !socket.connected) refetch(...TAGS);
  }, RETRY_MS);

  return () => {
    clearInterval(retry);
    socket.off().disconnect();
  };
};
