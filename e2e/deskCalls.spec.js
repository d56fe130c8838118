import { rename, rm } from "node:fs/promises";
import { placesFileIn } from "../server/places/placesFile.js";
import { mapFolder } from "../server/streets/mapFolder.js";
import { expect, test, townTest } from "./deskFixtures.js";
import { importTown, PICKUP, YARD } from "./town.js";

const NEW_JOB = {
  Reference: "TOW-77",
  "Pickup address": "12 Harbour Street",
  "Pickup coordinates": "19,4326; -99,1332",
  "Drop-off address": "Northgate Garage",
  "Drop-off coordinates": "19.45° N, 99.11° W",
  Vehicle: "Grey Versa",
};

/** Presses the dialog's button. The server acts on the call to `url`, and its answer is lost. */
const sendAndLoseAnswer = async ({ page, desk }, url, button) => {
  await page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await desk.button(button, desk.dialog).click();
  await expect(desk.dialog.getByRole("alert")).toContainText("No answer");
};

// Version 1.0.0 listed no places when it imported a map.
const importWithoutPlaces = async (dataDir) => {
  await importTown(dataDir);
  await rm(placesFileIn(mapFolder(dataDir)));
};
const oldMapTest = townTest.extend({
  serverOptions: [{ prepare: importWithoutPlaces }, { scope: "worker" }],
});

townTest(
  "a call is taken by address, and the soonest truck is proposed",
  async ({ page, desk, dispatch, phone }) => {
    const far = await dispatch.driverOnDuty({ displayName: "Al Far" }, { unitNumber: "T-1" });
    const near = await dispatch.driverOnDuty({ displayName: "Zoe Near" }, { unitNumber: "T-2" });
    await phone.locate(far, null, 0, YARD);
    await phone.locate(near, null, 65_000, { lat: PICKUP.lat + 0.001, lng: PICKUP.lng });
    await desk.open();
    await desk.button("New job").click();
    await desk.fill({
      Reference: "TOW-1",
      Vehicle: "Grey Versa",
      "Contact phone (optional)": "55 1234 5678",
    });

    await page.getByLabel("Pickup address").pressSequentially("markt hall");
    await expect(page.getByRole("option").first()).toContainText("Market Hall");
    await page.getByRole("option").first().click();
    const choices = desk.dialog.getByRole("group", { name: "Offer to" }).getByRole("listitem");
    await expect(choices).toHaveText([
      /Zoe Near T-2, Flatbed · Position 1 min ago \d+ min/,
      /Al Far/,
    ]);
    await expect(desk.dialog.getByLabel("Zoe Near")).toBeChecked();
    await expect(page.getByLabel("Pick a stop")).toContainText(/T-1.*T-2|T-2.*T-1/s);

    await page.getByLabel("Drop-off address").fill("grand av esquina mill");
    await expect(page.getByRole("option", { selected: true })).toContainText("Crossing");
    await page.keyboard.press("Enter");
    await expect(page.getByLabel("Drop-off address")).toHaveValue(/Grand Avenue & Mill Road/);
    const coordinates = page.getByLabel("Drop-off coordinates");
    const crossing = await coordinates.inputValue();
    await page.getByLabel("Pick a stop").click({ position: { x: 30, y: 190 } });
    await expect(coordinates).not.toHaveValue(crossing);

    await coordinates.fill("48.8566, 2.3522");
    await desk.button("Send offer").click();
    expect(await desk.answer("No")).toMatch(/Drop-off is [\d,.]+ km off the map/);
    await coordinates.fill(crossing);
    await desk.submit("Send offer");
    await expect(desk.job).toContainText("Offered to Zoe Near (waiting)");
    await expect(desk.region("Trip").getByRole("link")).toHaveAttribute("href", "tel:5512345678");
    const [job] = await near.get("/jobs");
    expect(job.pickupLat).toBeCloseTo(PICKUP.lat, 3);
    expect(`${job.dropLat}, ${job.dropLng}`).toBe(crossing);
  },
);

oldMapTest(
  "a map shows without a reload, says if it has no places, and its ranking follows the trucks",
  async ({ page, desk, dispatch, phone, server }) => {
    const restartWith = async (from, to) => {
      await server.stop();
      await rename(from, to);
      await server.resume();
    };
    const folder = mapFolder(server.dataDir);
    await restartWith(folder, `${folder}.aside`);
    const first = await dispatch.driverOnDuty({ displayName: "Al First" });
    await phone.locate(first, null, 0, YARD);
    await desk.open();
    await expect(page.getByText("No map has been imported")).toBeVisible();
    await restartWith(`${folder}.aside`, folder);
    await expect(page.getByText("No map has been imported")).toBeHidden();
    await desk.button("New job").click();
    await expect(desk.dialog).toContainText("the map must be imported again");
    await desk.fill({ "Pickup coordinates": `${PICKUP.lat}, ${PICKUP.lng}` });
    const soonest = page.getByRole("group", { name: "Offer to" }).getByRole("listitem").first();
    await expect(soonest).toContainText(/Al First.*\d+ min/);

    const later = await dispatch.driverOnDuty({ displayName: "Zoe Later" });
    await phone.locate(later, null, 0, PICKUP);
    await expect(soonest).toContainText("Zoe Later", { timeout: 25_000 });
    await expect(soonest.getByRole("checkbox")).toBeChecked();
  },
);

test("with no map, a job is saved from pasted places, offered later and cancelled", async ({
  page,
  desk,
  dispatch,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  await page.getByRole("link", { name: "Trucks" }).click();
  await page.getByRole("link", { name: "Jobs" }).click();
  await desk.button("New job").click();
  await expect(desk.dialog).toContainText("No map has been imported");
  await page.getByLabel("Pick a stop").click({ position: { x: 10, y: 10 } });
  await expect(page.getByLabel("Pickup coordinates")).toBeEmpty();
  await desk.fill({ ...NEW_JOB, "Drop-off coordinates": "near the garage" });
  await desk.button("Save without offer").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("Drop-off coordinates cannot be read");

  await page.keyboard.press("Escape");
  await desk.answer("No");
  await page.goBack();
  await expect(page.getByRole("alertdialog")).toContainText("Discard");
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL(/view=jobs/);
  await desk.fill({ "Drop-off coordinates": NEW_JOB["Drop-off coordinates"] });
  await desk.submit("Save without offer");
  await expect(desk.job).toContainText(/No driver yet.*Not offered/);
  expect(await driver.get("/jobs")).toEqual([]);

  await desk.button("Offer").click();
  await desk.submit("Send offer");
  const [job] = await driver.get("/jobs");
  expect(job).toMatchObject({ reference: "TOW-77", pickupLat: 19.4326, dropLng: -99.11 });

  await desk.button("Cancel job").click();
  await desk.fill({ Reason: "Customer left" });
  await desk.submit("Cancel job");
  await expect(desk.card("Ended", job)).toContainText("Cancelled");
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).cancelReason).toBe("Customer left");
});

test("a job sent again after a lost answer is one job, as the form now has it", async ({
  page,
  desk,
  dispatch,
}) => {
  await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  await desk.open();
  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.dialog.getByLabel("Ana López").check();
  await sendAndLoseAnswer({ page, desk }, "**/dispatch/jobs", "Send offer");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.fill({ Vehicle: "Red Golf" });
  await desk.submit("Send offer");
  expect(await dispatch.get("/dispatch/jobs")).toHaveLength(1);
  expect(await bo.get("/jobs")).toMatchObject([{ vehicleDesc: "Red Golf" }]);

  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.button("Save without offer").click();
  expect(await desk.answer("No")).toContain("has the reference TOW-77");
  await desk.fill({ Reference: "TOW-78" });
  await desk.submit("Save without offer");
  await expect(desk.job).toContainText("TOW-78");
  await desk.button("Edit").click();
  await desk.fill({ Reference: "TOW-77" });
  await desk.button("Save").click();
  await desk.answer("Yes");
  await expect(desk.dialog).toHaveCount(0);
  expect(await dispatch.get("/dispatch/jobs?q=TOW-77")).toHaveLength(2);
});

test("an offer sent again after a lost answer reaches a driver who was ticked in between", async ({
  page,
  desk,
  dispatch,
}) => {
  await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const job = await dispatch.offer([]);
  await desk.open(job);
  await desk.button("Offer").click();
  await desk.dialog.getByLabel("Ana López").check();
  await sendAndLoseAnswer({ page, desk }, "**/offer", "Send offer");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.submit("Send offer");
  expect(await bo.get("/jobs")).toMatchObject([{ id: job.id }]);
});

test("a job that a colleague has just reassigned is not taken from its next driver", async ({
  desk,
  dispatch,
}) => {
  const { job } = await dispatch.driverOnJob();
  const next = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  await desk.open(job);
  await desk.button("Reassign").click();
  await desk.fill({ Reason: "Flat tyre" });
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: "Tyre", offerTo: [next.id] });
  await next.post(`/jobs/${job.id}/accept`);
  await expect(desk.dialog.getByRole("listitem").first()).toContainText("On a job");
  await desk.button("Offer later").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("has just been reassigned");
  expect(await next.get("/jobs")).toMatchObject([{ id: job.id, status: "accepted" }]);
});

test("a hand-over sent again after a lost answer is one, at the pickup that the form now has", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  for (const status of ["en_route", "on_scene", "loaded"]) await driver.step(job.id, status);
  await desk.open(job);
  await desk.button("Reassign").click();
  await desk.fill({ Reason: "Clutch gone" });
  await sendAndLoseAnswer({ page, desk }, "**/reassign", "Offer later");
  await desk.fill({ "Pickup address": "Km 4" });
  await desk.submit("Offer later");
  const reassigned = await dispatch.get(`/dispatch/jobs/${job.id}`);
  expect(reassigned).toMatchObject({ assignmentSeq: 2, pickupAddress: "Km 4" });
});

test("of two desks that edit one job, the second is shown what changed", async ({
  desk,
  dispatch,
}) => {
  const { job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}`;
  await desk.open(job);
  await desk.button("Edit").click();
  const theirStop = { dropAddress: "9 Quay Road", dropLat: 19.5, dropLng: -99.2 };
  await dispatch.patch(path, { ...theirStop, notes: "From a colleague" });
  await desk.fill({ "Drop-off address": "Northgate, side gate", Vehicle: "Red Golf" });
  await desk.button("Save").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("Drop-off: 9 Quay Road (19.5, -99.2)");
  expect(await dispatch.get(path)).toMatchObject({ ...theirStop, vehicleDesc: job.vehicleDesc });

  await desk.submit("Save");
  expect(await dispatch.get(path)).toMatchObject({
    dropAddress: "Northgate, side gate",
    dropLat: job.dropLat,
    dropLng: job.dropLng,
    vehicleDesc: "Red Golf",
    notes: "From a colleague",
  });
  await expect(desk.region("Timeline")).toContainText("Notes: (empty) → From a colleague");
});
