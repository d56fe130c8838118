import { isSilent } from "@tow/rules";

/** One of "disabled", "off", "silent", "busy" and "free". */
export const dutyOf = (driver, { positions, now }) => {
  if (!driver.active) return "disabled";
  if (!driver.onDuty && !driver.activeJobId) return "off";
  // A phone that has never reported gets its five minutes from the start of the shift.
  const lastSign = positions[driver.id] ?? { recordedAt: driver.onDutySince };
  if (isSilent(lastSign, now)) return "silent";
  return driver.activeJobId ? "busy" : "free";
};
