import { CLOCK_ERRORS } from "../handset.js";
import { someDelay } from "../weather.js";
import { signOutLeftPhone } from "./shiftChange.js";

// Building the server takes as long as several shifts, so most outages leave its process alone.
const RESTART_CHANCE = 0.02;

const patchyLink = (_shift, { weather }) => weather.patchy();
const oneBadLink = (_shift, { weather }) => weather.oneKindOfBad();
const noSignal = (_shift, { weather }) => weather.noSignal();
const goodLink = (_shift, { weather }) => weather.fair();

const repeatNetworkEvents = ({ count, dice }, { phone }) => {
  if (phone.platform !== "android") return;
  count("repeatedNetworkEvents");
  phone.network.repeatEvery(dice.pick([3000, 7000]));
};

const kill = ({ dice }, { phone }) => phone.killAfter(dice.below(dice.pick([4, 12, 60])));

const lock = ({ count }, { phone }) => {
  count("locks");
  phone.lock();
};

const sleep = ({ count, dice }, { phone }) => {
  count("sleeps");
  phone.lock();
  return phone.sleep(someDelay(dice));
};

const reboot = ({ count }, { phone }) => {
  count("reboots");
  phone.reboot();
};

const changeClock = ({ count, dice, world }, handset) => {
  count("clockChanges");
  handset.clockChanges.push({ from: world.now(), to: world.now() });
  handset.phone.setClockError(dice.pick(CLOCK_ERRORS));
};

const stopFixes = ({ count }, { phone }) => {
  if (phone.platform !== "android" || phone.gps.isMoving()) return;
  count("gpsIdle");
  phone.gps.idle();
};

const failWrites = ({ count, dice, world }, handset) => {
  let writesLeft = 1 + dice.below(6);
  handset.phone.storage.writeFault = () => {
    if (writesLeft === 0 || dice.chance(0.3)) return null;
    writesLeft -= 1;
    count("failedWrites");
    handset.failedWrites = [...handset.failedWrites, world.now()];
    return dice.pick(["refused", "unconfirmed"]);
  };
};

const expireTokens = ({ count, world }) => {
  count("tokenExpiries");
  return world.server.expireTokens();
};

const stopServer = ({ count, dice, world: { server } }) => {
  const isRestart = dice.chance(RESTART_CHANCE);
  count(isRestart ? "serverRestarts" : "serverOutages");
  return (isRestart ? server.restart : server.goDown)(someDelay(dice));
};

const EVERY_SHIFT = [
  ...[patchyLink, patchyLink, oneBadLink, noSignal, noSignal, goodLink, goodLink, goodLink],
  ...[kill, kill, kill, lock, sleep, stopFixes, repeatNetworkEvents, expireTokens, stopServer],
  signOutLeftPhone,
];
// These are rare on real phones, and a shift that has one has it often.
const SOME_SHIFTS = [[failWrites, failWrites], [changeClock, changeClock], [reboot]];

const faultNamed = (name) => [...EVERY_SHIFT, ...SOME_SHIFTS.flat()].find((it) => it.name === name);

/** Returns what makes one thing go wrong, mostly on the phone that the driver is holding. */
export const createFaults = (shift) => {
  const { dice } = shift;
  const faults = shift.faults?.map(faultNamed) ?? [
    ...EVERY_SHIFT,
    ...SOME_SHIFTS.filter(() => dice.chance(0.3)).flat(),
  ];
  return () =>
    dice.pick(faults)(shift, dice.chance(0.5) ? shift.handset : dice.pick(shift.handsets));
};

export const endFaults = ({ phone, weather }) => {
  weather.clear();
  phone.killAfter(Infinity);
  phone.storage.writeFault = () => null;
};
