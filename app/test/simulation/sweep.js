import { watchOffer } from "./watchers/offers.js";

// A real server sweeps each second, which here would be most of the run.
const EVERY_MS = { short: 20_000, long: 60_000 };

/** Runs the server's sweep for the rest of the shift. Returns what runs it now as well. */
export const startSweeping = (shift) => {
  const { world, ledger, count } = shift;
  const rounds = new Set();

  const sweep = async () => {
    await world.server.sweep();
    if (!ledger.jobs.slice(-2).some(({ autoOffer }) => autoOffer)) return;
    for (const job of await world.server.dispatch("GET /dispatch/jobs?status=offered")) {
      const round = `${job.id} ${job.offeredAt}`;
      const isAsked = ({ driverId, state }) => driverId === shift.driver.id && state === "open";
      if (!job.autoOffer || rounds.has(round) || !job.offers.some(isAsked)) continue;
      rounds.add(round);
      count("automaticOffers");
      watchOffer(shift, job);
    }
  };
  const sweepLater = () =>
    world.after(EVERY_MS[shift.isLong ? "long" : "short"], () => sweep().then(sweepLater));
  sweepLater();
  return sweep;
};
