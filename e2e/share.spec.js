import { expect, expectAccessible, test } from "./deskFixtures.js";

test.use({ viewport: { width: 360, height: 640 } });

const openLink = async (page, dispatch, job) => {
  await page.clock.install();
  await page.goto((await dispatch.post(`/dispatch/jobs/${job.id}/share`)).path);
};

/** Skips the waits between polls until the page says `text`. */
const expectWords = (page, text) =>
  expect(async () => {
    await page.clock.fastForward(5000);
    await expect(page.getByRole("main")).toContainText(text, { timeout: 700 });
  }).toPass({ timeout: 15_000 });

const mapOn = (page) => page.getByLabel("Where the truck is");

test("the customer follows the truck until the job ends", async ({ page, dispatch, phone }) => {
  const driver = await dispatch.driverOnDuty({}, { unitNumber: "<b>7</b>", plate: "<img src=x>" });
  const job = await dispatch.offer(driver);
  await openLink(page, dispatch, job);
  await expectWords(page, "We are finding you a driver");

  await driver.post(`/jobs/${job.id}/accept`);
  await driver.step(job.id, "en_route");
  await phone.locate(driver, job, 65_000);
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 720, approximate: true });
  await expectWords(page, "12 min approx. to reach you");
  await expectWords(page, /Estimate made .*Position updated 1 min ago/s);
  await expect(page.getByText("Truck <b>7</b>, plate <img src=x>")).toBeVisible();
  await expect(mapOn(page)).toBeVisible();
  await expect(page.getByText(driver.displayName)).toHaveCount(0);
  await expectAccessible(page);

  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  await expectWords(page, "This tow was cancelled");
  await expect(mapOn(page)).toBeHidden();
});

test("old news and a lost connection are said plainly", async ({
  page,
  context,
  dispatch,
  server,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await phone.locate(driver, job);
  server.travel(10 * 60_000);
  await openLink(page, dispatch, job);
  await expectWords(page, "may be out of date");
  await expect(mapOn(page)).toBeVisible();

  await context.setOffline(true);
  await expectWords(page, "No connection");
  await expectWords(page, /Position updated 1\d min ago/);
  await phone.locate(driver, job);
  await context.setOffline(false);
  await expectWords(page, "Position updated just now");
  await expect(page.getByRole("status")).toHaveText("");
});

test("a link is copied from the desk, and stops working when revoked", async ({
  page,
  context,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await phone.locate(driver, job);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await desk.open(job);
  await desk.button("Copy link").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const customer = await context.newPage();
  await customer.goto(link);
  await expect(mapOn(customer)).toBeVisible();
  await desk.button("Revoke links").click();
  await expect(customer.getByText("This link no longer works")).toBeVisible();
  await expect(mapOn(customer)).toBeHidden();
  await customer.reload();
  await expect(customer.getByText("This link no longer works")).toBeVisible();
});
