import { SYSTEM_PREFIX, hasEnded, nextStatus } from "@tow/rules";
import { selectActiveJob, selectNotices, selectOffers } from "../../src/store/selectors/index.js";
import { MINUTE, fixAt, unsent } from "../support/world.js";
import { checkShift } from "./checks.js";
import { createDice } from "./dice.js";
import { createFaults } from "./faults.js";
import { createLedger } from "./ledger.js";

const MOVES = 32;
const FAULT_CHANCE = 0.4;
const CLOCK_ERRORS = [0, 0, 10 * MINUTE, -10 * MINUTE, -26 * 60 * MINUTE];

/**
 * One driver's shift, decided by `seed`: it starts on duty with a good link, meets faults
 * throughout, and ends with a good link again. Resolves to what was wrong, and adds to `count`.
 */
export const simulateShift = async (world, seed, { count = () => {}, createApp } = {}) => {
  const { server } = world;
  const dice = createDice(seed);
  const phone = world.newPhone({
    random: dice.random,
    newId: dice.newId,
    tickMs: 2000,
    nativeMs: dice.pick([() => 0, () => dice.pick([0, 0, 5, 40])]),
    createApp,
  });
  const ledger = createLedger(phone);
  phone.setClockError(dice.pick(CLOCK_ERRORS));
  const { driver } = await world.onDuty({ phone });
  const faults = createFaults({ world, phone, dice, ledger, count });
  let northM = 0;
  const isSignedIn = () => phone.state().session.phase === "signedIn";

  const takeWork = async () => {
    const [offer] = selectOffers(phone.state());
    if (offer) return phone.finish(phone.app.accept(offer.id));
    if (ledger.jobs.length < 3) ledger.jobs.push(await server.offer(driver));
  };

  const confirmStep = async (job) => {
    const step = { jobId: job.id, toStatus: nextStatus(job.status), at: world.now() };
    const tap = () => phone.app.advance(job.id, step.toStatus);
    await ledger.attempt(
      "steps",
      step,
      dice.chance(0.1) ? Promise.all([tap(), tap()]).then(([a, b]) => a || b) : tap(),
    );
  };

  const writeComment = async (job) => {
    const body = `Comment ${ledger.comments.length}`;
    const sent = phone.app.sendComment(job.id, body);
    await ledger.attempt(
      "comments",
      { jobId: job.id, body, at: world.now() },
      sent.then(() => true),
    );
  };

  /** Each fix is far enough from the last to be kept, and its latitude names it. */
  const drive = async () => {
    const fix = fixAt(phone, (northM += 60));
    const point = { lat: Number(fix.lat.toFixed(6)), at: world.now() };
    await ledger.attempt(
      "points",
      point,
      phone.deliver([fix]).then(() => true),
    );
  };

  const work = async () => {
    if (!phone.isRunning() || !phone.state().device.isInFront) {
      if (dice.chance(0.4)) return drive();
      await (phone.isRunning() ? phone.finish(phone.app.cameToFront()) : phone.launch());
    }
    if (!phone.isRunning() || !isSignedIn()) return;
    const job = selectActiveJob(phone.state());
    const [notice] = selectNotices(phone.state());
    if (notice && dice.chance(0.3)) return phone.finish(phone.app.dismissNotice(notice.id));
    if (!job) return takeWork();
    return dice.pick([confirmStep, confirmStep, writeComment, drive, drive])(job);
  };

  ledger.jobs.push(await server.offer(driver));
  await world.moment();
  await takeWork();
  for (let move = 0; move < MOVES; move += 1) {
    await (dice.chance(FAULT_CHANCE) ? faults.strike() : work());
    await world.pass(dice.pick([10, 50, 300, 1000, 3000, 9000]));
  }

  // Half of the shifts get no hint that the link is back, and must find out by themselves.
  faults.end();
  if (!phone.isRunning() || !isSignedIn() || !phone.state().device.isInFront) await phone.launch();
  else if (dice.chance(0.5)) phone.app.radioChanged(true);
  await world.pass(faults.LONGEST_DELAY_MS + 8000);
  const readBack = async (job) => ({
    ...(await server.job(job)),
    comments: (await server.comments(job)).filter(({ body }) => !body.startsWith(SYSTEM_PREFIX)),
  });
  await world.pass(2 * MINUTE, () => unsent(phone).total === 0);
  const jobs = await Promise.all(ledger.jobs.map(readBack));
  await world.pass(2 * MINUTE, () => ledger.agreesWith(jobs));

  for (const lane of ["steps", "comments", "points"]) {
    count(lane, ledger[lane].filter((entry) => entry.wasShown).length);
  }
  count("kills", ledger.starts - 1);
  count("jobsEnded", jobs.filter((job) => hasEnded(job.status)).length);
  const wrongs = checkShift({ phone, ledger, jobs, track: await server.track(driver) });
  return [...wrongs, ...world.reset().map((error) => `The app reported ${error.stack}`)];
};
