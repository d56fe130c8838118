import { ACTIVE_STATUSES } from "@tow/rules";
import { currentRoute } from "../hashRoute.js";
import { doubted, doubtedDropped } from "./records.js";

const PAGE = 100;

/** A call for one page of jobs. */
export const jobPage = (query, before) => ({
  path: "jobs",
  query: { ...query, before },
  brings: "jobs",
});

export const jobCall = (id) => ({ path: `jobs/${encodeURIComponent(id)}`, brings: "jobs" });

/** Where the page after `jobs` starts, or undefined if that was the last. */
export const nextBefore = (jobs, limit) => (jobs.length === limit ? jobs.at(-1).id : undefined);

/** Fetches every open or flagged job, and the one on screen. Any other comes with its own list. */
export const syncJobs = async (_, { dispatch }, _options, send) => {
  dispatch(doubted());
  for (const filter of [{ status: ["offered", ...ACTIVE_STATUSES] }, { attention: true }]) {
    let before;
    do {
      const { data, error } = await send(jobPage({ ...filter, limit: PAGE }, before));
      if (error) return { error };
      before = nextBefore(data, PAGE);
    } while (before);
  }
  const { jobId } = currentRoute();
  const { error } = jobId ? await send(jobCall(jobId)) : {};
  if (error?.code === "no_answer") return { error };
  dispatch(doubtedDropped());
  return { data: true };
};
