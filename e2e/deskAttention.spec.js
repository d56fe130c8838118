import { expect, test } from "./deskFixtures.js";
import { barsPng } from "./documents.js";

const ATTENTION = "Needs attention";
const WAITING = "Waiting for a truck";

test("an offer that reaches nobody, or runs out, needs attention", async ({ desk, dispatch }) => {
  const driver = await dispatch.driverOnDuty();
  await driver.put("/me/duty", { onDuty: false });
  await desk.open();
  const job = await dispatch.offer(driver);
  await expect(desk.card(ATTENTION, job)).toContainText("Reached nobody");
  await driver.put("/me/duty", { onDuty: true });
  await expect(desk.card(WAITING, job)).toBeVisible();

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
  const newer = await dispatch.driverOnJob();
  await phone.say(newer.driver, newer.job, "Heavy rain");
  await expect(desk.region(ATTENTION).getByRole("link")).toHaveText([
    /Cancel request/,
    /New comment/,
  ]);

  await page.getByLabel("Message").click();
  await send("Mind the low bridge");
  await page.reload();
  await expect(card).toContainText(/Cancel request.*Tracking lost/);

  await desk.button("Reply").first().click();
  await send("They are on their way");
  await expect(card).not.toContainText("Cancel request");
  await desk.button("Mark as handled").click();
  await expect(desk.card("In progress", job)).toBeVisible();

  await driver.put("/me/duty", { onDuty: false });
  await expect(desk.job).toContainText(/Tracking lost\. .*off duty/);
  await driver.put("/me/duty", { onDuty: true });
  await phone.locate(driver, job);
  await expect(desk.card("In progress", job)).toBeVisible();
  await expect(page.getByRole("log")).toContainText("tracked again");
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
  await dispatch.patch(path, { truckType: "heavy" });
  await expect(desk.region("Timeline")).toContainText("Truck type: (empty) → Heavy");
  await expect(desk.job).not.toContainText("the edit");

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
  await expect(thread).toContainText("Stored on the phone");
  await expect(waybills).toContainText("Stored on the phone");
  await expect(desk.job).toContainText("Ana López's phone has stored the edit");
  await confirm({ readCommentIds: [comment.id] });
  await expect(thread).toContainText("Read");

  const cancelled = await dispatch.post(`${path}/cancel`, { reason: "Not needed" });
  await expect(desk.card("Ended", job)).toContainText("Not confirmed by the phone");
  await confirm({ revision: cancelled.revision });
  await expect(desk.job).toContainText("Ana López's phone has stored the cancellation");
});

test("a step in the wrong place or on old details is flagged, and an uncertain time says so", async ({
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

  const elsewhere = { dropAddress: "9 Quay Road", dropLat: 19.5, dropLng: -99.2 };
  await dispatch.patch(`/dispatch/jobs/${job.id}`, elsewhere);
  for (const step of ["loaded", "in_transit", "delivered", "completed"])
    await driver.step(job.id, step);
  await expect(desk.job).toContainText(
    /Missed change\. .* before the driver saw the change to: Drop-off\./,
  );
  await expect(desk.region("Trip")).toContainText(
    `The driver worked toDrop-off: ${job.dropAddress}`,
  );
  await desk.button("Job sheet").click();
  await expect(desk.job).toContainText(`Drop-off${job.dropAddress}`);
  await expect(desk.region("Trucks and drivers").locator("tbody td").nth(1)).toContainText(
    /Time uncertain/,
  );
  await expect(desk.region("Report")).toContainText("so its times may be");
});

test("after a hand-over, a reply goes to the driver who raised the flag, once", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver: ana, job } = await dispatch.driverOnJob();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: "Silent", offerTo: [bo.id] });
  await bo.post(`/jobs/${job.id}/accept`);
  await expect(ana.step(job.id, "en_route", { assignmentSeq: 1 })).rejects.toThrow("job_cancelled");
  const saidTo = async (driver) =>
    (await driver.get(`/jobs/${job.id}/comments`))
      .filter(({ authorType }) => authorType === "dispatch")
      .map(({ body }) => body);
  const comments = desk.region("Comments");
  const addressee = comments.getByRole("combobox", { name: "To" });
  await desk.open(job);
  await expect(addressee.getByRole("option", { selected: true })).toHaveText("Bo Chen");

  await desk.button("Reply").click();
  await page.keyboard.type("Go back to the yard");
  await page.reload();
  await expect(addressee.getByRole("option", { selected: true })).toContainText("Ana López");
  await desk.loseAnswer("Send", "**/comments", comments);
  await expect(desk.card("In progress", job)).toBeVisible();
  await expect(page.getByRole("log")).toContainText("Harbour Towing to Ana López");
  await desk.button("Send").click();
  await expect(page.getByLabel("Message")).toBeEmpty();

  await addressee.selectOption("Bo Chen");
  await page.getByLabel("Message").fill("Gate 2");
  await desk.loseAnswer("Send", "**/comments", comments);
  await page.getByLabel("Message").fill("No, gate 3");
  await desk.expectRefusal("Send", "Your earlier try did arrive", comments);
  expect(await saidTo(bo)).toEqual(["Gate 2"]);
  await desk.button("Send").click();
  await expect.poll(() => saidTo(bo)).toEqual(["Gate 2", "No, gate 3"]);
  expect(await saidTo(ana)).toEqual(["Go back to the yard"]);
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

test("a truck that goes silent needs attention until it reports, and so does one that stands or is late", async ({
  page,
  desk,
  dispatch,
  server,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await phone.locate(driver, job);
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 1800, approximate: false });
  server.travel(5 * 60_000);
  await desk.open(job);
  await expect(desk.job).toContainText("No recent estimate");
  await expect(desk.card(ATTENTION, job)).not.toContainText(" min");
  await expect(desk.card(ATTENTION, job)).toContainText("Truck silent");
  await expect(desk.job).toContainText("No position for 5 min");
  await page.getByRole("link", { name: /^Jobs/ }).click();
  await expect(desk.region("On duty: 0 free")).toContainText("No signal");

  await phone.locate(driver, job);
  await desk.card("In progress", job).click();

  await dispatch.patch(`/dispatch/jobs/${job.id}`, { dueAt: phone.stamp(-5 * 60_000) });
  await expect(desk.job).toContainText("Running late. The truck is not expected in time");
  for (const minutes of [3, 3]) {
    server.travel(minutes * 60_000);
    await phone.locate(driver, job);
  }
  await expect(desk.job).toContainText(/Not moving\. .* not been seen to move for 1\d min/);
  await expect(desk.job).toContainText("Running late. No truck is at the pickup yet");
});
