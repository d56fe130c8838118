import { distanceM } from "@tow/rules";
import { textPdf } from "./documents.js";
import { expect, expectAtDispatch, sendWaybill, test } from "./phone.js";
import { PICKUP, YARD } from "./town.js";

const statusesOf = (job) => job.events.map((event) => event.toStatus);

test("1. Sign-in failure", async ({ phone, dispatch }) => {
  await phone.signIn({ ...(await dispatch.addDriver()), password: "not the password" });
  await expect(phone.text("Invalid username or password")).toBeVisible();
  await expect(phone.button("Sign in")).toBeEnabled();
});

test("2. Truck already taken", async ({ phone, dispatch }) => {
  await dispatch.driverOnDuty({}, { unitNumber: "A" });
  await dispatch.addTruck({ unitNumber: "B" });
  await phone.signIn(await dispatch.addDriver());
  await expect(phone.button(/Unit B,/)).toBeEnabled();
  await expect(phone.button(/Unit A,/)).toBeDisabled();
  await expect(phone.button(/Unit A,/)).toHaveCSS("background-color", "rgb(240, 240, 240)");
});

test("3. Live offer", async ({ phone, dispatch }) => {
  const driver = await phone.startShift(dispatch);
  await expect(phone.text("No jobs right now")).toBeVisible();
  const job = await dispatch.offer(driver);
  const card = phone.button(`Offer ${job.reference}`);
  await expect(card).toContainText(/1:(30|2\d)/, { timeout: 3000 });
  await expect(card).not.toContainText(/1:(30|29)/);
  await expect(card).toContainText(/1:[12]\d/);
});

test("4. Expired offer", async ({ phone, dispatch }) => {
  const job = await dispatch.offer(await phone.startShift(dispatch), { offerSeconds: 4 });
  await phone.openOffer(job);
  await expect(phone.text("Offer expired")).toBeVisible();
  await phone.tap("Accept");
  await expect(phone.text("No jobs right now")).toBeVisible();
  await expect(phone.text("Offer expired")).toBeVisible();
  await expect(phone.button(`Offer ${job.reference}`)).toBeHidden();
});

test("5. Status stepper", async ({ phone, dispatch }) => {
  const { fetchJob } = await phone.startJob(dispatch);
  await phone.advance("En route");
  await expect(phone.text("En route")).toBeVisible();
  await expectAtDispatch(fetchJob, { status: "en_route" });
  const [, event] = (await fetchJob()).events;
  expect(event).toMatchObject({ fromStatus: "accepted", toStatus: "en_route" });
  expect(distanceM(event, YARD)).toBeLessThan(1);
});

test("6. Offline status replay", async ({ phone, dispatch }) => {
  const { fetchJob } = await phone.startJob(dispatch);
  await phone.advance("En route", "On scene");
  await expectAtDispatch(fetchJob, { status: "on_scene" });
  await phone.loseSignal();
  await phone.advance("Loaded");
  await expect(phone.text("Waiting to send")).toBeVisible();
  await expect(phone.text(/Last sync \d+:\d\d\s[AP]M · 1 update waiting/)).toBeVisible();
  expect((await fetchJob()).status).toBe("on_scene");

  await phone.regainSignal();
  await expect(phone.text("Dispatch has it")).toBeVisible();
  await expect(phone.text("Offline")).toBeHidden();
  expect(statusesOf(await fetchJob())).toEqual(["accepted", "en_route", "on_scene", "loaded"]);
});

// The socket library closes itself when the browser goes offline, except on localhost.
for (const host of ["127.0.0.1", "localhost"]) {
  test(`7. Comment retry, on ${host}`, async ({ phone, dispatch, server, page }) => {
    await page.goto(`${server.url.replace("127.0.0.1", host)}/app/`);
    const { job } = await phone.startJob(dispatch);
    await phone.tap("Comments");
    await phone.loseSignal();
    await phone.field("Message").fill("Client not present");
    await phone.tap("Send");
    await expect(phone.text("Failed")).toBeVisible();

    await phone.regainSignal();
    await phone.tap("Retry");
    await expect(phone.text("Sent")).toBeVisible();
    await expect(phone.button("Retry")).toBeHidden();
    expect(await dispatch.get(`/dispatch/jobs/${job.id}/comments`)).toMatchObject([
      { body: "Client not present" },
    ]);
  });
}

test("8. Waybill delivery", async ({ phone, dispatch, page }) => {
  const { job } = await phone.startJob(dispatch);
  await phone.tap("Documents");
  await sendWaybill(dispatch, job, textPdf({ pages: 3 }));
  const viewer = page.getByTitle("Waybill").contentFrame();
  await phone.tap(/Version 1/);
  await expect(viewer.getByText("Page 1 of 3")).toBeVisible();

  await phone.installed();
  await phone.loseSignal();
  await page.reload();
  await phone.tap("Documents");
  await expect(phone.text("Available offline")).toBeVisible();
  await phone.tap(/Version 1/);
  await expect(viewer.getByText("Page 1 of 3")).toBeVisible();
  await expect(viewer.locator("canvas").first()).toBeVisible();
});

const BLOCKS = {
  refused: ({ page }) => page.route("**/route/eta", (route) => route.abort("connectionrefused")),
  hanging: ({ page }) => page.route("**/route/eta", () => {}),
  offline: (phone) => phone.loseSignal(),
};

for (const [name, block] of Object.entries(BLOCKS)) {
  test(`9. ETA fallback, with routing ${name}`, async ({ phone, dispatch }) => {
    const { fetchJob } = await phone.startJob(dispatch);
    await phone.advance("En route");
    await expect(phone.text(/^\d+ min$/)).toBeVisible();
    await block(phone);
    // 1,334 m south of the pickup, which takes 120 s at 40 km/h.
    await phone.jumpTo({ lat: PICKUP.lat - 0.012, lng: PICKUP.lng });
    await expect(phone.text("2 min approx.")).toBeVisible();
    if (name === "offline") {
      await phone.regainSignal();
      await expect(phone.text(/^\d+ min$/)).toBeVisible();
    }
    await expectAtDispatch(fetchJob, { etaApproximate: name !== "offline" });
  });
}

test("10. Location queue", async ({ phone, dispatch }) => {
  const driver = await phone.startShift(dispatch);
  await phone.loseSignal();
  const metresPerDegree = distanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
  for (let leg = 1; leg <= 25; leg += 1) {
    await phone.moveTo({ lat: YARD.lat + (leg * 80) / metresPerDegree, lng: YARD.lng });
    await expect
      .poll(
        async () => {
          const banner = await phone.text(/Last sync/).textContent();
          return Number(banner.match(/(\d+) location point/)?.[1] ?? 0);
        },
        { intervals: [20] },
      )
      .toBeGreaterThanOrEqual(leg);
  }

  await phone.regainSignal();
  const fetchTrack = () => dispatch.get(`/dispatch/drivers/${driver.id}/track`);
  await expect.poll(async () => distanceM((await fetchTrack()).at(-1), YARD)).toBeCloseTo(2000, -1);
  const track = await fetchTrack();
  const gaps = track.slice(1).map((point, index) => distanceM(point, track[index]));
  expect(Math.max(...gaps)).toBeLessThan(170);
  expect(gaps.reduce((sum, gap) => sum + gap)).toBeCloseTo(2000, -1);
});

test("11. Detach blocked", async ({ phone, dispatch }) => {
  const { driver } = await phone.startJob(dispatch);
  await phone.tap("Back");
  await phone.tap("Settings");
  await phone.tap("Detach truck");
  await expect(phone.dialog).toContainText("You cannot detach the truck while a job is active");
  await phone.choose("OK");
  expect(await dispatch.get("/dispatch/trucks")).toMatchObject([{ attachedDriverId: driver.id }]);
});
