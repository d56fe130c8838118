import { isActive } from "@tow/rules";
import {
  selectActiveJob,
  selectIsTracking,
  selectOffers,
} from "../../../src/store/selectors/index.js";
import { unsent } from "../../support/world.js";
import { checkMissedChanges } from "./changes.js";
import { checkComments } from "./comments.js";
import { checkMessages, checkRequests, checkUnread } from "./messages.js";
import { checkPoints } from "./points.js";
import { checkSteps } from "./steps.js";
import { STORED_WITHIN_MS, noteDoubts } from "./times.js";

// A truthful server gives a driver with one phone nothing else to be told.
const EXPECTED_NOTICES = [
  "cancelled",
  "handedOver",
  "changed",
  "waybill",
  "comment",
  "completedByDispatch",
  "missedChange",
  "jobGoesOn",
];

const agreesWithServer = ({ handset, driver }, jobs) => {
  const describe = (job) => job && `${job.id} ${job.assignmentSeq} ${job.status}`;
  const held = jobs.find((job) => job.assignedDriverId === driver.id && isActive(job.status));
  return describe(selectActiveJob(handset.phone.state())) === describe(held);
};

/**
 * Unsent work may be lost only to Erase, after dispatch has ended its driver's session. The server here never
 * refuses one driver alone, and a session that the app ended by itself excuses nothing.
 */
function* checkErasing({ ledger }) {
  const { signOut, steps, comments, fixes } = ledger;
  if (signOut?.erasedFor === "server_refuses") {
    yield "Work could be erased while it could still be sent";
  }
  if (!signOut?.erasedFor || !signOut.wasSessionEnded) return;
  const since = ledger.allSentAt.get(signOut.driver.id) - STORED_WITHIN_MS;
  for (const entry of [...steps, ...comments, ...fixes.values()]) {
    entry.mayBeLost ||= entry.driver === signOut.driver && (entry.deliveredAt ?? entry.at) >= since;
  }
}

function* checkShifts({ ledger: { signOut }, driver, handset, stage }, shifts) {
  if (stage !== "working") return yield "The next shift never began";
  const current = shifts.get(driver);
  const isTracking = selectIsTracking(handset.phone.state()) && handset.phone.location.isRunning;
  if (!current.onDutySince || !current.truckId || !isTracking) {
    yield signOut ? "A late sign-out changed a newer shift" : "The driver was taken off duty";
  }
  if (!signOut || signOut.driver === driver || signOut.wasSessionEnded) return;
  const left = shifts.get(signOut.driver);
  if (left.onDutySince) yield "A driver who signed out is still on duty";
  // The server keeps the truck with a driver whose accept arrived without their knowing.
  const wasRefused = handset.phone.link.sent(/detach/).some(({ status }) => status === 409);
  if (signOut.detach && left.truckId && !wasRefused) yield "A detach was lost";
}

/** With no call on offer to anyone, none may wait while this driver is free and unasked. */
function* checkQueue({ driver }, jobs) {
  const isOpen = ({ state }) => state === "open";
  const isOwn = ({ driverId }) => driverId === driver.id;
  const isBusyWith = (job) =>
    job.offers.filter(isOwn).some(isOpen) ||
    (isActive(job.status) && job.assignedDriverId === driver.id);
  const isWaiting = ({ autoOffer, status, offers }) =>
    autoOffer && status === "offered" && !offers.some(isOpen) && !offers.some(isOwn);
  if (jobs.some(isWaiting) && !jobs.some(isBusyWith)) yield "A call waits while the driver is free";
}

/** Work may be refused if a restore has lost its turn, or it ends a roadside job that is being towed. */
const isFairRefusal = ({ code, jobId, toStatus, body }, ledger) =>
  ({ stepRefused: [...ledger.steps, ...ledger.recordedSteps], commentRefused: ledger.comments })[
    code
  ]
    ?.filter((it) => it.jobId === jobId && it.toStatus === toStatus && it.body === body)
    .some((it) => it.mayBeLost || it.isForgotten || ledger.wasTowedMeanwhile(it));

function* checkPhone(shift, jobs) {
  const { ledger, handsets, handset, cast } = shift;
  const expected = [...EXPECTED_NOTICES, ...ledger.mayBeTold];
  if (cast === "twoPhones") expected.push("stepTakenElsewhere", "dutyMoved");
  if ([...ledger.fixes.values()].some(({ wasCrowdedOut }) => wasCrowdedOut)) {
    expected.push("pointsDropped");
    if (!ledger.wasTold("pointsDropped")) yield "The driver was not told of dropped points";
  }
  // The first phone's detach may arrive just before the second goes on duty.
  if (cast === "twoPhones" && ledger.signOut?.detach) expected.push("dutyRefused");
  for (const notice of ledger.notices.values()) {
    if (expected.includes(notice.code) || isFairRefusal(notice, ledger)) continue;
    yield `The driver was told: ${notice.code}`;
  }
  if (handsets.some(({ phone }) => unsent(phone).total > 0)) yield "The queue is not empty";
  if (handsets.some(({ phone }) => phone.quota.isSpent())) yield "Android's job quota was spent";
  const isStillTracking = (it) => it !== handset && selectIsTracking(it.phone.state());
  if (handsets.some(isStillTracking)) yield "Two phones take themselves for the truck";
  if (!agreesWithServer(shift, jobs)) yield "The screen disagrees with the server";
  const { ringer, state } = handset.phone;
  const hasOffer = selectOffers(state()).length > 0;
  if (ringer.isRinging !== hasOffer)
    yield hasOffer ? "An offer is silent" : "It rings with no offer";
}

/** Everything that broke the promise in one shift, in words. */
export const checkShift = (shift, { jobs, track, shifts }) => {
  shift.handsets.forEach(noteDoubts);
  return [
    ...new Set([
      ...shift.ledger.wrongs,
      ...checkErasing(shift),
      ...jobs.flatMap((job) => [
        ...checkSteps(job, shift),
        ...checkComments(job, shift),
        ...checkMissedChanges(job, shift),
        ...checkMessages(job, shift),
        ...checkUnread(job, shift),
        ...checkRequests(job, shift),
      ]),
      ...checkPoints(track, shift),
      ...checkQueue(shift, jobs),
      ...checkShifts(shift, shifts),
      ...checkPhone(shift, jobs),
    ]),
  ];
};
