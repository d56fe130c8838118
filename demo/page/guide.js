import { isActive, STATUS_NAMES } from "../../rules/index.js";

const duringJob = ({ job, isDriving, screen }) => {
  if (screen.has("Confirm")) return "Tap *Confirm*. The desk follows at once.";
  if (!screen.status) return `Open job *${job.reference}* on the phone to carry on.`;
  return {
    accepted: "Tap *Advance to En route*, then *Confirm*, and the truck sets off.",
    en_route: isDriving
      ? "The truck is driving to the pickup: watch the estimate fall. Then advance to *On scene*."
      : "The truck is at the pickup. Tap *Advance to On scene*.",
    on_scene: "Now try it in a dead zone: switch on *No signal*, then tap *Advance to Loaded*.",
    loaded: "The car is on the truck. Tap *Advance to In transit*.",
    in_transit: isDriving
      ? "The truck is driving to the drop-off. When it gets there, advance to *Delivered*."
      : "The truck is at the drop-off. Tap *Advance to Delivered*.",
    delivered: "One step left: tap *Advance to Completed*.",
  }[job.status];
};

const withNoSignal = ({ job, statusAtDesk }) => {
  if (!isActive(job?.status)) return "The phone has no signal. Switch *No signal* off to carry on.";
  if (job.status === statusAtDesk)
    return "The phone has no signal. Advance the job anyway: nothing is lost.";
  return `The phone has moved on, and the desk still says ${STATUS_NAMES[statusAtDesk]}. Switch *No signal* off to watch it catch up.`;
};

/** What to do next, with the names of controls between asterisks. */
export const nextMove = (scene) => {
  const { setup, screen, hasSignal, driver, job, offer } = scene;
  if (!hasSignal) return withNoSignal(scene);
  if (screen.has("Sign in") || !driver) {
    return `Sign in on the phone as *${setup.usernames[0]}*, with the password *${setup.password}*.`;
  }
  if (screen.has("Allow location")) {
    return "Tap *Allow location*. The position is simulated, and yours is never read.";
  }
  if (isActive(job?.status)) return duringJob(scene);
  if (!driver.truckId) return "Tap a free truck to take it.";
  if (!driver.onDuty) return "Switch *On duty* on, so that dispatch can send you jobs.";
  if (offer) {
    return screen.has("Accept")
      ? "Tap *Accept* before the countdown ends."
      : `Job *${offer.reference}* is on offer. Tap it on the phone.`;
  }
  if (job?.status === "completed") {
    return `Job *${job.reference}* is done, and the desk has its timeline. *Send a sample job* for another.`;
  }
  return "You are on duty. Press *Send a sample job*, or create your own at the desk.";
};
