import { expect, test } from "./deskFixtures.js";

const ATTENTION = "Needs attention";

test("a declined job needs attention until it is offered again", async ({ desk, dispatch }) => {
  const ana = await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const job = await dispatch.offer(ana);
  await desk.open(job);
  await ana.post(`/jobs/${job.id}/decline`, { reason: "Too heavy" });
  await expect(desk.card(ATTENTION, job)).toContainText("Declined");
  await expect(desk.job).toContainText("Ana López: Too heavy");

  await desk.button("Offer again").click();
  await desk.button("Send offer").click();
  await expect(desk.dialog.getByRole("alert")).toContainText("Choose at least one driver");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.submit("Send offer");
  await expect(desk.card("In progress", job)).toBeVisible();
  expect(await bo.get("/jobs")).toMatchObject([{ id: job.id }]);
});

test("an offer that reaches nobody, or runs out, needs attention", async ({ desk, dispatch }) => {
  const driver = await dispatch.driverOnDuty();
  await driver.put("/me/duty", { onDuty: false });
  await desk.open();
  const job = await dispatch.offer(driver);
  await expect(desk.card(ATTENTION, job)).toContainText("Reached nobody");
  await driver.put("/me/duty", { onDuty: true });
  await expect(desk.card("In progress", job)).toBeVisible();

  const brief = await dispatch.offer(driver, { offerSeconds: 1 });
  await expect(desk.card(ATTENTION, brief)).toContainText("Unanswered");
});

test("a cancel request needs attention until dispatch replies", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open(job);
  await phone.say(driver, job, "[CANCEL REQUEST] Client not present");
  await expect(desk.card(ATTENTION, job)).toContainText("Cancel request");
  await expect(page).toHaveTitle("(1) Dispatch desk");

  await desk.button("Reply").click();
  await page.keyboard.type("They are on their way");
  await desk.button("Send").click();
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
  await expect(desk.card(ATTENTION, job)).toContainText("System comment");
  await expect(page.getByRole("log")).toContainText(/loaded/i);
  await expect(page.getByRole("log").getByText("[SYSTEM]")).toHaveCount(1);
});

test("a truck that goes silent on a job needs attention until it reports", async ({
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

  await phone.locate(driver, job);
  await expect(desk.card("In progress", job)).toBeVisible();
});
