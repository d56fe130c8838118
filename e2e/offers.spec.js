import { expect, test } from "./phone.js";
import { YARD } from "./town.js";

test("an offer that another driver takes leaves Home, and answers Job taken, but not over the next", async ({
  phone,
  dispatch,
}) => {
  const [driver, ...rivals] = [
    await phone.startShift(dispatch),
    await dispatch.driverOnDuty(),
    await dispatch.driverOnDuty(),
  ];
  const [first, second] = [
    await dispatch.offer([driver, ...rivals]),
    await dispatch.offer([driver, ...rivals]),
  ];
  await expect(phone.button(`Offer ${first.reference}`)).toBeVisible();
  await rivals[0].post(`/jobs/${first.id}/accept`);
  await expect(phone.button(`Offer ${first.reference}`)).toBeHidden();

  await phone.openOffer(second);
  await rivals[1].post(`/jobs/${second.id}/accept`);
  await expect(phone.text("Job taken")).toBeVisible();
  await phone.tap("Accept");
  await expect(phone.text("No jobs right now")).toBeVisible();
  await expect(phone.page.getByRole("alert").filter({ hasText: "Job taken" })).toContainText(
    second.reference,
  );

  await phone.openOffer(await dispatch.offer(driver));
  await expect(phone.button("Accept")).toBeVisible();
  // Left alone, it would go by itself after 5 seconds.
  await expect(phone.text("Job taken")).toBeHidden({ timeout: 1000 });
});

test("an open offer sounds, says what changed, keeps its bar, and stops when it closes", async ({
  phone,
  dispatch,
  page,
}) => {
  await phone.watchSound();
  const isSounding = () => page.evaluate(() => window.sound?.loop && !window.sound.paused);
  const [driver, rival] = [await phone.startShift(dispatch), await dispatch.driverOnDuty()];
  const job = await dispatch.offer([driver, rival], { offerSeconds: 30 });
  const path = `/dispatch/jobs/${job.id}`;
  await phone.openOffer(job);
  await expect(page.getByRole("timer")).toHaveText(/0:2[0-6]/);
  await rival.post(`/jobs/${job.id}/decline`, {});
  await dispatch.patch(path, { vehicleDesc: "Red van" });
  await expect(phone.text(/changed the vehicle of job .*: Red van$/)).toBeVisible();
  expect(await page.getByRole("progressbar").getAttribute("aria-valuenow")).toMatch(/^[1-8]\d$/);
  expect(await isSounding()).toBe(true);

  await phone.tap("Decline");
  await dispatch.post(`${path}/offer`, { offerTo: [rival.id] });
  await expect(phone.text("Dispatch withdrew this offer")).toBeVisible();
  await expect(phone.dialog).toBeHidden();
  await expect(page.getByRole("timer")).toBeHidden();
  await expect.poll(isSounding).toBe(false);

  const next = await dispatch.offer(driver);
  await expect(phone.text(`New offer ${next.reference}`)).toBeInViewport();
  await phone.tap("Open");
  await expect(page.getByRole("progressbar", { name: next.reference })).toBeVisible();
  await expect(phone.dialog).toBeHidden();
  await phone.tap("Back");
  await expect(phone.duty).toBeVisible();
});

test("a decline that arrives too late says what happened instead", async ({
  phone,
  dispatch,
  page,
}) => {
  const [driver, rival] = [await phone.startShift(dispatch), await dispatch.driverOnDuty()];
  const job = await dispatch.offer([driver, rival]);
  await phone.openOffer(job);
  await page.route("**/decline", async (route) => {
    await rival.post(`/jobs/${job.id}/accept`);
    await route.continue();
  });
  await phone.tap("Decline");
  await phone.choose("Decline");
  await expect(phone.text("No jobs right now")).toBeVisible();
  await expect(phone.text("Job taken")).toBeVisible();
  await expect(phone.text("Offer declined")).toBeHidden();
});

test("the second half of a double tap lands on nothing that the first uncovered", async ({
  phone,
  dispatch,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 520 });
  const job = await dispatch.offer(await phone.startShift(dispatch));
  await phone.openOffer(job);
  const accept = await phone.button("Accept").boundingBox();
  const spot = [accept.x + accept.width / 2, accept.y + 10];
  await phone.tap("Decline");
  const notNow = await phone.button("Not now").boundingBox();
  expect(spot[1]).toBeGreaterThan(notNow.y);
  expect(spot[1]).toBeLessThan(notNow.y + notNow.height);

  const accepts = [];
  page.on("request", (request) => request.url().endsWith("/accept") && accepts.push(request));
  await phone.button("Not now").click({ trial: true });
  await page.mouse.dblclick(...spot, { delay: 40 });
  await expect(phone.dialog).toBeHidden();
  await phone.tap("Back");
  await expect(phone.button(`Offer ${job.reference}`)).toBeVisible();
  expect(accepts).toEqual([]);
});

test("a decline reaches dispatch with its reason, which survives a lost signal", async ({
  phone,
  dispatch,
}) => {
  const job = await dispatch.offer(await phone.startShift(dispatch));
  await phone.openOffer(job);
  await phone.tap("Decline");
  await phone.page.getByRole("radio", { name: "Too far" }).click();
  await phone.loseSignal();
  await phone.choose("Decline");
  await expect(phone.dialog).toContainText("The server did not answer");
  await phone.regainSignal();
  await phone.choose("Decline");
  await expect(phone.text("No jobs right now")).toBeVisible();
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).offers).toMatchObject([
    { state: "declined", reason: "Too far" },
  ]);
});

test("Accept is never queued, and an accept whose answer is lost still opens the job", async ({
  phone,
  dispatch,
  page,
}) => {
  const job = await dispatch.offer(await phone.startShift(dispatch));
  await phone.openOffer(job);
  await phone.loseSignal();
  await phone.tap("Accept");
  await expect(phone.text(/^The server did not answer/)).toBeVisible();
  await phone.regainSignal();
  await expect(phone.text("Offline")).toBeHidden();
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).status).toBe("offered");

  await page.route("**/accept", (route) => route.fetch().then(() => route.abort()));
  await phone.tap("Accept");
  await expect(phone.button("Advance to En route")).toBeVisible();
});

test("offers are hidden during a job, and appear when it ends", async ({ phone, dispatch }) => {
  const { driver, job } = await phone.startJob(dispatch);
  const next = await dispatch.offer(driver);
  await phone.tap("Back");
  await expect(phone.button(new RegExp(job.reference))).toBeVisible();
  await expect(phone.button(`Offer ${next.reference}`)).toBeHidden();
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "The car started" });
  await expect(phone.button(`Offer ${next.reference}`)).toBeVisible();
});

for (const minutes of [10, -10]) {
  test(`with the phone's clock ${minutes} minutes out, times are the server's`, async ({
    phone,
    dispatch,
    page,
  }) => {
    await page.clock.setSystemTime(Date.now() + minutes * 60_000);
    const job = await dispatch.offer(await phone.startShift(dispatch));
    await expect(phone.button(`Offer ${job.reference}`)).toContainText(/1:(30|2\d)/);
    await phone.acceptOffer(job);
    await page.waitForTimeout(3000);
    const tappedAt = Date.now();
    await phone.advance("En route");
    await expect(phone.text("Dispatch has it")).toBeVisible();
    const { events } = await dispatch.get(`/dispatch/jobs/${job.id}`);
    expect(Date.parse(events[1].at)).toBeGreaterThan(tappedAt - 1000);
  });
}

test("an offer is announced in a dialog and on another screen, and off the map is measured in a straight line", async ({
  phone,
  dispatch,
}) => {
  const driver = await phone.startShift(dispatch);
  await phone.tap("Settings");
  await phone.tap("Sign out");
  const job = await dispatch.offer(driver, { pickupLat: YARD.lat + 1, pickupLng: YARD.lng });
  await expect(phone.dialog).toContainText(`New offer ${job.reference}`);
  await phone.choose("Stay signed in");
  await expect(phone.text(`New offer ${job.reference}`)).toBeVisible();
  await phone.tap("Open");
  await expect(phone.button("Accept")).toBeVisible();
  await expect(phone.text("2 h 47 min approx.")).toBeVisible();
  await expect(phone.text("111.2 km")).toBeVisible();
});
