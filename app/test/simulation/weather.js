import {
  ANSWER_LOST,
  CLEAR,
  NO_SIGNAL,
  PORTAL,
  REQUEST_LOST,
  answered,
  cutOff,
  duplicated,
  narrow,
  slow,
} from "../support/link.js";

export const LONGEST_DELAY_MS = 12_000;

export const someDelay = (dice) => dice.below(dice.pick([500, 3000, LONGEST_DELAY_MS]));

const FATES = {
  requestsLost: () => REQUEST_LOST,
  answersLost: (dice) => ({ ...ANSWER_LOST, ...slow(someDelay(dice)) }),
  answersCutOff: () => cutOff,
  duplicates: (dice) => duplicated(someDelay(dice)),
  delays: (dice) => slow(someDelay(dice), someDelay(dice)),
  narrowLink: () => narrow(30_000, 3000),
  portalAnswers: () => PORTAL,
  busyAnswers: (dice) => answered(dice.pick([429, 500, 503])),
  noSignal: () => NO_SIGNAL,
};

/** The state of one phone's link. It `isWorking` while it carries everything in under a second. */
export const createWeather = ({ link, network }, { world, dice, count }) => {
  const set = (fate, isWorking) => {
    if (weather.isInDeadZone) return;
    link.weather = fate;
    weather.isWorking = isWorking;
  };

  const spoil = (names, share = 1) => {
    const pickFate = (line) => {
      if (!dice.chance(line === "SOCKET" && share < 1 ? share / 4 : share)) return CLEAR;
      const name = dice.pick(names);
      if (line !== "SOCKET") count(name);
      return FATES[name](dice);
    };
    set(pickFate, false);
  };

  // A link can also come back with no word from the system, but not after it has said "none".
  const reconnect = () =>
    weather.isInDeadZone || network.state.isConnected || network.set({ isConnected: true });

  const weather = {
    isWorking: true,
    isInDeadZone: false,
    hold: (fate) => {
      set(fate, false);
      reconnect();
    },
    clear: (fate = CLEAR) => {
      set(fate, true);
      reconnect();
    },
    fair: () => weather.clear(dice.pick([CLEAR, CLEAR, slow(300)])),
    patchy: () => {
      spoil(Object.keys(FATES), dice.pick([0.2, 0.5]));
      reconnect();
    },
    oneKindOfBad: () => {
      spoil([dice.pick(Object.keys(FATES))]);
      reconnect();
    },
    noSignal: () => {
      spoil(["noSignal"]);
      network.set({ isConnected: false });
    },
    /** Nothing gets through for `ms`, or until `leaveDeadZone`, though the phone may show a bar. */
    enterDeadZone: (ms = Infinity) => {
      count("deadZones");
      if (dice.chance(0.7)) weather.noSignal();
      else weather.hold(REQUEST_LOST);
      weather.isInDeadZone = true;
      world.after(ms, weather.leaveDeadZone);
    },
    leaveDeadZone: () => {
      weather.isInDeadZone = false;
      dice.pick([weather.patchy, weather.fair])();
    },
  };
  return weather;
};
