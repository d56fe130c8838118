import { createApi } from "@reduxjs/toolkit/query/react";
import { request } from "./request.js";
import { jobCall, jobPage, nextBefore, syncJobs } from "./syncJobs.js";

const LIST_PAGE = 20;

const DESK_TAGS = ["Jobs", "Fleet", "Company", "Keys", "Map", "Accuracy"];
const JOB_TAGS = ["Comments", "Waybills", "Log", "Report", "Route", "Track"];
export const TAGS = [...DESK_TAGS, ...JOB_TAGS];

const baseQuery = (call, { dispatch }) =>
  dispatch(request(call)).then(
    (data) => ({ data }),
    (refused) => ({ error: { ...refused } }),
  );

const extendTrack = (id, { getState, extra }, _options, send) =>
  extra.tracks.extend(id, api.endpoints.track.select(id)(getState()).data, (from) =>
    send({ path: `jobs/${id}/track`, query: { from } }),
  );

/** What the desk reads. What it writes is in changes.js. */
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

    return {
      company: get("company", "Company"),
      currentKey: get("me", "Keys"),
      keys: get("keys", "Keys"),
      drivers: get("drivers", "Fleet", { brings: "drivers", isWhole: true }),
      trucks: get("trucks", "Fleet", { brings: "trucks", isWhole: true }),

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

      log: ofJob("log", "Log"),
      report: ofJob("report", "Report"),
      route: ofJob("route", "Route", { track: false }),
      track: build.query({ queryFn: extendTrack, providesTags: ["Track"] }),
      comments: ofJob("comments", "Comments"),
      waybills: ofJob("waybills", "Waybills"),
    };
  },
});
