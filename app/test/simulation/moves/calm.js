import { selectActiveJob, selectOffers, selectSteps } from "../../../src/store/selectors/index.js";
import { MINUTE } from "../../support/world.js";
import { takePhoneOut, work } from "./driver.js";
import { endFaults } from "./faults.js";

export const isFree = (state) => !selectActiveJob(state) && selectOffers(state).length === 0;

/** Resolves to whether the app is now in front, connected, and has sent its steps. */
export const calmDown = async ({ world, handset }) => {
  const { phone } = handset;
  const isCalm = () =>
    !world.server.isDown &&
    phone.link.sockets.at(-1)?.connected &&
    selectSteps(phone.state()).length === 0;
  endFaults(handset);
  await takePhoneOut(handset);
  await world.pass(2 * MINUTE, isCalm);
  await world.moment();
  return isCalm();
};

/** Sees a change of driver or phone through. The phone that was left keeps its faults. */
export const finishShiftChange = async (shift) => {
  for (let tries = 0; tries < 60 && shift.stage !== "working"; tries += 1) {
    endFaults(shift.handset);
    await work(shift);
    await shift.world.pass(2000);
  }
};
