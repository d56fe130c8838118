import { isSilent, stopsOf } from "@tow/rules";
import { io } from "socket.io-client";
import { serverNow } from "../clock.js";
import { currentRoute } from "../hashRoute.js";
import { api, TAGS } from "./api.js";
import { connected, cutOff, ticked } from "./connection.js";
import { receive } from "./records.js";
import { linksRevoked } from "./shareLinks.js";

const TICK_MS = 1000;
const RETRY_MS = 5000;
// The map itself shortens the road ahead as the truck follows it.
const ROUTE_EVERY_MS = 30_000;

const isShown = (jobId) => jobId !== null && jobId === currentRoute().jobId;
const courseOf = (job) => JSON.stringify(job && [job.status, stopsOf(job)]);

/** Keeps the store up to date from the socket. Returns a function that stops it. */
export const followServer = ({ dispatch, getState }, { dispatchKey, tracks }) => {
  const socket = io({ transports: ["websocket"], auth: { token: dispatchKey }, forceNew: true });
  const refetch = (...tags) => dispatch(api.util.invalidateTags(tags));
  const refetchIfShown = (jobId, ...tags) => isShown(jobId) && refetch(...tags);
  const refetchAll = () => {
    tracks.forget();
    refetch(...TAGS);
  };

  const onJob = (job) => {
    const before = getState().jobs[job.id];
    dispatch(receive("jobs", job));
    refetchIfShown(job.id, "Log", "Report");
    if (courseOf(job) !== courseOf(before)) refetchIfShown(job.id, "Route");
  };

  // A large fleet reports hundreds of positions a second, so they are stored together.
  const moves = [];
  let routedAt = -Infinity;
  const onMove = ({ position }) => {
    const asOf = performance.now();
    moves.push({ ...position, asOf });
    if (!isShown(position.jobId)) return;
    tracks.markStale(position.jobId, Date.parse(position.recordedAt));
    refetch("Track");
    if (asOf - routedAt < ROUTE_EVERY_MS) return;
    routedAt = asOf;
    refetch("Route");
  };
  const tick = () => {
    // News that seems old may mean that the server's clock has stepped back. Any answer tells.
    if (moves.some((move) => isSilent(move, serverNow()))) refetch("Company");
    dispatch(receive("positions", moves.splice(0)));
    dispatch(ticked());
  };

  const onLatePoints = ({ jobId, from }) => {
    tracks.markStale(jobId, Date.parse(from));
    refetchIfShown(jobId, "Track", "Report");
  };

  const onConnect = () => {
    dispatch(connected());
    refetchAll();
  };
  const onCutOff = () => {
    dispatch(cutOff());
    // The server itself turned the socket away: a call finds out whether the key still works.
    if (!socket.active) refetch("Company");
  };

  const onComment = ({ jobId }) => refetchIfShown(jobId, "Comments");
  const onWaybill = ({ jobId }) => refetchIfShown(jobId, "Waybills", "Log");
  const handlers = {
    connect: onConnect,
    connect_error: onCutOff,
    disconnect: onCutOff,
    resync: refetchAll,
    "job:updated": onJob,
    "job:cancelled": onJob,
    comment: onComment,
    "comment:updated": onComment,
    "waybill:issued": onWaybill,
    "waybill:updated": onWaybill,
    "links:revoked": (news) => dispatch(linksRevoked(news)),
    "track:extended": onLatePoints,
    "driver:moved": onMove,
    "driver:updated": (driver) => dispatch(receive("drivers", driver)),
    "truck:updated": (truck) => dispatch(receive("trucks", truck)),
    "company:updated": () => refetch("Company"),
  };
  for (const [event, handler] of Object.entries(handlers)) socket.on(event, handler);

  // With no socket, or after a refetch that failed, nothing else would bring the desk up to date.
  const retry = () => {
    if (!socket.active) socket.connect();
    if (!socket.connected) return refetch(...TAGS);
    const state = getState();
    const hasFailed = ({ queryCacheKey }) => state.api.queries[queryCacheKey].error;
    const failed = TAGS.filter((tag) => api.util.selectInvalidatedBy(state, [tag]).some(hasFailed));
    return failed.length > 0 && refetch(...failed);
  };

  const timers = [setInterval(tick, TICK_MS), setInterval(retry, RETRY_MS)];
  return () => {
    timers.forEach(clearInterval);
    socket.off().disconnect();
  };
};
