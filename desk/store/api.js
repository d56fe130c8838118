import { createApi } from "@reduxjs/toolkit/query/react";
import { callDispatch } from "./http.js";
import { receive } from "./records.js";
import { jobCall, jobPage, nextBefore, syncJobs } from "./syncJobs.js";

const LIST_PAGE = 20;

const DESK_TAGS = ["Jobs", "Fleet", "Company", "Map", "Accuracy"];
const JOB_TAGS = ["Comments", "Waybills", "Log", "Report", "Route", "Track"];
export const TAGS = [...DESK_TAGS, ...JOB_TAGS];

/** A call that `brings` records puts them in that table, which is where every screen reads them. */
const baseQuery = async (call, { extra, dispatch }) => {
  const askedAt = performance.now();
  try {
    const data = await callDispatch(extra.dispatchKey, call);
    if (call.brings) dispatch(receive(call.brings, data, askedAt));
    return { data };
  } catch (refused) {
    if (refused.code === "unauthorized") extra.onRefused();
    return { error: { ...refused } };
  }
};

const extendTrack = (id, { getState, extra }, _options, send) =>
  extra.tracks.extend(id, api.endpoints.track.select(id)(getState()).data, (from) =>
    send({ path: `jobs/${id}/track`, query: { from } }),
  );

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  // Only what is on screen is kept up to date, so nothing else is kept.
  keepUnusedDataFor: 0,
  endpoints: (build) => {
    const get = (path, tag, options) =>
      build.query({
        query: (query) => ({ path, query, ...options }),
        providesTags: tag && [tag],
      });
    const ofJob = (part, tag, query) =>
      build.query({ query: (id) => ({ path: `jobs/${id}/${part}`, query }), providesTags: [tag] });
    /** Takes `{id, body, query, idempotencyKey}`, and puts its ids in the path. */
    const change = (method, path, { refreshes, ...options } = {}) =>
      build.mutation({
        query: (call) => ({
          ...call,
          ...options,
          method,
          path: path.replace(/:(\w+)/g, (_, name) => call[name]),
        }),
        invalidatesTags: refreshes && [refreshes],
      });
    const [toJob, toDriver, toTruck] = ["jobs", "drivers", "trucks"].map((brings) => ({ brings }));

    return {
      company: get("company", "Company"),
      changeCompany: change("PATCH", "company", { refreshes: "Company" }),
      drivers: get("drivers", "Fleet", toDriver),
      addDriver: change("POST", "drivers", toDriver),
      changeDriver: change("PATCH", "drivers/:id", toDriver),
      endDuty: change("POST", "drivers/:id/end-duty", toDriver),
      trucks: get("trucks", "Fleet", toTruck),
      addTruck: change("POST", "trucks", toTruck),
      changeTruck: change("PATCH", "trucks/:id", toTruck),
      releaseTruck: change("POST", "trucks/:id/release", toTruck),

      map: get("map", "Map"),
      places: get("places"),
      nearest: get("nearest"),
      accuracy: get("estimates/accuracy", "Accuracy"),

      syncJobs: build.query({ queryFn: syncJobs, providesTags: ["Jobs"] }),
      jobPages: build.infiniteQuery({
        query: ({ queryArg, pageParam }) => jobPage({ ...queryArg, limit: LIST_PAGE }, pageParam),
        infiniteQueryOptions: {
          initialPageParam: "",
          getNextPageParam: (jobs) => nextBefore(jobs, LIST_PAGE),
        },
        providesTags: ["Jobs"],
      }),
      job: build.query({ query: jobCall }),
      exportJobs: change("GET", "jobs.csv", { movesFile: true }),
      addJob: change("POST", "jobs", toJob),
      changeJob: change("PATCH", "jobs/:id", toJob),
      offerJob: change("POST", "jobs/:id/offer", toJob),
      reassignJob: change("POST", "jobs/:id/reassign", toJob),
      recordStep: change("POST", "jobs/:id/steps", toJob),
      cancelJob: change("POST", "jobs/:id/cancel", toJob),
      settleFlag: change("DELETE", "jobs/:id/attention/:flagId"),

      log: ofJob("log", "Log"),
      report: ofJob("report", "Report"),
      route: ofJob("route", "Route", { track: false }),
      track: build.query({ queryFn: extendTrack, providesTags: ["Track"] }),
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

/** The named change as a function that resolves with the answer, or throws the refusal. */
export const useChange = (name) => {
  const [send] = api.endpoints[name].useMutation();
  return (call) => send(call).unwrap();
};
