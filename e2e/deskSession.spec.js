import { rotateKey } from "../server/auth/companyKeys.js";
import { expect, expectAccessible, MARKUP, test } from "./deskFixtures.js";
import { loseSignal, regainSignal } from "./signal.js";

test("a wrong key is refused and kept, and the right one signs in until sign-out", async ({
  page,
  desk,
  dispatch,
}) => {
  const key = page.getByLabel("Dispatch key");
  await page.goto("/desk/");
  for (const wrong of ["not-the-key", "clé 🔑"]) {
    await key.fill(wrong);
    await desk.button("Sign in").click();
    await expect(page.getByRole("alert")).toContainText("refused");
    await expect(key).toHaveValue(wrong);
  }
  await expectAccessible(page);

  await key.fill(` ${dispatch.dispatchKey} `);
  await desk.button("Sign in").click();
  await expect(desk.button("New job")).toBeVisible();
  await page.reload();
  await desk.button("Sign out").click();
  await page.reload();
  await expect(key).toBeVisible();
});

test("a key in the address is wiped, and a replaced key ends the session", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  await desk.open();
  expect(page.url()).toBe(`${server.url}/desk/`);

  await rotateKey(server.app.services.db, dispatch.id);
  await expect(page.getByRole("alert")).toContainText("refused");
  await expect(page.getByLabel("Dispatch key")).toBeVisible();
});

test("another company's key leaves nothing of the first on screen", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const { job } = await dispatch.driverOnJob();
  await desk.open(job);
  await expect(desk.job).toContainText(job.reference);

  await page.goto(`/desk/#key=${(await server.newCompany()).dispatchKey}&job=${job.id}`);
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByText(job.reference)).toHaveCount(0);
});

test("the desk says when it is cut off, and catches up on what it missed", async ({
  page,
  context,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  await loseSignal(context);
  await expect(page.getByText("No connection")).toBeVisible();
  await page.getByLabel("Message").fill("Are you there?");
  await desk.button("Send").click();
  await expect(desk.region("Comments").getByRole("alert")).toContainText("No answer");

  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Sorted itself out" });
  const next = await dispatch.offer(driver);
  await regainSignal(context);
  await expect(desk.card("Ended", job)).toContainText("Cancelled");
  await expect(desk.card("Waiting for a truck", next)).toBeVisible();
  await expect(page.getByText("No connection")).toBeHidden();
  await expect(page.getByLabel("Message")).toHaveValue("Are you there?");
});

test("a desk left open through a restore is right with no reload", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const restore = await server.backUp();
  await desk.open(job);
  await driver.step(job.id, "en_route");
  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, { body: "Come back" });
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const [waiting, ended] = [await dispatch.offer(bo), await dispatch.offer(bo)];
  await dispatch.post(`/dispatch/jobs/${ended.id}/cancel`, { reason: "Duplicate" });
  await expect(desk.card("Waiting for a truck", waiting)).toBeVisible();
  await expect(desk.region("Ended").getByRole("link")).toHaveCount(2);

  await restore();
  await expect(page.locator(".job-card")).toHaveText([new RegExp(`${job.reference}Accepted`)]);
  await expect(desk.job).not.toContainText(/Come back|En route|Cancelled/);
  await driver.step(job.id, "en_route");
  await expect(desk.card("In progress", job)).toContainText("En route");
  for (const view of ["Drivers", "Trucks"]) {
    await page.getByRole("link", { name: view }).click();
    await expect(desk.region(view).getByRole("listitem")).toHaveCount(1);
  }
});

test("the desk speaks the browser's language, or the one chosen, refusals included", async ({
  browser,
  server,
  dispatch,
}) => {
  const page = await browser.newPage({ locale: "es-MX", baseURL: server.url });
  const button = (name) => page.getByRole("button", { name, exact: true });
  await page.goto(`/desk/#key=${dispatch.dispatchKey}&view=trucks`);
  await expect(page).toHaveTitle("Mesa de cabina");
  await expect(page.locator("html")).toHaveAttribute("lang", "es-MX");
  await button("Nueva grúa").click();
  await button("Agregar grúa").click();
  await expect(page.getByLabel("Número de unidad")).toHaveAccessibleDescription("Falta este dato.");
  await page.getByLabel("Número de unidad").fill("G-1");
  await page.getByLabel("Placas").fill("P".repeat(41));
  await button("Agregar grúa").click();
  await expect(page.getByLabel("Placas")).toHaveAccessibleDescription(/demasiado largo.*40/);
  await page.getByLabel("Placas").fill("ABC-123");
  await button("Agregar grúa").click();

  await button("English").click();
  await expect(button("New truck")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("listitem")).toContainText("Flatbed · Available");
  await page.close();
});

test("countdowns and ages follow the server's clock, even when it steps back", async ({
  page,
  desk,
  dispatch,
  server,
  phone,
}) => {
  const driver = await dispatch.driverOnDuty();
  await phone.locate(driver, null, 125_000);
  const job = await dispatch.offer(driver);
  await page.clock.setSystemTime(server.now() + 600_000);
  await desk.open();
  await expect(desk.card("Waiting for a truck", job)).toContainText(/1:\d\d left/);
  await expect(desk.region("On duty")).toContainText("Position 2 min ago");

  server.travel(-3_600_000);
  await phone.locate(driver, null, 65_000);
  await expect(desk.region("On duty: 1 free")).toContainText("Position 1 min ago");
  server.travel(3_600_000);
});

for (const width of [360, 800]) {
  test(`at ${width} px, markup shows as text and every view is accessible`, async ({
    page,
    desk,
    dispatch,
    phone,
  }) => {
    const driver = await dispatch.driverOnDuty({ displayName: MARKUP }, { unitNumber: "<b>7</b>" });
    const job = await dispatch.offer(driver, { pickupAddress: MARKUP, notes: "x".repeat(300) });
    await driver.post(`/jobs/${job.id}/accept`);
    await phone.locate(driver, job);
    await phone.say(driver, job, `[CANCEL REQUEST] ${MARKUP}`);
    await page.setViewportSize({ width, height: 650 });
    const check = async (holder, text) => {
      await expect(holder).toContainText(text);
      await expect(page.locator('img[src="x"], b:text-matches("^(bold|7)$")')).toHaveCount(0);
      await expectAccessible(page);
    };

    await desk.open(job);
    await expect(desk.region("Trip")).toContainText(MARKUP);
    await check(page.getByRole("log"), MARKUP);
    await page.getByRole("link", { name: /^Jobs/ }).click();
    await check(page.getByLabel("Drivers on duty"), "<b>7</b>");
    await desk.button("New job").click();
    await check(desk.dialog, MARKUP);
    await desk.submit("Close");
    await desk.card("Needs attention", job).click();
    await desk.button("Reassign").click();
    await check(desk.dialog, MARKUP);
    await desk.submit("Close");
    for (const view of ["Drivers", "Trucks"]) {
      await page.getByRole("link", { name: view }).click();
      await check(desk.region(view), MARKUP);
    }
    await dispatch.addKey(MARKUP);
    await page.getByRole("link", { name: "Company" }).click();
    await check(desk.region("Keys"), MARKUP);
  });
}
