// One of a driver's phones is the truck: the last to go on duty. It stops when the duty is taken
// from it, and with no signal it does not know that, and goes on recording. So the driver's row
// keeps `lapses`, each `{phoneId, from, to}`, which last until that phone next goes on duty.
import { updateDriver } from "./roster.js";

const MOST_LAPSES = 50;

const begun = (lapses, phoneId, from) => [...lapses, { phoneId, from, to: null }];

const ended = (lapses, phoneId, to) =>
  lapses.map((lapse) => (lapse.phoneId === phoneId ? { ...lapse, to: lapse.to ?? to } : lapse));

const stored = (lapses) => JSON.stringify(lapses.slice(-MOST_LAPSES));

/** Returns `hadLapsed(time)`: whether this phone had stopped being the truck at that time. */
export const lapsesOf = (driver, phoneId) => {
  const own = JSON.parse(driver.lapses).filter((lapse) => lapse.phoneId === phoneId);
  return (time) => own.some(({ from, to }) => from < time && time < (to ?? Infinity));
};

/** From `at` on, this phone is the truck, or with null none is. */
export const setTruckPhone = (ctx, driver, phoneId, at) => {
  const before = driver.truckPhoneId;
  const lapses = ended(JSON.parse(driver.lapses), phoneId, at);
  return updateDriver(ctx, driver.id, {
    truckPhoneId: phoneId,
    truckPhoneSince: at,
    lapses: stored(before && before !== phoneId ? begun(lapses, before, at) : lapses),
  });
};

/** For a duty that was over by the time it was heard of: the phone was the truck only meanwhile. */
export const notePastDuty = async (ctx, driver, phoneId, { from, to }) => {
  const lapses = JSON.parse(driver.lapses);
  const isKnown = lapses.some((lapse) => lapse.phoneId === phoneId && lapse.from >= from);
  if (isKnown || driver.truckPhoneId === phoneId) return;
  await updateDriver(ctx, driver.id, {
    lapses: stored(begun(ended(lapses, phoneId, from), phoneId, to)),
  });
};

/** Once the server's clock has been set back, true points will be dated within these. */
export const forgetLapsesEndingAfter = async (tx, now) => {
  const drivers = await tx
    .selectFrom("drivers")
    .select(["id", "lapses"])
    .where("lapses", "!=", "[]")
    .execute();
  for (const driver of drivers) {
    await tx
      .updateTable("drivers")
      .set({ lapses: stored(JSON.parse(driver.lapses).filter(({ to }) => (to ?? 0) <= now)) })
      .where((eb) => eb.and(driver))
      .execute();
  }
};
