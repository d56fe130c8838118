import { expect, expectAccessible, expectWords, openLink, test } from "./deskFixtures.js";
import { loseSignal, regainSignal } from "./signal.js";

test.use({ viewport: { width: 360, height: 640 } });

const mapOn = (page) => page.getByLabel("Where the truck is");

test("the customer follows the truck until the job ends", async ({ page, dispatch, phone }) => {
  const driver = await dispatch.driverOnDuty({}, { unitNumber: "<b>7</b>", plate: "<img src=x>" });
  const job = await dispatch.offer([], { holdUntil: phone.stamp(-3_600_000) });
  await dispatch.patch("/dispatch/company", {
    name: "Grúas <i>Sol</i>",
    phone: "044 33 1234 5678 / 33 8765 4321 (24 hrs)",
    country: "MX",
  });
  await openLink(page, dispatch, job, "/");
  await expectWords(page, "Your service is booked");
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { holdUntil: null });
  await dispatch.post(`/dispatch/jobs/${job.id}/offer`, { offerTo: [driver.id] });
  await expectWords(page, "We are finding you a driver");
  const call = page.getByRole("link", { name: "Call Grúas <i>Sol</i>" });
  await expect(call).toHaveAttribute("href", "tel:+523312345678");
  await expect(page.getByText("Or call 33 8765 4321")).toHaveAttribute("href", "tel:+523387654321");
  await expect(mapOn(page).getByText("Pickup")).toBeInViewport();

  await driver.post(`/jobs/${job.id}/accept`);
  await driver.step(job.id, "en_route");
  await phone.locate(driver, job, 65_000);
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 720, approximate: true });
  await expectWords(page, /Expected to reach you\s+In 1[12] min approx\./);
  await expectWords(page, /Estimate made .*Position updated [12] min ago/s);
  await expect(page.getByText("Truck <b>7</b>, plate <img src=x>")).toBeVisible();
  await expect(mapOn(page)).toBeVisible();
  await expect(page.getByText(driver.displayName)).toHaveCount(0);
  await expect(call).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 720, lowSeconds: 600, highSeconds: 900 });
  await expectWords(page, /\d:\d\d\s[AP]M – .*\d:\d\d\s[AP]M/);
  await driver.step(job.id, "on_scene");
  await expectWords(page, "Your tow truck has arrived");
  await expect(page.getByText("Pickup")).toHaveCount(0);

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

  await loseSignal(context);
  await expectWords(page, "No connection");
  await expectWords(page, /Position updated 1\d min ago/);
  await phone.locate(driver, job);
  await regainSignal(context);
  await expectWords(page, "Position updated just now");
  await expect(page.getByRole("status")).toHaveText("");
});

test.describe("on a phone set to Spanish", () => {
  test.use({ locale: "es-MX", viewport: { width: 320, height: 568 } });

  test("a link tells of a hand-over, and says so when it is revoked", async ({
    page,
    dispatch,
  }) => {
    const { job } = await dispatch.driverOnJob();
    await openLink(page, dispatch, job);
    await expectWords(page, "Un operador tomó tu servicio");
    await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: "Flat tyre" });
    await expectWords(page, "Estamos buscando otro operador");
    await expect(page.getByRole("button", { name: "Acercar" })).toBeVisible();
    await expectAccessible(page);

    await dispatch.delete(`/dispatch/jobs/${job.id}/share`);
    await expectWords(page, "Este enlace ya no funciona");
    await expect(page.getByText("Origen")).toBeHidden();
    await page.reload();
    await expect(page.getByText("Este enlace ya no funciona")).toBeVisible();
  });
});
