import { LIMITS } from "@tow/rules";
import { nameOf } from "../ledger.js";

const VAGUE_SHARE = 0.02;
// About 2 m either way.
const SCATTER_DEGREES = 4e-5;

/**
 * Notes each fix that the receiver gives. One `wasTaken` once the run that it was handed to has
 * ended on a phone that is the truck. After a failed write it waits in memory, and goes with the
 * process or the session, until a run in which no write fails.
 */
export const watchFixes = ({ world, dice, ledger }, handset) => {
  const { phone } = handset;
  let unwritten = [];
  let ranAt = world.now();

  const scatter = (degrees) =>
    Math.round((degrees + (dice.random() - 0.5) * SCATTER_DEGREES) * 1e6) / 1e6;

  phone.gps.onFix = (fix) => {
    const { lat, lng } = fix;
    const isVague = dice.chance(VAGUE_SHARE);
    do {
      const accuracyM = (isVague ? LIMITS.worstAccuracyM : 0) + 3 + dice.below(40) / 2;
      Object.assign(fix, { lat: scatter(lat), lng: scatter(lng), accuracyM });
    } while (ledger.fixes.has(nameOf(fix)));
    const { driver } = handset;
    ledger.fixes.set(nameOf(fix), { ...fix, isVague, at: world.now(), handset, driver });
  };

  phone.onRun = async (given, run) => {
    const { starts, failedWrites } = handset;
    const fixes = given.map((fix) => ledger.fixes.get(nameOf(fix)));
    for (const fix of fixes) Object.assign(fix, { ranAt, deliveredAt: world.now(), starts });
    ranAt = world.now();
    await run;
    const isOnDuty = ({ at }) => handset.truckSince !== null && at >= handset.truckSince;
    unwritten = [...unwritten, ...fixes].filter((fix) => fix.starts === starts && isOnDuty(fix));
    if (failedWrites !== handset.failedWrites) return;
    for (const fix of unwritten.splice(0)) fix.wasTaken = !fix.isVague;
  };
};
