import { north } from "./places.js";

const STRIDE_M = 150;
const EVERY_MS = 15_000;

/** A truck on one straight road, `metres` north at time 0. Each move returns the points that it gave. */
export const truckAt = (metres) => {
  let now = 0;
  const fix = (speed) => ({ ...north(metres), speed, accuracyM: 8, recordedAt: (now += EVERY_MS) });
  return {
    now: () => now,
    driveTo: (goal) =>
      Array.from({ length: Math.ceil(Math.abs(goal - metres) / STRIDE_M) }, () => {
        metres += Math.max(-STRIDE_M, Math.min(STRIDE_M, goal - metres));
        return fix(10);
      }),
    stand: (seconds) => Array.from({ length: (1000 * seconds) / EVERY_MS }, () => fix(0)),
    keepSilent: (seconds) => {
      now += 1000 * seconds;
      return [];
    },
  };
};
