import { readFile } from "node:fs/promises";
import ExcelJS from "exceljs";
import { dayOf } from "../desk/days.js";
import { expect, test } from "./deskFixtures.js";
import { barsPng, textPdf } from "./documents.js";

const LOCKED_PDF = new URL("../server/waybills/test/needsPassword.pdf", import.meta.url);

test("a job is followed live to its report, and a colleague's new job moves nothing", async ({
  desk,
  dispatch,
  server,
  phone,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  const job = await dispatch.offer(driver);
  await expect(desk.card("Waiting for a truck", job)).toBeVisible();
  await expect(desk.job).toBeHidden();
  await desk.card("Waiting for a truck", job).click();

  await driver.post(`/jobs/${job.id}/accept`);
  server.travel(41 * 60_000);
  await driver.step(job.id, "en_route", { at: phone.stamp(40 * 60_000) });
  await expect(desk.job.getByRole("row", { name: "En route" })).toContainText("40 min later");
  await driver.post(`/jobs/${job.id}/eta`, { etaSeconds: 720, approximate: true });
  await expect(desk.job).toContainText(/12 min approx\. to pickup, estimated/);
  await driver.post(`/jobs/${job.id}/eta`, {
    etaSeconds: 600,
    lowSeconds: 480,
    highSeconds: 840,
    approximate: false,
  });
  await expect(desk.job).toContainText("10 min (8 min to 14 min) to pickup, estimated just now");

  for (const status of ["on_scene", "loaded", "in_transit", "delivered", "completed"]) {
    await driver.step(job.id, status);
  }
  await expect(desk.job.getByRole("row", { name: "Completed" })).toBeVisible();
  await expect(desk.region("Report")).toContainText(/Time to contact\s*41 min/);

  await expect(desk.card("Waiting for a truck", await dispatch.offer(driver))).toBeVisible();
  await expect(desk.job.getByRole("heading", { level: 2 })).toHaveText(job.reference);
});

test("comments go both ways, and a draft survives a look at something else and a reload", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  await phone.say(driver, job, "Client not present");
  await expect(page.getByRole("log")).toContainText(/Client not present.*Ana López/);

  await page.getByLabel("Message").fill("\u200b ");
  await desk.button("Send").click();
  await expect(page.getByLabel("Message")).toHaveAccessibleDescription("Fill this in.");
  await page.getByLabel("Message").fill("🚗".repeat(501));
  await expect(page.getByText("1 over the limit")).toBeVisible();
  await page.getByLabel("Message").fill("Wait ten minutes");
  await page.getByRole("link", { name: "Trucks" }).click();
  await page.goBack();
  await page.reload();
  await desk.button("Send").click();
  await expect(page.getByRole("log")).toContainText("Wait ten minutes");
  await expect(page.getByLabel("Message")).toBeEmpty();
  expect((await driver.get(`/jobs/${job.id}/comments`)).at(-1).body).toBe("Wait ten minutes");
});

test("a job's line grows as points arrive, even after it ends, and the wheel scrolls past it", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  const expectFetched = (count, agoMs) =>
    Promise.all([
      page.waitForResponse(
        async (answer) =>
          answer.url().includes("/track?") && (await answer.json()).length === count,
      ),
      phone.locate(driver, job, agoMs),
    ]);
  await expectFetched(1, 0);
  await expect(desk.job).toContainText("Position just now");
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  await expectFetched(2, 60_000);

  await page.getByLabel("The job's route").hover();
  await page.mouse.wheel(0, 2000);
  await expect(desk.button("Revoke links")).toBeInViewport();
});

test("waybills are uploaded as versions, whatever their names say, while the job stays live, and a false, cut or locked PDF is refused with the cause", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  const waybills = desk.region("Waybills");
  const upload = async (mimeType, buffer) => {
    await page.getByLabel("Waybill file").setInputFiles({ name: "waybill", mimeType, buffer });
    await desk.button("Upload").click();
  };
  await desk.open(job);
  await upload("application/pdf", Buffer.from("Not a PDF"));
  await expect(waybills.getByRole("alert")).toContainText("cannot be a waybill");

  const pdf = await textPdf();
  await upload("application/pdf", pdf.subarray(0, pdf.length / 2));
  await expect(page.getByLabel("Waybill file")).toHaveAccessibleDescription(/damaged or cut short/);
  await upload("application/pdf", await readFile(LOCKED_PDF));
  await expect(page.getByLabel("Waybill file")).toHaveAccessibleDescription(/needs a password/);
  await upload("application/pdf", pdf);
  await expect(desk.row("Version 1")).toBeVisible();
  const held = [];
  await page.route("**/waybills", (route) => held.push(route), { times: 1 });
  await upload("image/jpeg", barsPng());
  await expect.poll(() => held.length).toBe(1);
  await phone.say(driver, job, "Still no paper");
  await expect(page.getByRole("log")).toContainText("Still no paper");
  await held[0].continue();
  await expect(waybills.getByRole("listitem")).toHaveText([/2 Current/, /1 Replaced/]);
  const types = (await driver.get(`/jobs/${job.id}/waybills`)).map(({ mimeType }) => mimeType);
  expect(types).toEqual(["image/png", "application/pdf"]);

  const download = page.waitForEvent("download");
  await desk.button("Download", desk.row("Version 1")).click();
  expect(await readFile(await (await download).path())).toEqual(pdf);
});

test("a link is copied, and revoking it asks first and shows on every desk", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const { job } = await dispatch.driverOnJob();
  const link = page.getByLabel("Link", { exact: true });
  const copy = async () => {
    await desk.button("Copy link").click();
    const state = `${new URL(await link.inputValue()).pathname}/state`;
    return async () => (await server.anyone.send("GET", state)).status;
  };
  await desk.open(job);
  const statusOfFirst = await copy();
  await desk.button("Revoke links").click();
  await expect(desk.dialog).toContainText("stops working");
  expect(await statusOfFirst()).toBe(200);
  await desk.submit("Revoke links");
  expect(await statusOfFirst()).toBe(404);
  await expect(link).toBeHidden();

  await copy();
  await dispatch.delete(`/dispatch/jobs/${job.id}/share`);
  await expect(desk.region("Customer's link")).toContainText("revoked");
  await expect(link).toBeHidden();
});

test("older jobs come a page at a time, last ended first, and are found and exported", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const driver = await dispatch.addDriver();
  const oldest = await dispatch.offer(driver, { vehicleDesc: "Camión rojo, XYZ-987" });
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

  await dispatch.post(`/dispatch/jobs/${oldest.id}/cancel`, { reason: "Forgotten" });
  await page.reload();
  await expect(cards.first()).toContainText(oldest.reference);

  const found = desk.region("Found");
  await page.getByLabel("Search jobs").fill("xyz 987");
  await expect(found.getByRole("link")).toContainText([oldest.reference]);
  const [then, today] = [oldest.createdAt, server.now()].map(dayOf);
  await page.getByText("By date").click();
  await page.getByLabel("From").fill(today);
  await expect(found).toContainText("No job matches");
  await page.getByLabel("From").fill(then);
  await expect(found.getByRole("link")).toHaveCount(1);

  const exportAs = async (format) => {
    await desk.button("Export").click();
    await desk.fill({ From: then, To: today });
    await page.getByLabel("Format").selectOption(format);
    const download = page.waitForEvent("download");
    await desk.submit("Export");
    return (await download).path();
  };
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(await exportAs("xlsx"));
  expect(workbook.worksheets[0].rowCount).toBe(27);
  const csv = await readFile(await exportAs("csv"), "utf8");
  expect(csv.trim().split("\n")).toHaveLength(27);
  expect(csv).toContain("Camión rojo");
});
