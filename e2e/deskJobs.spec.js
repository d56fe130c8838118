import { readFile } from "node:fs/promises";
import { expect, test } from "./deskFixtures.js";
import { barsPng, textPdf } from "./documents.js";

const NEW_JOB = {
  Reference: "TOW-77",
  "Pickup address": "12 Harbour Street",
  "Pickup coordinates": "19,4326; -99,1332",
  "Drop-off address": "Northgate Garage",
  "Drop-off coordinates": "19.45° N, 99.11° W",
  Vehicle: "Grey Versa",
};

test("a job is created from pasted and picked places, edited and cancelled", async ({
  page,
  desk,
  dispatch,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  await desk.button("New job").click();
  await desk.fill({ ...NEW_JOB, "Drop-off coordinates": "near the garage" });
  await desk.button("Send offer").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("Drop-off coordinates cannot be read");

  const question = page.waitForEvent("dialog").then((asked) => asked.dismiss());
  await page.keyboard.press("Escape");
  await question;
  await page.getByLabel("Pick a stop").click({ position: { x: 60, y: 200 } });
  await desk.submit("Send offer");
  await expect(desk.job).toContainText("Ana López (waiting)");
  const [job] = await driver.get("/jobs");
  expect(job).toMatchObject({ reference: "TOW-77", pickupLat: 19.4326, pickupLng: -99.1332 });
  expect(job.dropLat).toBeCloseTo(19.43, 1);
  expect(job.dropLng).toBeLessThan(job.pickupLng);

  await desk.button("Edit").click();
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { notes: "From a colleague" });
  await desk.fill({ Vehicle: "Red Golf" });
  await desk.submit("Save");
  await expect(desk.region("Trip")).toContainText(/Red Golf.*From a colleague/);

  await desk.button("Cancel job").click();
  await desk.fill({ Reason: "Customer left" });
  await desk.submit("Cancel job");
  await expect(desk.card("Ended", job)).toContainText("Cancelled");
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).cancelReason).toBe("Customer left");
});

test("sending a job again after its answer was lost makes one job", async ({
  page,
  desk,
  dispatch,
}) => {
  await dispatch.driverOnDuty();
  await desk.open();
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route("**/dispatch/jobs", loseAnswer, { times: 1 });
  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.button("Send offer").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("No answer");
  await desk.submit("Send offer");
  expect(await dispatch.get("/dispatch/jobs")).toHaveLength(1);
});

test("a job made through the API opens, and is followed live to its end", async ({
  desk,
  dispatch,
  server,
  phone,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  const job = await dispatch.offer(driver);
  await expect(desk.job).toContainText(job.reference);

  await driver.post(`/jobs/${job.id}/accept`);
  server.travel(41 * 60_000);
  await driver.step(job.id, "en_route", { at: phone.stamp(40 * 60_000) });
  await expect(desk.job.getByRole("row", { name: "En route" })).toContainText("40 min later");
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 720, approximate: true });
  await expect(desk.job).toContainText("12 min approx. to pickup, estimated just now");

  const second = await dispatch.offer(driver);
  await expect(desk.card("Needs attention", second)).toBeVisible();
  for (const status of ["on_scene", "loaded", "in_transit", "delivered", "completed"]) {
    await driver.step(job.id, status);
  }
  await expect(desk.job.getByRole("row", { name: "Completed" })).toBeVisible();

  const third = await dispatch.offer(driver);
  await expect(desk.job).toContainText(third.reference);
});

test("comments go both ways, and a draft survives a look at something else", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const card = desk.card("In progress", job);
  await desk.open();
  await phone.say(driver, job, "Client not present");
  await expect(card).toContainText("New comment");
  await card.click();
  await expect(page.getByRole("log")).toContainText("Client not present");
  await page.getByLabel("Message").click();
  await expect(card).not.toContainText("New comment");

  await page.getByLabel("Message").fill("🚗".repeat(501));
  await expect(page.getByText("1 over the limit")).toBeVisible();
  await page.getByLabel("Message").fill("Wait ten minutes");
  await page.getByRole("link", { name: "Trucks" }).click();
  await page.goBack();
  await desk.button("Send").click();
  await expect(page.getByRole("log")).toContainText("Wait ten minutes");
  await expect(page.getByLabel("Message")).toBeEmpty();
  expect((await driver.get(`/jobs/${job.id}/comments`)).at(-1).body).toBe("Wait ten minutes");
});

test("a job's route is fetched again as its truck moves, and the wheel scrolls past it", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  const tracked = page.waitForResponse(
    async (answer) => answer.url().endsWith("/route") && (await answer.json()).track.length === 1,
  );
  await phone.locate(driver, job);
  await tracked;
  await expect(desk.job).toContainText("Position just now");

  await page.getByLabel("The job's route").hover();
  await page.mouse.wheel(0, 2000);
  await expect(desk.button("Revoke links")).toBeInViewport();
});

test("waybills are uploaded as versions, and a false PDF is refused", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const waybills = desk.region("Waybills");
  const upload = async (mimeType, buffer) => {
    await page.getByLabel("Waybill file").setInputFiles({ name: "waybill", mimeType, buffer });
    await desk.button("Upload").click();
  };
  await desk.open(job);
  await upload("application/pdf", Buffer.from("Not a PDF"));
  await expect(waybills.getByRole("alert")).toBeVisible();

  const pdf = await textPdf();
  await upload("application/pdf", pdf);
  await expect(desk.row("Version 1")).toBeVisible();
  await upload("image/png", barsPng());
  await expect(waybills.getByRole("listitem")).toHaveText([/2 Current/, /1 Replaced/]);
  expect(await driver.get(`/jobs/${job.id}/waybills`)).toHaveLength(2);

  const download = page.waitForEvent("download");
  await desk.button("Download", desk.row("Version 1")).click();
  expect(await readFile(await (await download).path())).toEqual(pdf);
});

test("older jobs come a page at a time, and an old link opens its job", async ({
  desk,
  dispatch,
  server,
}) => {
  const driver = await dispatch.addDriver();
  const jobs = [];
  for (let count = 0; count < 25; count++) {
    const { id } = await dispatch.offer(driver);
    jobs.push(await dispatch.post(`/dispatch/jobs/${id}/cancel`, { reason: "Duplicate" }));
  }
  server.travel(48 * 3_600_000);
  await desk.open(jobs[0]);
  await expect(desk.job).toContainText(jobs[0].reference);

  const cards = desk.region("Ended").getByRole("link");
  await expect(cards).toHaveCount(20);
  await desk.button("Show older").click();
  await expect(cards).toContainText(jobs.map((job) => job.reference).reverse());
  await expect(desk.button("Show older")).toBeHidden();
});
