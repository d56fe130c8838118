import { MINUTE } from "../support/world.js";
import { watchFixes } from "./watchers/fixes.js";
import { watchReminders } from "./watchers/reminders.js";
import { watchScreen } from "./watchers/screen.js";
import { watchTraffic } from "./watchers/traffic.js";
import { createWeather } from "./weather.js";

export const CLOCK_ERRORS = [0, 3 * MINUTE, -10 * MINUTE, 60 * MINUTE, -26 * 60 * MINUTE];

/** A phone of the shift, with its link's weather and what has been done to it. */
export const addHandset = (shift) => {
  const { world, dice, createApp } = shift;
  const phone = world.newPhone({
    platform: dice.pick(["android", "android", "ios"]),
    random: dice.random,
    newId: dice.newId,
    tickMs: 1000,
    nativeMs: () => (handset.isSluggish ? dice.pick([0, 0, 5, 40]) : 0),
    createApp,
  });
  const handset = {
    phone,
    weather: createWeather(phone, shift),
    driver: shift.driver,
    isSluggish: dice.chance(0.5),
    starts: 0,
    /** When each write failed. */
    failedWrites: [],
    /** When its clock was set, or the server's was wrong, each `{from, to, serverErrorMs?}`. */
    clockChanges: [],
    /** Since when the driver knows this phone to be the truck, or null. */
    truckSince: null,
    /** When duty had been taken from it, each `{from, to}`. */
    lapses: [],
    reminded: new Set(),
  };

  phone.setClockError(dice.chance(0.3) ? 0 : dice.pick(CLOCK_ERRORS));
  phone.gps.clock = dice.pick(["phone", "satellites"]);
  if (shift.handset) {
    const { placeAt, metres } = shift.handset.phone.gps;
    Object.assign(phone.gps, { placeAt, metres });
  }

  watchFixes(shift, handset);
  watchReminders(shift, handset);
  watchScreen(shift, handset);
  watchTraffic(shift, handset);
  shift.handsets.push(handset);
  return handset;
};
