import { hasReached, pickLanguage } from "@tow/rules";

/** What the app says of itself: `{screen, language, driverId, jobId, status}`, as far as known. */
export const readApp = (frame) => ({
  ...frame.contentDocument?.querySelector("[data-screen]")?.dataset,
});

/**
 * The phone's driver and their latest job, from what the `app` says and what the desk holds. With
 * no signal only the phone knows the status, so the job has the furthest that either side knows.
 */
export const sceneOf = ({ app, drivers, jobs, memory }) => {
  // The app says nothing while it loads, nor of a job that it has completed with no signal.
  if (app.language) memory.change({ language: app.language });
  if (app.jobId) memory.change({ seen: { jobId: app.jobId, status: app.status } });
  const { seen, language = pickLanguage(navigator.languages), hasSignal } = memory.values;

  const driver = drivers.find(({ id }) => id === app.driverId);
  const own = jobs.filter(({ assignedDriverId }) => assignedDriverId === driver?.id);
  const held = own.find(({ id }) => id === driver.activeJobId);
  const isAhead = held && seen?.jobId === held.id && hasReached(seen.status, held.status);
  const isOpenToDriver = ({ driverId, state }) => driverId === driver?.id && state === "open";
  return {
    language,
    hasSignal,
    screen: app.screen,
    driver,
    job: isAhead ? { ...held, status: seen.status } : (held ?? own[0]),
    offer: jobs.find(({ offers }) => offers.some(isOpenToDriver)),
    statusAtDesk: held?.status,
  };
};
