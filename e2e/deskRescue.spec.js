import { STEPS } from "@tow/rules";
import { expect, expectWords, openLink, townTest } from "./deskFixtures.js";
import { PHONE, phoneOn } from "./phone.js";
import { PICKUP } from "./town.js";

/** `app` is the driver's real app, at the pickup, and `customerOn(job)` opens the customer's page. */
const test = townTest.extend({
  openPage: async ({ browser, server }, provide) => {
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage({ ...PHONE, baseURL: server.url }));
      return pages.at(-1);
    });
    for (const page of pages) await page.close();
  },
  app: async ({ openPage }, provide) => {
    const app = phoneOn(await openPage());
    await app.moveTo(PICKUP);
    await provide(app);
  },
  customerOn: ({ openPage, dispatch }, provide) =>
    provide(async (job) => {
      const page = await openPage();
      await openLink(page, dispatch, job);
      return (text) => expectWords(page, text);
    }),
});

test("a tow whose phone dies is finished from the desk, and the phone's return doubles nothing", async ({
  desk,
  dispatch,
  app,
  customerOn,
}) => {
  const { job, fetchJob } = await app.startJob(dispatch);
  await app.advance("En route");
  await desk.open(job);
  const expectCustomer = await customerOn(job);
  await expectCustomer("Your tow truck is on its way");

  await app.loseSignal();
  await app.advance("On scene", "Loaded");
  await expect(app.text(/2 updates waiting/)).toBeVisible();
  const record = async (step) => {
    await desk.button("Record step").click();
    await expect(desk.dialog.getByRole("heading")).toHaveText(`Record step: ${step}`);
    await desk.fill({ Reason: "Phoned in" });
    if (step === "Delivered") await desk.fill({ "Received by (optional)": "R. Ortega" });
    await desk.submit("Record step");
  };
  for (const step of ["On scene", "Loaded", "In transit"]) await record(step);
  await expectCustomer("Your vehicle is on its way");
  for (const step of ["Delivered", "Completed"]) await record(step);
  await expectCustomer("This tow is complete");

  await app.regainSignal();
  await expect(desk.job.getByRole("row", { name: "Loaded" })).toContainText(
    /Recorded by dispatch: Phoned in The driver confirmed it at/,
  );
  await expect(app.text("No jobs right now")).toBeVisible();
  await expect(app.text(/updates? waiting|refused|could not/i)).toHaveCount(0);
  const { events, attention, receivedBy } = await fetchJob();
  expect(events.map(({ toStatus }) => toStatus)).toEqual(STEPS);
  expect(attention).toEqual([]);
  expect(receivedBy).toBe("R. Ortega");
});

test("a loaded car whose truck breaks down goes on with the nearest truck", async ({
  desk,
  dispatch,
  phone,
  app,
  customerOn,
}) => {
  const { driver, job, fetchJob } = await app.startJob(dispatch);
  await app.advance("En route", "On scene", "Loaded", "In transit");
  const roadside = {
    lat: Number((PICKUP.lat - 0.001).toFixed(5)),
    lng: Number(PICKUP.lng.toFixed(5)),
  };
  await app.moveTo(roadside);
  const positionOf = async () =>
    (await dispatch.get("/dispatch/drivers")).find(({ id }) => id === driver.id).position;
  await expect.poll(positionOf, { timeout: 30_000 }).toMatchObject(roadside);
  const relief = await dispatch.driverOnDuty({ displayName: "Bo Chen" }, { unitNumber: "T-22" });
  await phone.locate(relief, null, 0, PICKUP);
  await desk.open(job);
  const expectCustomer = await customerOn(job);
  await expectCustomer("Your vehicle is on its way");

  await desk.button("Reassign").click();
  await expect(desk.dialog.getByLabel("Pickup coordinates")).toHaveValue(
    `${roadside.lat}, ${roadside.lng}`,
  );
  await expect(desk.dialog).toContainText(
    `A waybill names the old truck (${driver.truck.unitNumber}`,
  );
  await expect(desk.dialog.getByRole("listitem").first()).toContainText(/Bo Chen T-22.*\d+ min/);
  await desk.fill({ Reason: "Clutch gone" });
  await desk.submit("Reassign");
  await expectCustomer("We are finding you another driver");
  await expect(app.text(/took you off job .*: Clutch gone/).first()).toBeVisible();
  await expect(desk.job).toContainText("Offered to Bo Chen (waiting)");

  await relief.post(`/jobs/${job.id}/accept`);
  await expectCustomer("Truck T-22");
  for (const status of STEPS.slice(1)) await relief.step(job.id, status);
  await expectCustomer("This tow is complete");
  await expect(desk.region("Timeline")).toContainText(
    /Accepted Ana López.*Reassigned From Ana López.*Clutch gone.*Accepted Bo Chen.*Completed/,
  );
  await expect(desk.job.getByRole("row", { name: "Edited" })).toContainText(/→ [^(]+\([^(]+$/);
  expect(await fetchJob()).toMatchObject({ pickupLat: roadside.lat, assignedDriverId: relief.id });
});
