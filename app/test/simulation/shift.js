import { hasEnded } from "@tow/rules";
import { MINUTE, unsent } from "../support/world.js";
import { checkShift } from "./checks/index.js";
import { createDice } from "./dice.js";
import { addHandset } from "./handset.js";
import { createLedger } from "./ledger.js";
import { playLongShift } from "./longShift.js";
import { finishShiftChange } from "./moves/calm.js";
import { takePhoneOut } from "./moves/driver.js";
import { createFaults, endFaults } from "./moves/faults.js";
import { playShortShift } from "./shortShift.js";
import { startSweeping } from "./sweep.js";
import { LONGEST_DELAY_MS } from "./weather.js";

const CASTS = ["alone", "alone", "sharedPhone", "twoPhones"];

const begin = async (world, seed, { count, createApp, ...chosen }) => {
  const dice = createDice(seed);
  const driver = await world.server.addDriver();
  const shift = {
    ...{ world, dice, count, createApp, driver },
    ledger: createLedger(),
    cast: dice.pick(CASTS),
    ...chosen,
    /** "working", or "leaving" and then "arriving" while the driver or the phone changes. */
    stage: "working",
    /** Counts what may have just made the driver free for an offer. */
    turns: 0,
    drivers: [driver],
    handsets: [],
    /** Drivers with no phone: all so far, and by job those who hold one. */
    hired: [],
    rivals: new Map(),
  };
  shift.handset = addHandset(shift);
  const { phone } = shift.handset;
  shift.truck = (await world.onDuty({ driver, phone })).truck;
  shift.handset.truckSince = world.now();
  return Object.assign(shift, { strike: createFaults(shift), sweep: startSweeping(shift) });
};

const readJobs = ({ world: { server }, ledger }) =>
  Promise.all(
    ledger.jobs.map(async (job) => ({
      ...(await server.job(job)),
      comments: await server.comments(job),
      waybills: await server.dispatch(`GET /dispatch/jobs/${job.id}/waybills`),
    })),
  );

/** Every link is good again and every app is opened. Resolves to what the server then holds. */
const settle = async (shift) => {
  const { world, handsets, drivers } = shift;
  const openAll = async () => {
    for (const handset of handsets) {
      endFaults(handset);
      await takePhoneOut(handset);
    }
  };
  // The phone that was left comes back last, when its sign-out can do the most harm.
  await finishShiftChange(shift);
  await openAll();
  handsets.forEach(({ phone }) => phone.gps.idle());
  await world.pass(LONGEST_DELAY_MS + 3000);

  const read = async () => ({
    jobs: await readJobs(shift),
    track: (await Promise.all(drivers.map(world.server.track))).flat(),
    shifts: new Map(
      await Promise.all(drivers.map(async (it) => [it, await world.server.shiftOf(it)])),
    ),
  });
  await world.pass(2 * MINUTE, () => handsets.every(({ phone }) => unsent(phone).total === 0));
  await shift.sweep();
  await world.moment();
  const found = await read();
  if (checkShift(shift, found).length === 0) return found;
  // A backoff may have some way to run.
  await world.pass(2 * MINUTE);
  await shift.sweep();
  await world.moment();
  return read();
};

/** Leaves no call and no driver for the next shift's automatic offers to find. */
const clearBoard = async ({ world: { server }, drivers, hired }) => {
  for (const job of await server.dispatch("GET /dispatch/jobs?status=offered"))
    await server.cancel(job);
  for (const { id } of [...drivers, ...hired])
    await server.dispatch(`POST /dispatch/drivers/${id}/end-duty`);
};

/**
 * One shift, decided by `seed`: it starts on duty with a good link, meets faults throughout, and
 * ends with a good link again. Resolves to what was wrong, and adds to `count`. `options` may
 * fix the `cast`, the `spell` or the `faults`, give a `createApp` in place of the real one, and
 * say that it `isLong`, for which the world must be `openTown`'s.
 */
export const simulateShift = async (world, seed, { count = () => {}, ...options } = {}) => {
  const shift = await begin(world, seed, { count, ...options });
  const startedAt = world.now();
  await (shift.isLong ? playLongShift : playShortShift)(shift);
  const found = await settle(shift);

  for (const lane of ["steps", "comments"]) {
    count(lane, shift.ledger[lane].filter((entry) => entry.wasShown).length);
  }
  count("hours", (world.now() - startedAt) / (60 * MINUTE));
  count("points", found.track.length);
  count(shift.cast);
  for (const { starts, phone } of shift.handsets) {
    count("appStarts", starts - 1);
    count(phone.platform);
  }
  count("jobsEnded", found.jobs.filter((job) => hasEnded(job.status)).length);
  const wrongs = checkShift(shift, found);
  count(
    "pointsPastCap",
    [...shift.ledger.fixes.values()].filter((fix) => fix.wasCrowdedOut).length,
  );
  count("missedChanges", shift.ledger.messages.filter(({ wasMissed }) => wasMissed).length);
  const errors = world.reset();
  await clearBoard(shift);
  return [...wrongs, ...errors.map((error) => `The app reported ${error.stack}`)];
};
