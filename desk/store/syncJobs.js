import { ACTIVE_STATUSES, hasEnded } from "@tow/rules";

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

const isUnfinished = (job) =>
  !hasEnded(job.status) || job.attention.length > 0 || job.undeliveredSince !== null;

/** Fetches every open or flagged job, then each one that ended or was settled unseen. */
export const syncJobs = async (_, { getState }, _options, send) => {
  const unfinished = Object.values(getState().jobs).filter(isUnfinished);
  const unlisted = new Set(unfinished.map(({ id }) => id));
  for (const filter of [{ status: ["offered", ...ACTIVE_STATUSES] }, { attention: true }]) {
    let before;
    do {
      const { data, error } = await send(jobPage({ ...filter, limit: PAGE }, before));
      if (error) return { error };
      for (const { id } of data) unlisted.delete(id);
      before = nextBefore(data, PAGE);
    } while (before);
  }
  for (const id of unlisted) {
    const { error } = await send(jobCall(id));
    if (error && error.code !== "not_found") return { error };
  }
  return { data: true };
};
