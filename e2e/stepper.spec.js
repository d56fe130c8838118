import { STEPS } from "@tow/rules";
import { signIn } from "../testing/client.js";
import { WHOLE_JOB, expect, expectAtDispatch, renameDropoff, sendWaybill, test } from "./phone.js";
import { DROPOFF, PICKUP, YARD } from "./town.js";

test("a whole job offline, reloaded between steps, arrives in order with its tap times", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job, fetchJob } = await phone.startJob(dispatch);
  await phone.installed();
  await phone.loseSignal();
  const taps = [];
  for (const status of WHOLE_JOB) {
    await page.reload();
    await phone.tap(`Advance to ${status}`);
    await page.waitForTimeout(1000);
    const before = Date.now();
    await phone.tap("Confirm");
    await expect(phone.dialog).toBeHidden();
    taps.push({ before, after: Date.now() });
  }
  await expect(phone.text(`Job ${job.reference} completed`)).toBeVisible();
  await page.reload();
  await expect(phone.text("No jobs right now")).toBeVisible();
  await expect(phone.text(/6 updates waiting/)).toBeVisible();

  const reconnectedAt = Date.now();
  await phone.regainSignal();
  await expectAtDispatch(fetchJob, { status: "completed" });
  const [, ...events] = (await fetchJob()).events;
  expect(events.map((event) => event.toStatus)).toEqual(STEPS.slice(1));
  // The phone knows the server's clock only to within half a round trip.
  const slackMs = 1000;
  events.forEach(({ at, receivedAt }, index) => {
    expect(Date.parse(at)).toBeGreaterThan(taps[index].before - slackMs);
    expect(Date.parse(at)).toBeLessThan(taps[index].after + slackMs);
    expect(Date.parse(receivedAt)).toBeGreaterThanOrEqual(reconnectedAt);
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`a double tap neither confirms nor skips a step, ${viewport.width} wide`, async ({
    phone,
    dispatch,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const { fetchJob } = await phone.startJob(dispatch);
    for (const status of WHOLE_JOB.slice(0, -1)) {
      const advance = await phone.button(`Advance to ${status}`).boundingBox();
      await phone.button(`Advance to ${status}`).dblclick({ delay: 30 });
      const dialogBottom = await phone.button("Not yet").boundingBox();
      expect(dialogBottom.y + dialogBottom.height).toBeLessThan(advance.y);
      await phone.button("Confirm").dblclick({ delay: 30 });
      await expect(phone.dialog).toBeHidden();
    }
    await expect(phone.button("Advance to Completed")).toBeVisible();
    await expectAtDispatch(fetchJob, { status: "delivered" });
  });
}

test("the confirmation closes when a stop changes, or a second phone takes the step", async ({
  phone,
  dispatch,
  server,
}) => {
  const { driver, job } = await phone.startJob(dispatch);
  await phone.tap("Advance to En route");
  await expect(phone.dialog).toBeVisible();
  await renameDropoff(dispatch, job, "The police pound");
  await expect(phone.dialog).toBeHidden();
  await phone.tap("Advance to En route");
  await expect(phone.dialog).toBeVisible();
  await (
    await signIn(server.url, driver)
  ).step(job.id, "en_route", { at: new Date().toISOString(), timeUncertain: true });
  await expect(phone.dialog).toBeHidden();
  await expect(phone.button("Advance to On scene")).toBeVisible();
  await phone.tap("Times of the steps");
  await expect(phone.text("This time may be wrong")).toHaveCount(1);
});

test("a job cancelled while offline is told once, with the reason, through a restart", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job, fetchJob } = await phone.startJob(dispatch);
  await phone.loseSignal();
  await phone.advance("En route", "On scene", "Loaded");
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "The car started" });
  await phone.regainSignal();
  const notice = phone.text(`Dispatch cancelled job ${job.reference}: The car started`);
  await expect(notice).toHaveCount(1);
  await expectAtDispatch(fetchJob, { unanswered: { body: expect.stringContaining("Loaded") } });

  await page.reload();
  await expect(notice).toHaveCount(1);
  await phone.tap("Dismiss");
  await expect(notice).toBeHidden();
  await page.reload();
  await phone.tap("History");
  await expect(notice).toBeHidden();
  await phone.tap(new RegExp(job.reference));
  await expect(phone.text("The car started")).toBeVisible();
});

test("a step that cannot be stored is reported, and is not shown as taken", async ({
  phone,
  dispatch,
  page,
}) => {
  const { fetchJob } = await phone.startJob(dispatch);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeSpace = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await phone.tap("Advance to En route");
  await phone.tap("Confirm");
  await expect(phone.dialog).toContainText("Not saved");
  expect((await fetchJob()).status).toBe("accepted");
  await page.evaluate(() => void window.freeSpace());
  await phone.tap("Confirm");
  await expectAtDispatch(fetchJob, { status: "en_route" });
});

test("a Wi-Fi sign-in page counts as offline, though the radio is on", async ({
  phone,
  dispatch,
  page,
  context,
}) => {
  const { fetchJob } = await phone.startJob(dispatch);
  await phone.installed();
  await context.route("**/*", (route) =>
    route.request().serviceWorker() || !route.request().url().includes("/app/")
      ? route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" })
      : route.continue(),
  );
  await page.reload();
  await phone.advance("En route");
  await expect(phone.text(/1 update waiting/)).toBeVisible();
  await context.unrouteAll();
  await expect.poll(fetchJob, { timeout: 30_000 }).toMatchObject({ status: "en_route" });
});

test("the app comes back by itself after a restart, and gives a restored server its steps again", async ({
  phone,
  dispatch,
  server,
}) => {
  const { job, fetchJob } = await phone.startJob(dispatch);
  const restore = await server.backUp();
  await server.stop();
  await expect(phone.text("Offline")).toBeVisible();
  await phone.advance("En route");
  await server.resume();
  await expect(phone.text("Dispatch has it")).toBeVisible({ timeout: 30_000 });
  const { events } = await fetchJob();

  await restore();
  await renameDropoff(dispatch, job, "The police pound");
  await expect(phone.text(/changed the drop-off of job .*: The police pound$/)).toBeVisible();
  await expect(phone.text("The police pound")).toBeVisible();
  await expectAtDispatch(fetchJob, {
    events: events.map(({ toStatus, at }) => ({ toStatus, at })),
  });
});

test("forgotten steps are asked for one at a time, with no signal, and only a confirmation takes them", async ({
  phone,
  dispatch,
  page,
}) => {
  await page.clock.install();
  await phone.watchSound();
  await phone.startJob(dispatch);
  await phone.installed();
  await phone.loseSignal();
  await phone.parkAt(PICKUP);
  await expect(phone.button("On your way?")).toBeInViewport();
  await expect.poll(() => page.evaluate(() => window.sound.src)).toContain("reminder");
  await phone.tap("On your way?");
  await phone.choose("Confirm");

  await phone.tap("Arrived at the pickup?");
  await expect(phone.dialog).toContainText("On scene?");
  await phone.choose("Not yet");
  await page.reload();
  await expect(phone.button("Arrived at the pickup?")).toBeInViewport();
  await phone.advance("On scene");
  await expect(phone.button(/\?$/)).toBeHidden();

  await phone.tap("Comments");
  await phone.parkAt(DROPOFF);
  await expect(phone.text("Left the pickup?")).toBeInViewport();
  await phone.parkAt(YARD);
  await phone.tap("Open");
  for (const sign of ["Left the pickup", "Left the pickup", "Arrived at the drop-off"]) {
    await phone.tap(`${sign}?`);
    await expect(phone.dialog).not.toContainText("Dispatch will see that");
    await phone.choose("Confirm");
    await expect(phone.dialog).toBeHidden();
  }
  await phone.tap("Left the drop-off?");
  await expect(phone.dialog).toContainText("Completed?");
});

test("a drop-off changed while the driver delivered with no signal is told, and History has theirs", async ({
  phone,
  dispatch,
}) => {
  const { driver, job, fetchJob } = await phone.startJob(dispatch);
  await phone.advance("En route", "On scene", "Loaded", "In transit");
  await expectAtDispatch(fetchJob, { status: "in_transit" });
  await phone.loseSignal();
  await renameDropoff(dispatch, job, "The police pound");
  await phone.tap("Advance to Delivered");
  await phone.field("Received by").fill("Rosa Vidal");
  await phone.choose("Confirm");
  await phone.advance("Completed");
  await phone.tap("History");
  await expect(phone.text(/^Only the jobs saved on this phone/)).toBeVisible();

  await phone.regainSignal();
  await expect(phone.text(/^You missed a change.*drop-off.*: The police pound$/)).toBeVisible();
  await expect(phone.text(/^Only the jobs saved/)).toBeHidden();
  await expectAtDispatch(fetchJob, { status: "completed", receivedBy: "Rosa Vidal" });
  await expect(phone.button(new RegExp(job.reference))).toContainText(job.dropAddress);
  await phone.tap("Back");
  await phone.acceptOffer(await dispatch.offer(driver));
  await expect(phone.text(`You missed a change to job ${job.reference}`)).toBeInViewport();
  await phone.tap("Open");
  await expect(phone.text(/: The police pound$/)).toBeVisible();
  await expect(phone.text(job.dropAddress)).toBeVisible();
  await expect(phone.text("Rosa Vidal")).toBeVisible();
});

test("a job that a restored server has lost stays on the phone to read, until it is removed", async ({
  phone,
  dispatch,
  server,
  page,
}) => {
  const driver = await phone.startShift(dispatch);
  const restore = await server.backUp();
  const job = await dispatch.offer(driver, { contactName: "Rosa", contactPhone: "5555 0142" });
  await phone.acceptOffer(job);
  await sendWaybill(dispatch, job);
  await phone.advance("En route", "On scene", "Loaded");
  await phone.tap("Documents");
  await expect(phone.text("Available offline")).toBeVisible();
  await phone.tap("Back");
  await restore();

  const card = phone.button(new RegExp(`${job.reference}. Dispatch no longer has`));
  await expect(card).toContainText("Call dispatch", { timeout: 30_000 });
  await expect(phone.text("No jobs right now")).toBeHidden();
  await page.reload();
  await card.click();
  for (const kept of [job.pickupAddress, job.dropAddress, "Rosa · 5555 0142", "Loaded"]) {
    await expect(phone.text(kept)).toBeVisible();
  }
  await phone.tap("Documents");
  await phone.tap(/Version 1/);
  await expect(page.getByTitle("Waybill").contentFrame().getByText("Page 1 of 1")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.tap("Remove from this phone");
  await phone.choose("Remove");
  await expect(phone.text("No jobs right now")).toBeVisible();
  await expect(phone.button("Dismiss")).toBeHidden();
});
