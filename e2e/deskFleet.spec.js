import { expect, test } from "./deskFixtures.js";

test("a driver is issued, given a new password, disabled and enabled", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const taken = await dispatch.addDriver();
  const username = `${taken.username}.2`;
  const signIn = async (password) =>
    (await server.anyone.send("POST", "/auth/login", { username, password })).status;
  await desk.open();
  await page.getByRole("link", { name: "Drivers" }).click();

  await desk.button("New driver").click();
  await desk.fill({ Name: "Bo Chen", Username: taken.username, Password: "first password" });
  await desk.button("Add driver").click();
  await expect(desk.dialog.getByRole("alert")).toHaveText("That username is taken");
  await desk.fill({ Username: username });
  await desk.submit("Add driver");
  const row = desk.row("Bo Chen");
  await expect(row).toContainText("Off duty");
  expect(await signIn("first password")).toBe(200);

  await desk.button("Reset password", row).click();
  await desk.fill({ "New password": "second password" });
  await desk.submit("Reset password");
  expect(await signIn("first password")).toBe(401);

  for (const [verb, status] of Object.entries({ Disable: 403, Enable: 200 })) {
    await desk.button(verb, row).click();
    await desk.submit(verb);
    expect(await signIn("second password")).toBe(status);
  }
});

test("a truck is added, edited and released, but not during a job", async ({
  page,
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  await desk.open();
  await page.getByRole("link", { name: "Trucks" }).click();

  await desk.button("New truck").click();
  await desk.fill({ "Unit number": "Big 1", Plate: "AAA-111" });
  await desk.dialog.getByLabel("Type").selectOption("Heavy");
  await desk.submit("Add truck");
  await desk.button("Edit", desk.row("Big 1")).click();
  await desk.fill({ Plate: "BBB-222" });
  await desk.submit("Save");
  await expect(desk.row("Big 1")).toContainText(/BBB-222.*Heavy · Available/);

  await desk.button("Release", desk.row("With Ana López")).click();
  await desk.button("Release", desk.dialog).click();
  await expect(desk.dialog.getByRole("alert")).toContainText("job");
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  await desk.submit("Release");
  await expect(desk.row(driver.truck.unitNumber)).toContainText("Available");
  expect(await driver.get("/me")).toMatchObject({ truck: null, onDuty: false });
});

test("who is free, and where, follows the drivers live", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  await desk.open();
  await expect(desk.region("On duty: 0 free")).toBeVisible();
  await expect(desk.region("Arrival estimates")).toContainText("No finished drives");

  const driver = await dispatch.driverOnDuty({}, { unitNumber: "T-9" });
  await expect(desk.region("On duty: 1 free")).toContainText("No position yet");
  await phone.locate(driver, null, 65_000);
  await expect(page.getByLabel("Drivers on duty")).toContainText("T-9, 1 min ago");

  await driver.put("/me/duty", { onDuty: false });
  await expect(desk.region("On duty: 0 free")).toBeVisible();
});
