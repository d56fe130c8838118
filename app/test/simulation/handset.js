import { placeAt } from "../fakes/fakeGps.js";
import { MINUTE } from "../support/world.js";
import { watchScreen } from "./watchers/screen.js";
import { watchTraffic } from "./watchers/traffic.js";
import { createWeather } from "./weather.js";

export const CLOCK_ERRORS = [0, 3 * MINUTE, -10 * MINUTE, 60 * MINUTE, -26 * 60 * MINUTE];

/** A phone of the shift, with its link's weather and what has been done to it. */
export const addHandset = (shift) => {
  const { world, dice, ledger, createApp } = shift;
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
    hadFailedWrite: false,
    hadClockChanged: false,
  };

  phone.setClockError(dice.chance(0.3) ? 0 : dice.pick(CLOCK_ERRORS));
  phone.gps.clock = dice.pick(["phone", "satellites"]);
  // A fix's longitude names it: each is 10 cm east of the last.
  phone.gps.placeAt = (metres) => {
    const { lat, lng } = placeAt(metres);
    return { lat, lng: Number((lng + ledger.points.length / 1e6).toFixed(6)) };
  };
  phone.gps.onFix = ({ lng }) =>
    ledger.points.push({ lng, at: world.now(), handset, driver: handset.driver });

  watchScreen(shift, handset);
  watchTraffic(shift, handset);
  shift.handsets.push(handset);
  return handset;
};
