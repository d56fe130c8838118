import { hasEnded } from "@tow/rules";
import {
  ANSWER_LOST,
  CLEAR,
  NO_SIGNAL,
  PORTAL,
  REQUEST_LOST,
  answered,
  cutOff,
  duplicated,
  slow,
} from "../support/link.js";

const LONGEST_DELAY_MS = 12_000;
// Building the server takes as long as several shifts, so most outages leave its process alone.
const RESTART_CHANCE = 0.05;

/** Everything that goes wrong during a shift. `strike` makes one thing go wrong. */
export const createFaults = ({ world, phone, dice, ledger, count }) => {
  const { server } = world;
  const { link, storage } = phone;
  const delay = () => dice.below(dice.pick([500, 3000, LONGEST_DELAY_MS]));

  const FATES = {
    requestsLost: () => REQUEST_LOST,
    answersLost: () => ({ ...ANSWER_LOST, ...slow(delay()) }),
    answersCutOff: () => cutOff,
    duplicates: () => duplicated(delay()),
    delays: () => slow(delay(), delay()),
    portalAnswers: () => PORTAL,
    busyAnswers: () => answered(dice.pick([429, 500, 503])),
    noSignal: () => NO_SIGNAL,
  };

  const setWeather = (names, share = 1) => {
    link.weather = (line) => {
      if (!dice.chance(line === "SOCKET" && share < 1 ? share / 4 : share)) return CLEAR;
      const name = dice.pick(names);
      if (line !== "SOCKET") count(name);
      return FATES[name]();
    };
  };

  const tellRadio = (hasRadio) => phone.isRunning() && phone.app.radioChanged(hasRadio);

  const patchyLink = () => setWeather(Object.keys(FATES), dice.pick([0.2, 0.5]));
  const oneBadLink = () => setWeather([dice.pick(Object.keys(FATES))]);
  const noSignal = () => {
    setWeather(["noSignal"]);
    tellRadio(false);
  };
  const goodLink = () => {
    link.mend();
    if (dice.chance(0.5)) tellRadio(true);
  };

  const kill = () => phone.killAfter(dice.below(dice.pick([4, 12, 60])));
  const goBehind = () => phone.isRunning() && phone.app.wentBehind();

  const sleep = () => {
    count("sleeps");
    goBehind();
    return phone.sleep(delay());
  };

  const failWrites = () => {
    let writesLeft = 1 + dice.below(6);
    storage.writeFault = () => {
      if (writesLeft === 0 || dice.chance(0.3)) return null;
      writesLeft -= 1;
      count("failedWrites");
      ledger.hadFailedWrite = true;
      return dice.pick(["refused", "unconfirmed"]);
    };
  };

  const expireTokens = () => {
    count("tokenExpiries");
    return server.expireTokens();
  };

  const stopServer = () => {
    const isRestart = dice.chance(RESTART_CHANCE);
    count(isRestart ? "serverRestarts" : "serverOutages");
    return (isRestart ? server.restart : server.goDown)(delay());
  };

  const cancel = async () => {
    const job = await server.job(dice.pick(ledger.jobs));
    if (hasEnded(job.status) || dice.chance(0.4)) return;
    count("cancellations");
    await server.cancel(job);
  };

  const LINKS = [patchyLink, patchyLink, oneBadLink, noSignal, goodLink, goodLink];
  const OTHERS = [kill, kill, kill, goBehind, sleep, expireTokens, stopServer, cancel];
  const strikes = [...LINKS, ...OTHERS, ...(dice.chance(0.3) ? [failWrites, failWrites] : [])];

  return {
    LONGEST_DELAY_MS,
    strike: () => dice.pick(strikes)(),
    end: () => {
      link.mend();
      phone.killAfter(Infinity);
      storage.writeFault = () => null;
    },
  };
};
