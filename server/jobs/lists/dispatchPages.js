import { setImmediate as nextTurn } from "node:timers/promises";
import { dispatchViews } from "../views/dispatchJob.js";

const JOBS_A_COUNT = 50;
const OFFERS_A_PAGE = 1000;

const countOffers = async (tx, jobs) => {
  const counts = await tx
    .selectFrom("offers")
    .select((eb) => ["jobId", eb.fn.countAll().as("count")])
    .where(
      "jobId",
      "in",
      jobs.map(({ id }) => id),
    )
    .groupBy("jobId")
    .execute();
  return new Map(counts.map(({ jobId, count }) => [jobId, count]));
};

const splitByOffers = (jobs, counts) => {
  const pages = [];
  let room = -1;
  for (const job of jobs) {
    const count = counts.get(job.id) ?? 0;
    if (count > room) {
      pages.push([]);
      room = OFFERS_A_PAGE;
    }
    pages.at(-1).push(job);
    room -= count;
  }
  return pages;
};

/**
 * Dispatch's views of these jobs, in pages between which other requests run. A job may have been
 * offered to a thousand drivers, so a page is measured in offers.
 */
export async function* dispatchPages(ctx, jobs) {
  for (let first = 0; first < jobs.length; first += JOBS_A_COUNT) {
    const counted = jobs.slice(first, first + JOBS_A_COUNT);
    for (const page of splitByOffers(counted, await countOffers(ctx.tx, counted))) {
      yield await dispatchViews(ctx, page);
      await nextTurn();
    }
  }
}
