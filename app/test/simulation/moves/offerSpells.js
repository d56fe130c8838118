import { hasEnded } from "@tow/rules";
import { calmDown, isFree } from "./calm.js";
import { offerJob } from "./dispatcher.js";
import { cancel } from "./messages.js";

/** Dispatch clears the driver's slate, so that the next offer has to be heard. */
export const freeDriver = async (shift) => {
  for (const { id } of shift.ledger.jobs) {
    const job = await shift.world.server.job({ id });
    if (!hasEnded(job.status) && !shift.rivals.has(id)) await cancel(shift, job);
  }
};

/** Locked and still, so that no run comes. The socket drops once, and an offer is sent. */
export const parkedAndLocked = async (shift) => {
  const { world, handset } = shift;
  const { phone } = handset;
  await freeDriver(shift);
  if (!(await calmDown(shift)) || !isFree(phone.state())) return;
  if (phone.link.sockets.at(-1).isCut()) return;
  shift.count("parkedSpells");
  phone.lock();
  if (phone.platform === "android") phone.gps.idle();
  await world.pass(shift.dice.pick([100, 5000]));
  handset.mustReconnect = true;
  world.server.connections.forEach((connection) => connection.close());
  await world.pass(shift.dice.pick([0, 2000]));
  await offerJob(shift);
  await world.pass(23_000);
  handset.mustReconnect = false;
};

/** An offer is sent while the link is bad. It comes back, perhaps with no word from the system. */
export const offerInOutage = async (shift) => {
  const { world, dice, handset } = shift;
  const { phone, weather } = handset;
  await freeDriver(shift);
  if (!(await calmDown(shift)) || !isFree(phone.state())) return;
  shift.count("outageSpells");
  phone.gps.park();
  dice.pick([() => {}, phone.lock, phone.lock, phone.kill])();
  dice.pick([weather.patchy, weather.oneKindOfBad, weather.oneKindOfBad, weather.noSignal])();
  await world.pass(dice.below(30_000));
  await offerJob(shift);
  await world.pass(dice.below(15_000));
  weather.fair();
  await world.pass(22_000);
};
