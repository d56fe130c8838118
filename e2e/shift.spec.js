import { expect, test } from "./phone.js";

test("a truck taken meanwhile gets a clear message, turns grey and goes last", async ({
  phone,
  dispatch,
  page,
}) => {
  const { truck, ...rival } = await dispatch.driverOnDuty();
  await rival.post(`/trucks/${truck.id}/detach`);
  const spare = await dispatch.addTruck({ unitNumber: "Z" });
  await phone.signIn(await dispatch.addDriver());
  await page.route("**/attach", async (route) => {
    await rival.post(`/trucks/${truck.id}/attach`);
    await route.continue();
  });
  await phone.tap(new RegExp(truck.unitNumber));
  await expect(phone.text(/^Another driver just took that truck/)).toBeVisible();
  await expect(phone.button(new RegExp(truck.unitNumber))).toBeDisabled();
  await expect(phone.button(/^Unit /).first()).toContainText(`Unit ${spare.unitNumber}`);
});

test("trucks that cannot be loaded say so, and come back by themselves", async ({
  phone,
  dispatch,
  page,
}) => {
  const truck = await dispatch.addTruck();
  await page.route("**/trucks", (route) => route.abort());
  await phone.signIn(await dispatch.addDriver());
  await expect(phone.text("The trucks could not be loaded.")).toBeVisible();
  await phone.tap("Retry");
  await page.unroute("**/trucks");
  await expect(phone.button(new RegExp(truck.unitNumber))).toBeEnabled();
});

test("with location denied the driver can browse, but not go on duty", async ({
  phone,
  dispatch,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(["notifications"]);
  const truck = await dispatch.addTruck();
  await phone.signIn(await dispatch.addDriver());
  await expect(phone.text(/Dispatch can see it/)).toBeVisible();
  await expect(phone.text(/in the background, even when the app is closed/)).toBeVisible();
  await phone.tap("Allow location");
  await expect(phone.text("You cannot go on duty")).toBeVisible();
  await phone.tap(new RegExp(truck.unitNumber));
  await phone.duty.click();
  await expect(phone.text("Allow location to go on duty.")).toBeVisible();
  await expect(phone.duty).not.toBeChecked();
  await phone.tap("Open settings");
  await expect(phone.text(/this site's settings/)).toBeVisible();
});

test("losing location during a job warns for as long as it lasts, and tells dispatch once", async ({
  phone,
  dispatch,
  context,
  page,
}) => {
  const { job } = await phone.startJob(dispatch);
  const fetchComments = () => dispatch.get(`/dispatch/jobs/${job.id}/comments`);
  await context.clearPermissions();
  await expect(phone.text("Not tracking")).toBeVisible();
  await expect.poll(fetchComments).toMatchObject([{ body: expect.stringMatching(/^\[SYSTEM\]/) }]);
  await page.reload();
  await phone.tap("Comments");
  await expect(page.getByRole("note")).toContainText(/^Automatic.*location was turned off/);
  await phone.tap("Back");
  await phone.tap("Back");
  await expect(phone.duty).toContainText("Dispatch cannot see your location");
  await expect(phone.text("Not tracking")).toBeVisible();
  await context.grantPermissions(["geolocation"]);
  await expect(phone.text("Not tracking")).toBeHidden();
  expect(await fetchComments()).toHaveLength(1);
});

test("going off duty during a job asks first, and the cure is one tap", async ({
  phone,
  dispatch,
}) => {
  const { job } = await phone.startJob(dispatch);
  const expectDuty = (onDuty) =>
    expect.poll(() => dispatch.get("/dispatch/drivers")).toMatchObject([{ onDuty }]);
  await phone.tap("Back");
  await phone.duty.click();
  await phone.choose("Stay on duty");
  await expect(phone.duty).toBeChecked();
  await phone.duty.click();
  await phone.choose("Go off duty");
  await expectDuty(false);
  await phone.tap(new RegExp(job.reference));
  await expect(phone.text("Not tracking")).toBeVisible();
  await phone.tap("Go on duty");
  await expectDuty(true);
});

test("detaching, or a release by dispatch, leads back to Truck Select", async ({
  phone,
  dispatch,
}) => {
  const { truck } = await phone.startShift(dispatch);
  await phone.tap("Settings");
  await expect(phone.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await phone.tap("Detach truck");
  await phone.tap(new RegExp(truck.unitNumber));
  await expect(phone.duty).not.toBeChecked();
  await dispatch.post(`/dispatch/trucks/${truck.id}/release`);
  await expect(phone.text("Choose a truck")).toBeVisible();
  await expect(phone.text(/^Dispatch released your truck/)).toBeVisible();
  await phone.tap("History");
  await phone.tap("Back");
  await phone.tap("Settings");
  await expect(phone.button("Sign out")).toBeVisible();
});

test("a truck taken out of service says so, and one whose answer was lost is still taken", async ({
  phone,
  dispatch,
  page,
}) => {
  const [retired, truck] = [await dispatch.addTruck(), await dispatch.addTruck()];
  await phone.signIn(await dispatch.addDriver());
  await page.route(`**/${retired.id}/attach`, async (route) => {
    await dispatch.patch(`/dispatch/trucks/${retired.id}`, { active: false });
    await route.continue();
  });
  await phone.tap(new RegExp(retired.unitNumber));
  await expect(phone.text(/^Dispatch took that truck out of service/)).toBeVisible();

  await page.route("**/attach", (route) => route.abort());
  await phone.tap(new RegExp(truck.unitNumber));
  await expect(phone.text(/^No answer came/)).toBeVisible();
  await page.route("**/attach", (route) => route.fetch().then(() => route.abort()));
  await phone.tap(new RegExp(truck.unitNumber));
  await phone.tap("Settings");
  await expect(phone.text(/^No answer came/)).toBeHidden({ timeout: 1000 });

  await page.route("**/detach", async (route) => {
    await dispatch.post(`/dispatch/trucks/${truck.id}/release`);
    await route.continue();
  });
  await phone.tap("Detach truck");
  await expect(phone.text("Choose a truck")).toBeVisible();
  await expect(phone.text(/^Dispatch released your truck/)).toBeVisible();
});
