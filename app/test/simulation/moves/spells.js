// Longer stretches in which one condition holds and nothing else goes wrong. They begin wherever
// the faults have left the app.
import { selectActiveJob, selectIsTracking } from "../../../src/store/selectors/index.js";
import { slow } from "../../support/link.js";
import { MINUTE } from "../../support/world.js";
import { calmDown, isFree } from "./calm.js";
import { dispatch, offerJob, rescue } from "./dispatcher.js";
import { takePhoneOut, work } from "./driver.js";
import { confirmStep, workOffline } from "./jobWork.js";
import { changedUnseen, chatter, crossedMessages } from "./newsSpells.js";
import { offerInOutage, parkedAndLocked } from "./offerSpells.js";
import { backUp } from "./restores.js";
import { dutyEnded, forgottenTap } from "./truckSpells.js";

// Ten minutes in ten hours.
const QUOTA_SHARE = 1 / 60;

/** Android repeats "connected" every 3 s, on 4 s round trips. */
const restlessNetwork = async (shift) => {
  const { world, ledger, handset } = shift;
  const { phone } = handset;
  const job = (await calmDown(shift)) && selectActiveJob(phone.state());
  if (!job) return;
  shift.count("restlessSpells");
  handset.weather.hold(slow(2000));
  phone.network.repeatEvery(3000);
  const [sockets, requests] = [phone.link.sockets.length, phone.link.requests.length];
  await confirmStep(shift, job);
  await world.pass(20_000);
  const sends = phone.link.requests
    .slice(requests)
    .filter(({ line, status }) => line.endsWith("/status") && status !== 401);
  const opened = phone.link.sockets.length - sockets;
  if (opened > 1) ledger.wrongs.push(`${opened} sockets were opened on a steady link`);
  if (sends.length > 1)
    ledger.wrongs.push(`A step was sent ${sends.length} times on a steady link`);
};

/** Locked and unplugged, on whatever link there is, with an offer for a driver who is free. */
const lockedDrive = async (shift) => {
  const { world, dice, ledger, handset } = shift;
  const { phone } = handset;
  phone.killAfter(Infinity);
  if (!(await takePhoneOut(handset)) || !selectIsTracking(phone.state())) return;
  await world.pass(1000);
  // A cold run from before the app was opened has a ration of its own, and may still be waiting.
  await world.pass(15_000, () => !phone.isInRun());
  shift.count("lockedSpells");
  const { isSluggish } = handset;
  // The quota's budget counts 50 ms a run for the phone's own work.
  handset.isSluggish = false;
  phone.lock();
  phone.gps.drive(dice.pick([0, 50]));
  const { usedMs } = phone.quota;
  if (isFree(phone.state())) await offerJob(shift);
  await world.pass(50_000);
  handset.isSluggish = isSluggish;
  const spentMs = phone.quota.usedMs - usedMs;
  if (spentMs > 50_000 * QUOTA_SHARE) {
    ledger.wrongs.push(`50 s locked took ${spentMs} ms of Android's job quota`);
  }
  if (!phone.location.isRunning) ledger.wrongs.push("A locked phone asks for no fixes");
};

/** The driver works on with no signal, while dispatch records their steps or takes the job away. */
const outOfReach = async (shift) => {
  const { world, dice, handset } = shift;
  const { phone, weather } = handset;
  if (!(await takePhoneOut(handset)) || !selectActiveJob(phone.state())) return;
  shift.count("outOfReachSpells");
  await workOffline(shift);
  for (let moves = 1 + dice.below(3); moves > 0; moves -= 1) await rescue(shift);
  dice.pick([() => {}, () => {}, phone.kill, phone.lock])();
  await world.pass(dice.below(5000));
  dice.pick([weather.patchy, weather.oneKindOfBad, weather.fair])();
};

/** A fast drive with no signal, which leaves a backlog of several uploads to go over a bad link. */
const backlog = async (shift) => {
  const { world, dice, handset } = shift;
  const { phone, weather } = handset;
  if (!(await takePhoneOut(handset))) return;
  shift.count("backlogSpells");
  weather.noSignal();
  phone.gps.drive(110);
  await world.moment();
  phone.lock();
  await world.pass(4 * MINUTE);
  dice.pick([() => {}, phone.kill, phone.gps.park])();
  dice.pick([weather.patchy, weather.oneKindOfBad, weather.fair])();
};

const PAUSES_MS = [10, 50, 300, 1000, 2000, 6000];

/** The driver, a fault or dispatch makes each move, too fast for the last to have played out. */
export const makeMoves = async (shift, moves) => {
  const { world, dice, strike } = shift;
  for (let move = 0; move < moves; move += 1) {
    await dice.pick([work, work, work, work, work, strike, strike, strike, dispatch, dispatch])(
      shift,
    );
    await world.pass(dice.pick(PAUSES_MS));
  }
};

/** The server forgets a stretch of the shift, and the work and the faults go on. */
const restore = async (shift) => {
  const putBack = await backUp(shift);
  await makeMoves(shift, 4 + shift.dice.below(16));
  await putBack(() => makeMoves(shift, shift.dice.below(8)));
};

/** The server's clock is an hour behind for a while, and every phone follows it. */
const serverClockBack = async (shift) => {
  const { world, dice, handset, count } = shift;
  const setError = (errorMs) => {
    shift.turns += 1;
    world.server.setClockError(errorMs);
    return shift.sweep();
  };
  const change = { from: world.now(), to: Infinity, serverErrorMs: -60 * MINUTE };
  count("serverClockSpells");
  handset.clockChanges.push(change);
  await shift.sweep();
  await setError(change.serverErrorMs);
  await makeMoves(shift, 4 + dice.below(16));
  change.to = world.now();
  await setError(0);
};

export const SPELLS = {
  parkedAndLocked,
  offerInOutage,
  restlessNetwork,
  lockedDrive,
  outOfReach,
  backlog,
  dutyEnded,
  forgottenTap,
  chatter,
  changedUnseen,
  crossedMessages,
  restore,
  serverClockBack,
};
