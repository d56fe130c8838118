import { isActive, isUnderWay, nextStep, SHARED_WORDS } from "@tow/rules";
import { DEMO_WORDS } from "./words/index.js";

const duringJob = ({ job, isDriving, screen }, guide, statusNames) => {
  if (screen !== "ActiveJob") return guide.openJob(job.reference);
  const line = isDriving && isUnderWay(job.status) ? guide.driving : guide.steps[job.status];
  return line(statusNames[nextStep(job)]);
};

const withNoSignal = ({ job, statusAtDesk }, guide, statusNames) => {
  if (!isActive(statusAtDesk)) return guide.offlineIdle;
  if (job.status === statusAtDesk) return guide.offlineOnJob;
  return guide.offlineAhead(statusNames[statusAtDesk]);
};

/** What to do next, with the names of controls between asterisks. */
export const nextMove = (scene) => {
  const { setup, language, screen, hasSignal, driver, job, offer } = scene;
  const [{ guide }, { status }] = [DEMO_WORDS[language], SHARED_WORDS[language]];
  if (!hasSignal) return withNoSignal(scene, guide, status);
  if (screen === "SignIn") return guide.signIn(setup.usernames[0], setup.password);
  if (!driver) return guide.starting;
  if (screen === "LocationPermission") return guide.allowLocation;
  if (isActive(job?.status)) return duringJob(scene, guide, status);
  if (!driver.truckId) return guide.takeTruck;
  if (!driver.onDuty) return guide.goOnDuty;
  if (offer) return screen === "JobOffer" ? guide.accept : guide.openOffer(offer.reference);
  if (job?.status === "completed") return guide.done(job.reference);
  return guide.sendJob(setup.places.breakdowns[0].name);
};
