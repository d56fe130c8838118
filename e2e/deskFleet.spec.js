import { clientFor } from "../testing/client.js";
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
    (
      await server.anyone.send(
        "POST",
        "/auth/login",
        { username, password },
        { "towing-app-version": "3.0.0" },
      )
    ).status;
  await desk.open();
  await page.getByRole("link", { name: "Drivers" }).click();

  await desk.button("New driver").click();
  await desk.fill({ Name: "Bo Chen", Username: taken.username, Password: "first password" });
  await desk.button("Add driver").click();
  await expect(desk.dialog.getByRole("alert")).toHaveText("That username is taken");
  await expect(desk.dialog.getByLabel("Username")).toBeFocused();
  for (const [Password, why] of [
    ["a", /at least 8/],
    ["long enough ", /Remove the spaces/],
    ["12345678", /commonest/],
    [username, /cannot be the username/],
  ]) {
    await desk.fill({ Username: username, Password });
    await desk.button("Add driver").click();
    await expect(desk.dialog.getByLabel("Password")).toHaveAccessibleDescription(why);
  }
  await desk.fill({ Password: "first password" });
  await desk.submit("Add driver");
  const row = desk.row("Bo Chen");
  await expect(row).toContainText("Off duty");
  expect(await signIn("first password")).toBe(200);
  await expect(row).toContainText("App 3.0.0");

  await desk.button("Reset password", row).click();
  const generated = await desk.dialog.getByLabel("New password", { exact: true }).inputValue();
  await desk.submit("Reset password");
  expect(await signIn("first password")).toBe(401);

  for (const [verb, status] of Object.entries({ Disable: 403, Enable: 200 })) {
    await desk.button(verb, row).click();
    await desk.submit(verb);
    expect(await signIn(generated)).toBe(status);
  }

  await desk.button("Edit", row).click();
  await desk.fill({ Name: "Bo Cheng", "Phone (optional)": "55 1234 5678" });
  await desk.submit("Save");
  await expect(desk.row("Bo Cheng").getByRole("link")).toHaveAttribute("href", "tel:5512345678");
});

test("a truck is added, edited beside a colleague, withdrawn, and released after its job", async ({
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
  const big = (await dispatch.get("/dispatch/trucks")).find(({ type }) => type === "heavy");
  await dispatch.patch(`/dispatch/trucks/${big.id}`, { unitNumber: "Big 2" });
  await desk.fill({ Plate: "B".repeat(41) });
  await desk.button("Save").click();
  await expect(desk.dialog.getByLabel("Plate")).toHaveAccessibleDescription(
    "Too long. The limit is 40.",
  );
  await desk.fill({ Plate: "BBB-222" });
  await desk.submit("Save");
  await expect(desk.row("Big 2")).toContainText(/BBB-222.*Heavy · Available/);

  for (const [verb, listed] of [
    ["Take out of service", 1],
    ["Put in service", 2],
  ]) {
    await desk.button(verb, desk.row("Big 2")).click();
    await desk.submit(verb);
    expect(await driver.get("/trucks")).toHaveLength(listed);
  }

  await desk.button("Release", desk.row("With Ana López")).click();
  await desk.button("Release", desk.dialog).click();
  await expect(desk.dialog.getByRole("alert")).toContainText("job");
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Not needed" });
  await desk.submit("Release");
  await expect(desk.row(driver.truck.unitNumber)).toContainText("Available");
  expect(await driver.get("/me")).toMatchObject({ truck: null, onDuty: false });
});

test("who is free, and where, follows the drivers live, and a forgotten duty is ended", async ({
  page,
  desk,
  dispatch,
  phone,
}) => {
  await desk.open();
  await expect(desk.region("On duty: 0 free")).toBeVisible();

  const driver = await dispatch.driverOnDuty({}, { unitNumber: "T-9" });
  await expect(desk.region("On duty: 1 free")).toContainText("No position yet");
  await phone.locate(driver, null, 65_000);
  await expect(page.getByLabel("Drivers on duty")).toContainText("T-9");
  await expect(desk.region("On duty: 1 free")).toContainText("Position 1 min ago");

  await page.getByRole("link", { name: "Drivers" }).click();
  await desk.button("End duty").click();
  await desk.submit("End duty");
  await expect(desk.row("Ana López")).toContainText(/Off duty.*T-9/);
  expect(await driver.get("/me")).toMatchObject({ onDuty: false });
});

test("the company's number, country and periods are set beside a colleague's change", async ({
  page,
  desk,
  dispatch,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  await page.getByRole("link", { name: "Company" }).click();
  await desk.button("Edit").click();
  await dispatch.patch("/dispatch/company", { name: "Grúas Norte" });
  await desk.fill({ "Phone (optional)": "55 5000 1000", "Days to keep positions": "90" });
  await page.getByLabel("Country").selectOption("Mexico");
  await desk.button("Save").click();
  expect(await desk.answer("Yes")).toContain("Positions older than 90 days will be deleted");
  await expect(desk.region("Company")).toContainText(
    /Grúas Norte.*55 5000 1000.*Mexico.*90 days.*No limit/,
  );
  await expect(desk.region("Arrival estimates")).toContainText("No finished drives");
  expect((await driver.get("/me")).company).toEqual({
    name: "Grúas Norte",
    phone: "55 5000 1000",
    country: "MX",
  });
});

test("a key is made, offers only what it may do, signs what it does, and is revoked", async ({
  page,
  desk,
  dispatch,
  phone,
  server,
}) => {
  const { driver, job } = await dispatch.driverOnJob({ contactName: "Eva" });
  await phone.say(driver, job, "Client not present");
  const goTo = (name) => page.getByRole("navigation").getByRole("link", { name }).click();
  const buttons = page.getByRole("main").getByRole("button");
  const makeKey = async (Name, access) => {
    await desk.button("New key").click();
    await desk.fill({ Name });
    await page.getByLabel("Access").selectOption(access);
    await desk.submit("Make key");
    return page.getByLabel(`Key for ${Name}`).inputValue();
  };
  await desk.open();
  await goTo("Company");
  const [auditor, marta] = [
    await makeKey("Auditor", "Read only"),
    await makeKey("Marta", "Dispatch"),
  ];

  await desk.open(job, auditor);
  await page.getByRole("log").click();
  await expect(buttons).toHaveText(["Export", "+", "−"]);
  for (const view of ["Drivers", "Trucks", "Company"]) {
    await goTo(view);
    await expect(desk.region(view)).toBeVisible();
    await expect(buttons).toHaveCount(0);
  }

  await desk.open(job, marta);
  await page.getByLabel("Message").fill("Come back");
  await desk.button("Send").click();
  await expect(page.getByRole("log")).toContainText(/Come back\s*Marta,/);
  await desk.button("Erase contact").click();
  await desk.submit("Erase contact");
  await expect(desk.region("Timeline")).toContainText("Contact erased By Marta");
  await expect(desk.job).not.toContainText("Eva");
  await goTo("Company");
  await expect(desk.region("Company")).toBeVisible();
  await expect(buttons).toHaveCount(0);

  await desk.open();
  await goTo("Company");
  await desk.button("Revoke", desk.row("Marta")).click();
  await desk.submit("Revoke");
  await expect(desk.row("Marta")).toBeHidden();
  expect((await clientFor(server.url, marta).send("GET", "/dispatch/jobs")).status).toBe(401);
  await desk.button("Revoke", desk.row("In use on this desk")).click();
  await desk.expectRefusal("Revoke", "last owner's key");
});

test("a long list draws only the rows near the screen, and scrolls to its end", async ({
  page,
  desk,
  dispatch,
}) => {
  for (let unit = 1; unit <= 120; unit++) await dispatch.addTruck({ unitNumber: `T-${unit}` });
  await desk.open();
  await page.getByRole("link", { name: "Trucks" }).click();
  await page.getByRole("listitem").first().hover();
  expect(await page.getByRole("listitem").count()).toBeLessThan(60);
  await page.mouse.wheel(0, 20_000);
  await expect(desk.row("T-120")).toBeInViewport();
});
