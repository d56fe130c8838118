import { createApi } from "@reduxjs/toolkit/query/react";
import { ACTIVE_STATUSES, ENDED_STATUSES } from "@tow/rules";
import { serverNow } from "../clock.js";
import { callDispatch } from "./http.js";
import { jobsReceived } from "./records.js";

const SYNC_PAGE = 100;
const ENDED_PAGE = 20;
const FIRST_SYNC_MS = 24 * 3_600_000;
// A change is stamped a little before it commits.
const SYNC_OVERLAP_MS = 60_000;

export const TAGS = ["Jobs", "Fleet", "Comments", "Waybills", "Route", "Accuracy"];

/** Jobs go to one table, whichever call brought them, so that the newest revision always wins. */
const baseQuery = async (call, { extra, dispatch }) => {
  try {
    const data = await callDispatch(extra.dispatchKey, call);
    if (call.bringsJobs) dispatch(jobsReceived([data].flat()));
    return { data };
  } catch ({ message, status }) {
    if (status === 401) extra.onRefused();
    return { error: { message, status } };
  }
};

const jobPage = (query, before) => ({
  path: "jobs",
  query: before ? { ...query, before } : query,
  bringsJobs: true,
});
const nextBefore = (jobs, limit) => (jobs.length === limit ? jobs.at(-1).id : undefined);

const fetchEveryPage = async (send, filter) => {
  let before;
  do {
    const { data, error } = await send(jobPage({ ...filter, limit: SYNC_PAGE }, before));
    if (error) return error;
    before = nextBefore(data, SYNC_PAGE);
  } while (before);
  return null;
};

/** Every open job, and every job that changed since the last time. Its data is that time. */
const syncJobs = async (_, { getState }, _options, send) => {
  const lastSync = api.endpoints.syncJobs.select()(getState()).data;
  const openError = await fetchEveryPage(send, { status: ["offered", ...ACTIVE_STATUSES] });
  if (openError) return { error: openError };
  const startedAt = serverNow();
  const since = lastSync ? lastSync - SYNC_OVERLAP_MS : startedAt - FIRST_SYNC_MS;
  const error = await fetchEveryPage(send, { updatedSince: new Date(since).toISOString() });
  return error ? { error } : { data: startedAt };
};

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  endpoints: (build) => {
    const list = (path, tag) => build.query({ query: () => ({ path }), providesTags: [tag] });
    const ofJob = (part, type) =>
      build.query({
        query: (id) => ({ path: `jobs/${id}/${part}` }),
        providesTags: (_data, _error, id) => [{ type, id }],
      });
    /** Takes `{id, body, idempotencyKey}`, and puts the id in the path. */
    const change = (method, path, { refreshes, ...options } = {}) =>
      build.mutation({
        query: ({ id, ...call }) => ({
          ...call,
          ...options,
          method,
          path: path.replace(":id", id),
        }),
        invalidatesTags: refreshes && [refreshes],
      });
    const toFleet = { refreshes: "Fleet" };
    const toJob = { bringsJobs: true };

    return {
      drivers: list("drivers", "Fleet"),
      addDriver: change("POST", "drivers", toFleet),
      changeDriver: change("PATCH", "drivers/:id", toFleet),
      trucks: list("trucks", "Fleet"),
      addTruck: change("POST", "trucks", toFleet),
      changeTruck: change("PATCH", "trucks/:id", toFleet),
      releaseTruck: change("POST", "trucks/:id/release", toFleet),
      accuracy: list("estimates/accuracy", "Accuracy"),

      syncJobs: build.query({ queryFn: syncJobs, providesTags: ["Jobs"] }),
      endedJobs: build.infiniteQuery({
        query: ({ pageParam }) => jobPage({ status: ENDED_STATUSES, limit: ENDED_PAGE }, pageParam),
        infiniteQueryOptions: {
          initialPageParam: "",
          getNextPageParam: (jobs) => nextBefore(jobs, ENDED_PAGE),
        },
      }),
      job: build.query({ query: (id) => ({ path: `jobs/${encodeURIComponent(id)}`, ...toJob }) }),
      addJob: change("POST", "jobs", toJob),
      changeJob: change("PATCH", "jobs/:id", toJob),
      offerJob: change("POST", "jobs/:id/offer", toJob),
      cancelJob: change("POST", "jobs/:id/cancel", toJob),

      route: ofJob("route", "Route"),
      comments: ofJob("comments", "Comments"),
      addComment: change("POST", "jobs/:id/comments", { refreshes: "Comments" }),
      waybills: ofJob("waybills", "Waybills"),
      addWaybill: change("POST", "jobs/:id/waybills", { refreshes: "Waybills", movesFile: true }),
      fetchWaybill: change("GET", "waybills/:id/file", { movesFile: true }),
      shareJob: change("POST", "jobs/:id/share"),
      revokeShares: change("DELETE", "jobs/:id/share"),
    };
  },
});

/** The named change as a function that resolves with the answer, or throws `{message}`. */
export const useChange = (name) => {
  const [send] = api.endpoints[name].useMutation();
  return (call) => send(call).unwrap();
};
