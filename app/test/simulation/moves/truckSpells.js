import { stopsOf } from "@tow/rules";
import { selectActiveJob, selectIsTracking } from "../../../src/store/selectors/index.js";
import { MINUTE } from "../../support/world.js";
import { expectReminder } from "../watchers/reminders.js";
import { calmDown, finishShiftChange } from "./calm.js";
import { takePhoneOut } from "./driver.js";
import { confirmStep } from "./jobWork.js";

/** Dispatch ends the duty of a phone that cannot hear, and drives on. The driver then starts again. */
export const dutyEnded = async (shift) => {
  const { world, dice, ledger, handset, driver } = shift;
  const { phone, weather } = handset;
  if (!(await takePhoneOut(handset))) return;
  shift.count("dutyEndedSpells");
  weather.noSignal();
  phone.gps.drive(90);
  await world.pass(dice.below(20_000));
  handset.truckSince = null;
  handset.lapses.push({ from: world.now(), to: Infinity });
  ledger.mayBeTold.add("dutyEnded");
  await world.server.dispatch(`POST /dispatch/drivers/${driver.id}/end-duty`);
  dice.pick([() => {}, phone.lock, phone.kill])();
  await world.pass(20_000 + dice.below(20_000));
  await calmDown(shift);
  await world.pass(MINUTE, () => !selectIsTracking(phone.state()));
  if (!ledger.wasTold("dutyEnded")) ledger.wrongs.push("The driver was not told that duty ended");
  shift.stage = "arriving";
  await finishShiftChange(shift);
};

/** The truck stands at the pickup with the phone locked, and the driver does not tap On scene. */
export const forgottenTap = async (shift) => {
  const { world, dice, handset } = shift;
  const { phone, weather } = handset;
  const shownJob = () => selectActiveJob(phone.state());
  if (!(await calmDown(shift))) return;
  if (shownJob()?.status === "accepted") await confirmStep(shift, shownJob());
  if (shownJob()?.status !== "en_route") return;
  shift.count("forgottenTapSpells");
  phone.lock();
  dice.pick([weather.noSignal, weather.patchy])();
  phone.gps.follow(stopsOf(shownJob()).slice(0, 1), 110);
  await world.until(() => !phone.gps.isMoving());
  const checkReminded = expectReminder(shift);
  await world.pass(35_000);
  if (phone.platform === "android") dice.pick([() => {}, phone.gps.idle, phone.kill])();
  await world.pass(80_000);
  dice.pick([() => {}, phone.kill])();
  await world.pass(20_000);
  checkReminded();
};
