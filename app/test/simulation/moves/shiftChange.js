import { PASSWORD } from "../../../../testing/client.js";
import { selectActiveJob, selectIsTracking } from "../../../src/store/selectors/index.js";
import { selectCanErase } from "../../../src/store/selectors/session.js";
import { narrow, slow } from "../../support/link.js";
import { addHandset } from "../handset.js";
import { workOffline } from "./jobWork.js";

/** What the server knows that the driver has seen is no news on their next phone. */
const noteOldNews = async ({ world: { server }, ledger, handset }) => {
  for (const { id } of ledger.jobs) {
    const { cancelReason, assignments } = await server.job({ id });
    const read = (await server.comments({ id })).filter(({ readAt }) => readAt);
    const seen = [read, !assignments.at(-1)?.undeliveredSince && cancelReason];
    for (const message of ledger.messagesIn(JSON.stringify(seen))) message.isOldOn = handset;
  }
};

const moveOn = async (shift) => {
  const { world, dice, count, ledger, cast } = shift;
  shift.stage = "arriving";
  if (cast === "twoPhones") {
    shift.handset = addHandset(shift);
    await noteOldNews(shift);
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
  if (dice.chance(0.6)) await workOffline(shift);
  // A driver with two phones may just put the first one down, and someone may drive off with it.
  if (shift.cast === "twoPhones" && !ledger.signOut && dice.chance(0.4)) {
    phone.gps.drive(dice.pick([0, 90]));
    return moveOn(shift);
  }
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
    for (const lapse of shift.handset.lapses) lapse.to = Math.min(lapse.to, shift.world.now());
    return phone.finish(phone.app.setDuty(true));
  }
  // The server has taken the duty. From here on, nobody mends the shift if it is lost.
  shift.stage = "working";
  shift.turns += 1;
  shift.handset.truckSince = shift.world.now();
  for (const left of shift.handsets.filter((it) => it !== shift.handset)) {
    left.lapses.push({ from: shift.world.now(), to: Infinity });
  }
  phone.gps.park();
};

/** Someone signs out on the phone that was put down, which must not end the other's shift. */
export const signOutLeftPhone = async (shift) => {
  const [handset] = shift.handsets;
  const { ledger, driver } = shift;
  if (handset === shift.handset || shift.stage !== "working" || ledger.signOut) return;
  await handset.phone.unlock();
  ledger.signOut = { driver, handset, detach: false };
  await handset.phone.finish(handset.phone.app.signOut({ detach: false }).catch(() => {}));
};

/** One move from one shift to the next: another driver on this phone, or this one on another. */
export const changeShift = (shift) => ({ leaving: leave, arriving: arrive })[shift.stage](shift);
