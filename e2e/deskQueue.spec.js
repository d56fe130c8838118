import { expect, NEW_JOB, test } from "./deskFixtures.js";

const MINUTE_MS = 60_000;

/** Drivers on duty, the first nearest to the pickup. */
const lineUp = async ({ dispatch, phone }, names) => {
  const drivers = [];
  for (const [index, displayName] of names.entries()) {
    drivers.push(await dispatch.driverOnDuty({ displayName }));
    await phone.locate(drivers[index], null, 0, { lat: 19.435 + index / 200, lng: -99.1332 });
  }
  return drivers;
};

test("a call is offered automatically unless told otherwise, and the desk sees who has been asked", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const [ana, bo] = await lineUp({ dispatch, phone }, ["Ana", "Bo"]);
  await desk.open();
  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await expect(page.getByLabel("Automatic")).toBeChecked();
  await desk.submit("Send offer");
  await expect(desk.job).toContainText(/Offered to Ana \(waiting\).*· Automatic offer/);
  const [job] = await ana.get("/jobs");
  await ana.post(`/jobs/${job.id}/decline`, { reason: "Too heavy" });
  await expect(desk.job).toContainText("Bo (waiting), Ana (declined: Too heavy)");
  await bo.post(`/jobs/${job.id}/decline`);
  await expect(desk.card("Needs attention", job)).toContainText("Declined");

  await desk.button("Offer again").click();
  await desk.expectRefusal("Send offer", "Choose at least one driver");
  await desk.dialog.getByRole("checkbox", { name: "Bo" }).check();
  await desk.submit("Send offer");
  await expect(desk.card("Waiting for a truck", job)).toBeVisible();
  await expect(desk.job).not.toContainText("· Automatic offer");
  await bo.post(`/jobs/${job.id}/accept`);
  await expect(desk.region("Timeline")).toContainText(/Ana: Too heavy.*Accepted Bo/);
});

test("a job that was offered automatically is handed over automatically too", async ({
  desk,
  dispatch,
  phone,
}) => {
  const [ana] = await lineUp({ dispatch, phone }, ["Ana", "Bo"]);
  const job = await dispatch.offer([], { autoOffer: true });
  await desk.open(job);
  await expect(desk.job).toContainText("Ana (waiting)");
  await ana.post(`/jobs/${job.id}/accept`);
  await dispatch.offer([]);
  await dispatch.offer([], { holdUntil: phone.stamp(-60 * MINUTE_MS) });
  await desk.button("Reassign").click();
  await expect(desk.dialog).toContainText("These times leave out 1 other waiting call");
  await desk.fill({ Reason: "Clutch" });
  await desk.submit("Reassign");
  await expect(desk.job).toContainText(/Offered to Bo \(waiting\).*· Automatic offer/);
});

test("by hand, only a driver who can take the job is ticked, and one about to finish is ranked", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const names = ["Off", "Deciding", "Declining", "Broken", "Able"];
  const [off, deciding, declining, broken, able] = await lineUp({ dispatch, phone }, names);
  await off.put("/me/duty", { onDuty: false });
  const other = await broken.post(`/jobs/${(await dispatch.offer(broken)).id}/accept`);
  await dispatch.post(`/dispatch/jobs/${other.id}/reassign`, {
    reason: "Clutch",
    offerTo: [deciding.id],
  });
  const job = await dispatch.offer(declining);
  await declining.post(`/jobs/${job.id}/decline`);
  const choices = desk.dialog.getByRole("listitem");
  const ticked = desk.dialog.getByRole("checkbox", { checked: true });
  await desk.open(job);
  await desk.button("Offer again").click();
  await page.getByLabel("By hand").check();
  await expect(choices).toHaveText([
    /Deciding on an offer/,
    /Declined/,
    /Taken off a job/,
    /Able.*min/,
  ]);
  await expect(ticked).toHaveAccessibleName(/Able/);
  await desk.button("Choose all free").click();
  await expect(ticked).toHaveAccessibleName(/Able/);
  await desk.button("Close").click();
  await desk.answer("Yes");

  const last = await able.post(`/jobs/${(await dispatch.offer(able)).id}/accept`);
  for (const step of ["en_route", "on_scene", "loaded", "in_transit"])
    await able.step(last.id, step);
  await desk.button("Offer again").click();
  await page.getByLabel("By hand").check();
  await expect(choices.last()).toContainText(/Able.*\d+ min.*Free in \d+ min/);
  await expect(ticked).toHaveCount(0);
});

test("waiting calls come most urgent first, with their wait and time due, and are on the map", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const ago = (minutes) => phone.stamp(minutes * MINUTE_MS);
  await dispatch.offer([], { reference: "Old", requestedAt: ago(25) });
  await dispatch.offer([], { reference: "Promised", dueAt: ago(-15) });
  await dispatch.offer([], { reference: "Tomorrow", holdUntil: ago(-1440), autoOffer: true });
  await dispatch.offer([], { reference: "Fresh" });
  await desk.open();
  await expect(desk.region("Needs attention").getByRole("link")).toHaveText([
    /Promised.*Due /,
    /Old.*Waiting 25 min/,
    /Fresh/,
  ]);
  await expect(desk.region("Waiting for a truck")).toContainText(/Tomorrow.*Booked.*Held until/);
  const pins = page.getByLabel("Drivers on duty").locator(".street-map-stop");
  await expect(pins).toHaveText(["Promised", "Old", "Fresh"]);
  // They are at one place, where only the most urgent can be named.
  await expect(pins.getByText(/./).filter({ visible: true })).toHaveText(["Promised"]);
});
