import {
  selectActiveJob,
  selectIsTracking,
  selectOffers,
  selectSteps,
} from "../../../src/store/selectors/index.js";

const MUST_SOUND_WITHIN_MS = 20_000;
const LOOK_EVERY_MS = 1000;

/** Whether the system gives the app any chance to hear: a screen, timers, runs or a live socket. */
const isLetRun = ({ phone, mustReconnect }) => {
  const { location, gps, link } = phone;
  if (phone.isSleeping()) return false;
  const socket = link.sockets.at(-1);
  if (phone.isInFront() || mustReconnect || (socket?.connected && !socket.isCut())) return true;
  if (phone.platform === "ios") return phone.isRunning() && location.isRunning;
  return gps.isOn() && location.isRunning && location.hasService;
};

const isWaitingForWork = (state) =>
  selectIsTracking(state) && !selectActiveJob(state) && selectSteps(state).length === 0;

/** Fails the shift if this offer stays open for 20 s of working link and makes no sound. */
export const watchOffer = (shift, job) => {
  const { world, ledger, handset, driver } = shift;
  const { phone } = handset;
  const earlierAlerts = phone.alerts.sounded.length;
  let workingMs = 0;
  let { turns } = shift;

  const hasSounded = () =>
    phone.alerts.sounded.slice(earlierAlerts).some(({ id }) => id.includes(job.id)) ||
    (phone.ringer.isRinging && selectOffers(phone.state()).some(({ id }) => id === job.id));

  const isStillOpen = async () => {
    const { offers, offeredAt } = await world.server.job(job);
    const offer = offers.find(({ driverId }) => driverId === driver.id);
    return offeredAt === job.offeredAt && offer?.state === "open" && offer.available;
  };

  const look = async () => {
    if (!ledger.jobs.some(({ id }) => id === job.id)) return;
    if (hasSounded() || shift.driver !== driver || shift.handset !== handset) return;
    const couldHear =
      handset.weather.isWorking &&
      !world.server.isDown &&
      turns === shift.turns &&
      isLetRun(handset) &&
      isWaitingForWork(phone.state());
    workingMs = couldHear ? workingMs + LOOK_EVERY_MS : 0;
    ({ turns } = shift);
    if (workingMs <= MUST_SOUND_WITHIN_MS) world.after(LOOK_EVERY_MS, look);
    else if (await isStillOpen()) {
      const where = phone.isInFront() ? "in front" : "on a locked phone";
      ledger.wrongs.push(`An offer was open for 20 s of working link, and did not sound ${where}`);
    }
  };
  world.after(LOOK_EVERY_MS, look);
};
