import { expireEvents } from "../feed/feed.js";
import { sweepExpired } from "../housekeeping.js";
import { MINUTE_MS } from "../http/times.js";
import { eraseOldContacts } from "../jobs/orders/contacts.js";
import { settleReports } from "../reports/settle.js";
import { makeAutoOffers } from "./autoOffers.js";
import { deleteOldPositions } from "./oldPositions.js";
import { repeat } from "./repeat.js";
import { endTrackingLosses, reviewDueJobs } from "./timedFlags.js";

const SECOND_MS = 1000;

// A step is `(services, signal)`, and resolves to true if it should run again at once. Each has its
// own timer, so a slow one holds up no other.
const STEPS = [
  { step: ({ clock }) => clock.check(), everyMs: SECOND_MS },
  { step: makeAutoOffers, everyMs: SECOND_MS, wokenBy: "offers" },
  { step: reviewDueJobs, everyMs: SECOND_MS, wokenBy: "offers" },
  { step: endTrackingLosses, everyMs: SECOND_MS },
  { step: settleReports, everyMs: SECOND_MS },
  { step: ({ clock }) => clock.save(), everyMs: MINUTE_MS },
  { step: deleteOldPositions, everyMs: MINUTE_MS, wokenBy: "periods" },
  { step: eraseOldContacts, everyMs: MINUTE_MS, wokenBy: "periods" },
  { step: expireEvents, everyMs: 10 * MINUTE_MS },
  { step: (services) => sweepExpired(services, services.now()), everyMs: 10 * MINUTE_MS },
];

/**
 * Does all that time alone changes. Each step finds its work in the database, so any server may run
 * it at any time, and a restart loses nothing.
 */
export const createSweep = (services) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = STEPS.map(({ step, everyMs, wokenBy }) => ({
    wokenBy,
    ...repeat(() => step(services, signal), everyMs, { log: services.log, signal }),
  }));
  const run = async () => {
    for (const loop of loops) await loop.run();
  };
  services.hooks.wakeSweep = (news) =>
    loops.forEach((loop) => loop.wokenBy === news && loop.wake());

  return {
    /** Resolves once all that is due now has been done. */
    run,
    start: async () => loops.forEach((loop) => loop.start()),
    /** Resolves once no step is under way. */
    stop: () => {
      stopping.abort();
      return run();
    },
  };
};
