import { expect, test } from "./deskFixtures.js";
import { barsPng } from "./documents.js";

const ATTENTION = "Needs attention";

test("a declined job needs attention until it is offered again", async ({ desk, dispatch }) => {
  const ana = await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const job = await dispatch.offer(ana);
  await desk.open(job);
  await ana.post(`/jobs/${job.id}/decline`, { reason: "Too heavy" });
  await expect(desk.card(ATTENTION, job)).toContainText("Declined");
  await expect(desk.job).toContainText("Ana López (declined: Too heavy)");

  await desk.button("Offer again").click();
  await desk.button("Send offer").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("Choose at least one driver");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.submit("Send offer");
  await expect(desk.card("In progress", job)).toBeVisible();
  expect(await bo.get("/jobs")).toMatchObject([{ id: job.id }]);
  await bo.post(`/jobs/${job.id}/accept`);
  await expect(desk.region("Timeline")).toContainText(/Ana López: Too heavy.*Accepted Bo Chen/);
});

test("an offer that reaches nobody, or runs out, needs attention", async ({ desk, dispatch }) => {
  const driver = await dispatch.driverOnDuty();
  await driver.put("/me/duty", { onDuty: false });
  await desk.open();
  const job = await dispatch.offer(driver);
  await expect(desk.card(ATTENTION, job)).toContainText("Reached nobody");
  await driver.put("/me/duty", { onDuty: true });
  await expect(desk.card("In progress", job)).toBeVisible();

  const brief = await dispatch.offer(driver);
  await driver.post(`/jobs/${brief.id}/decline`);
  await expect(desk.card(ATTENTION, brief)).toContainText("Declined");
  const offerTo = [(await dispatch.driverOnDuty()).id];
  await dispatch.post(`/dispatch/jobs/${brief.id}/offer`, { offerTo, offerSeconds: 1 });
  await expect(desk.card(ATTENTION, brief)).toContainText("Unanswered");
});

test("each flag stands until it is settled, whatever else is written", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const card = desk.card(ATTENTION, job);
  const send = async (text) => {
    await page.keyboard.type(text);
    await desk.button("Send").click();
    await expect(page.getByRole("log")).toContainText(text);
  };
  await desk.open(job);
  await phone.say(driver, job, "[CANCEL REQUEST] Client not present");
  const system = { code: "tracking_lost", cause: "servicesOff" };
  await phone.say(driver, job, "[SYSTEM] For other programs", { system });
  await expect(card).toContainText(/Cancel request.*Tracking lost/);
  await expect(page.getByRole("log")).toContainText(/Location was switched off.*System,/);
  await expect(page).toHaveTitle("(1) Dispatch desk");

  await page.getByLabel("Message").click();
  await send("Mind the low bridge");
  await page.reload();
  await expect(card).toContainText(/Cancel request.*Tracking lost/);

  await desk.button("Reply").first().click();
  await send("They are on their way");
  await expect(card).not.toContainText("Cancel request");
  await desk.button("Mark as handled").click();
  await expect(desk.card("In progress", job)).toBeVisible();
});

test("a comment needs attention until someone opens it, and chimes unless switched off", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  await page.addInitScript(() => {
    const { start } = OscillatorNode.prototype;
    window.notes = 0;
    OscillatorNode.prototype.start = function counted(...when) {
      window.notes += 1;
      return start.apply(this, when);
    };
  });
  const notes = () => page.evaluate(() => window.notes);
  const { driver, job } = await dispatch.driverOnJob();
  const card = desk.card(ATTENTION, job);
  await phone.say(driver, job, "Client not present");
  await desk.open();
  await expect(card).toContainText("New comment");
  await card.click();
  await page.getByRole("log").scrollIntoViewIfNeeded();
  await expect(card).toBeHidden();
  expect(await notes()).toBe(0);

  await phone.say(driver, job, "Here they come");
  await expect(page.getByRole("log")).toContainText("Here they come");
  await expect(card).toContainText("New comment");
  expect(await notes()).toBe(2);
  await page.getByRole("log").click();
  await expect(card).toBeHidden();

  await page.getByRole("switch", { name: "Chime" }).uncheck();
  await phone.say(driver, job, "Hooking up");
  await expect(card).toBeVisible();
  expect(await notes()).toBe(2);
});

test("the desk shows what has reached the phone, and what was read", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}`;
  const confirm = (receipt) => driver.post(`/jobs/${job.id}/receipts`, receipt);
  await desk.open(job);

  const comment = await dispatch.post(`${path}/comments`, { body: "Take it back" });
  const waybill = await dispatch.post(`${path}/waybills`, barsPng(), {
    "content-type": "image/png",
  });
  const edited = await dispatch.patch(path, { notes: "Side gate" });
  const [thread, waybills] = [page.getByRole("log"), desk.region("Waybills")];
  for (const holder of [thread, waybills, desk.card("In progress", job)]) {
    await expect(holder).toContainText("Not confirmed by the phone");
  }
  await expect(desk.job).toContainText("Ana López's phone has not confirmed the edit");

  await confirm({
    revision: edited.revision,
    storedCommentIds: [comment.id],
    savedWaybillIds: [waybill.id],
  });
  await expect(thread).toContainText("On the phone");
  await expect(waybills).toContainText("On the phone");
  await expect(desk.job).toContainText("Ana López's phone has the edit");
  await confirm({ readCommentIds: [comment.id] });
  await expect(thread).toContainText("Read");

  const cancelled = await dispatch.post(`${path}/cancel`, { reason: "Not needed" });
  await expect(desk.card("Ended", job)).toContainText("Not confirmed by the phone");
  await confirm({ revision: cancelled.revision });
  await expect(desk.job).toContainText("Ana López's phone has the cancellation");
});

test("a step in the wrong place is flagged, and an uncertain time says so", async ({
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  await driver.step(job.id, "en_route", { timeUncertain: true });
  await driver.step(job.id, "on_scene", { lat: job.pickupLat + 0.018, lng: job.pickupLng });
  const row = (name) => desk.job.getByRole("row", { name });
  await expect(row("En route")).toContainText("Time uncertain");
  await expect(row("On scene")).toContainText("2 km from the stop");
  await expect(desk.job).toContainText("Wrong place. On scene was confirmed 2 km from the stop.");
  await desk.button("Mark as handled").click();
  await expect(desk.card("In progress", job)).toBeVisible();
});

test("steps reported after a cancellation show as one comment that grows", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  await desk.open(job);
  for (const status of ["en_route", "on_scene", "loaded"]) {
    await expect(driver.step(job.id, status)).rejects.toThrow("job_cancelled");
  }
  await expect(desk.card(ATTENTION, job)).toContainText("Late steps");
  await expect(desk.region("Ended")).toContainText("No other jobs");
  await expect(page.getByRole("log")).toContainText(/loaded/i);
  await expect(page.getByRole("log").getByText("the driver reported")).toHaveCount(1);
});

test("a truck that goes silent on a job needs attention until it reports", async ({
  page,
  desk,
  dispatch,
  server,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await phone.locate(driver, job);
  server.travel(5 * 60_000);
  await desk.open(job);
  await expect(desk.card(ATTENTION, job)).toContainText("Truck silent");
  await expect(desk.job).toContainText("No position for 5 min");
  await page.getByRole("link", { name: /^Jobs/ }).click();
  await expect(desk.region("On duty: 0 free")).toContainText("No signal");

  await phone.locate(driver, job);
  await expect(desk.card("In progress", job)).toBeVisible();
});
