import { PASSWORD } from "../../../../testing/client.js";
import { selectActiveJob, selectIsTracking } from "../../../src/store/selectors/index.js";
import { selectCanErase } from "../../../src/store/selectors/session.js";
import { narrow, slow } from "../../support/link.js";
import { addHandset } from "../handset.js";
import { workOffline } from "./jobWork.js";

const moveOn = async (shift) => {
  const { world, dice, count, ledger, cast } = shift;
  shift.stage = "arriving";
  if (cast === "twoPhones") {
    shift.handset = addHandset(shift);
    return;
  }
  if (dice.chance(0.15)) {
    count("sessionsEnded");
    ledger.signOut.wasSessionEnded = true;
    await world.server.endSessions(shift.driver);
  }
  shift.driver = await world.server.addDriver("Beto Ruiz");
  shift.drivers.push(shift.driver);
  shift.handset.driver = shift.driver;
  shift.truck = await world.server.addTruck();
};

const leave = async (shift) => {
  const { dice, ledger, handset, driver } = shift;
  const { phone } = handset;
  if (phone.state().session.phase === "signedOut") return moveOn(shift);
  // A driver with two phones may just put the first one down.
  if (shift.cast === "twoPhones" && !ledger.signOut && dice.chance(0.2)) return moveOn(shift);
  if (dice.chance(0.6)) await workOffline(shift);
  if (!phone.isInFront()) return;
  const detach = !selectActiveJob(phone.state()) && dice.chance(0.7);
  handset.truckSince = null;
  ledger.signOut = { driver, handset, detach };
  await phone.finish(phone.app.signOut({ detach }).catch(() => {}));
  if (phone.isInFront() && phone.state().session.phase === "signedOut") await moveOn(shift);
};

/** The next driver is in a hurry, and erases the last one's work whenever the app lets them. */
const signIn = async ({ world, dice, ledger, count, handset: { phone, weather }, driver }) => {
  const session = () => phone.state().session;
  if (!phone.network.state.isConnected) {
    weather.hold(dice.pick([slow(2000), narrow(30_000, 3000)]));
    if (dice.chance(0.5)) weather.patchy();
  }
  phone.app.signIn(driver.username, PASSWORD);
  await world.pass(10_000, () => session().shiftChange || !session().waitingFor);
  if (!phone.isInFront() || !session().shiftChange) return;
  count("waitsAtShiftChange");
  if (selectCanErase(phone.state())) ledger.signOut.erasedFor = session().shiftChange.blockedBy;
  phone.app.confirmShiftChange();
};

const arrive = (shift) => {
  const { phone } = shift.handset;
  const state = phone.state();
  if (state.session.phase !== "signedIn") return signIn(shift);
  const { isKnown, truck, dutyWanted } = state.persisted.shift;
  if (!isKnown || dutyWanted !== null) return;
  if (!truck) return void phone.app.attach(shift.truck.id);
  if (!selectIsTracking(state)) {
    for (const handset of shift.handsets) handset.truckSince = null;
    return phone.finish(phone.app.setDuty(true));
  }
  // The server has taken the duty. From here on, nobody mends the shift if it is lost.
  shift.stage = "working";
  shift.turns += 1;
  shift.handset.truckSince = shift.world.now();
  phone.gps.park();
};

/** One move from one shift to the next: another driver on this phone, or this one on another. */
export const changeShift = (shift) => ({ leaving: leave, arriving: arrive })[shift.stage](shift);
