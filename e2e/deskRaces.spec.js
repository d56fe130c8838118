// Forms whose answer is lost, and forms that a colleague overtakes.
import { expect, NEW_JOB, test } from "./deskFixtures.js";

test("a job sent again after a lost answer is one job, as the form now has it", async ({
  desk,
  dispatch,
}) => {
  await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  await desk.open();
  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.dialog.getByLabel("Ana López").check();
  await desk.loseAnswer("Send offer", "**/dispatch/jobs");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.fill({ Vehicle: "Red Golf" });
  await desk.submit("Send offer");
  expect(await dispatch.get("/dispatch/jobs")).toHaveLength(1);
  expect(await bo.get("/jobs")).toMatchObject([{ vehicleDesc: "Red Golf" }]);

  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.button("Save without offer").click();
  expect(await desk.answer("No")).toContain("has the reference TOW-77");
  await desk.fill({ Reference: "TOW-78" });
  await desk.submit("Save without offer");
  await expect(desk.job).toContainText("TOW-78");
  await desk.button("Edit").click();
  await desk.fill({ Reference: "TOW-77" });
  await desk.button("Save").click();
  await desk.answer("Yes");
  await expect(desk.dialog).toHaveCount(0);
  expect(await dispatch.get("/dispatch/jobs?q=TOW-77")).toHaveLength(2);
});

test("a tow whose answer was lost gives way to the roadside job that the form now has, if asked to", async ({
  page,
  desk,
  dispatch,
}) => {
  await desk.open();
  await desk.button("New job").click();
  await desk.fill(NEW_JOB);
  await desk.loseAnswer("Send offer", "**/dispatch/jobs");
  await page.getByLabel("Service").selectOption("Roadside");
  await desk.button("Send offer").click();
  expect(await desk.answer("No")).toContain("did make this job, as a tow");
  expect(await dispatch.get("/dispatch/jobs")).toMatchObject([{ status: "offered" }]);

  await page.route("**/cancel", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await desk.button("Send offer").click();
  await desk.answer("Yes");
  await expect(desk.dialog.getByRole("alert")).toContainText("No answer");
  await desk.submit("Send offer");
  expect(await dispatch.get("/dispatch/jobs")).toMatchObject([
    { service: "roadside", status: "offered", autoOffer: true },
    { service: "tow", cancelCode: "duplicate" },
  ]);
});

test("an offer sent again after a lost answer reaches a driver who was ticked in between", async ({
  desk,
  dispatch,
}) => {
  await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const job = await dispatch.offer([]);
  await desk.open(job);
  await desk.button("Offer").click();
  await desk.dialog.getByLabel("Ana López").check();
  await desk.loseAnswer("Send offer", "**/offer");
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.submit("Send offer");
  expect(await bo.get("/jobs")).toMatchObject([{ id: job.id }]);
});

test("a job that a colleague has just reassigned is not taken from its next driver", async ({
  desk,
  dispatch,
}) => {
  const { job } = await dispatch.driverOnJob();
  const next = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  await desk.open(job);
  await desk.button("Reassign").click();
  await desk.fill({ Reason: "Flat tyre" });
  await dispatch.post(`/dispatch/jobs/${job.id}/reassign`, { reason: "Tyre", offerTo: [next.id] });
  await next.post(`/jobs/${job.id}/accept`);
  await expect(desk.dialog.getByRole("listitem").first()).toContainText("On a job");
  await desk.expectRefusal("Offer later", "has just been reassigned");
  expect(await next.get("/jobs")).toMatchObject([{ id: job.id, status: "accepted" }]);
});

test("a hand-over sent again after a lost answer is one, at the pickup that the form now has", async ({
  desk,
  dispatch,
}) => {
  const { driver, job } = await dispatch.driverOnJob();
  for (const status of ["en_route", "on_scene", "loaded"]) await driver.step(job.id, status);
  await desk.open(job);
  await desk.button("Reassign").click();
  await desk.fill({ Reason: "Clutch gone" });
  await desk.loseAnswer("Offer later", "**/reassign");
  await desk.fill({ "Pickup address": "Km 4", "Pickup coordinates": "19.44, -99.12" });
  await desk.submit("Offer later");
  const reassigned = await dispatch.get(`/dispatch/jobs/${job.id}`);
  expect(reassigned).toMatchObject({ assignmentSeq: 2, pickupAddress: "Km 4" });
});

test("of two desks that edit one job, the second is shown what changed", async ({
  desk,
  dispatch,
}) => {
  const { job } = await dispatch.driverOnJob();
  const path = `/dispatch/jobs/${job.id}`;
  await desk.open(job);
  await desk.button("Edit").click();
  const theirStop = { dropAddress: "9 Quay Road", dropLat: 19.5, dropLng: -99.2 };
  await dispatch.patch(path, { ...theirStop, notes: "From a colleague" });
  await desk.fill({ "Drop-off address": `${job.dropAddress}, side gate`, Vehicle: "Red Golf" });
  await desk.expectRefusal("Save", "Drop-off: 9 Quay Road (19.5, -99.2)");
  expect(await dispatch.get(path)).toMatchObject({ ...theirStop, vehicleDesc: job.vehicleDesc });

  await desk.submit("Save");
  expect(await dispatch.get(path)).toMatchObject({
    dropAddress: `${job.dropAddress}, side gate`,
    dropLat: job.dropLat,
    dropLng: job.dropLng,
    vehicleDesc: "Red Golf",
    notes: "From a colleague",
  });
  await expect(desk.region("Timeline")).toContainText("Notes: (empty) → From a colleague");
});

test("of two desks that offer or cancel one job, the second is shown what changed", async ({
  desk,
  dispatch,
}) => {
  const ana = await dispatch.driverOnDuty();
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" });
  const job = await dispatch.offer([]);
  const path = `/dispatch/jobs/${job.id}`;
  await desk.open(job);
  await desk.button("Offer").click();
  await desk.dialog.getByLabel("Ana López").check();
  await dispatch.post(`${path}/offer`, { offerTo: [bo.id] });
  await desk.expectRefusal("Send offer", "Offered to Bo Chen (waiting)");
  expect(await bo.get("/jobs")).toHaveLength(1);
  await desk.submit("Send offer");
  expect(await bo.get("/jobs")).toEqual([]);

  await desk.button("Cancel job").click();
  await desk.fill({ Reason: "No truck" });
  await ana.post(`/jobs/${job.id}/accept`);
  await desk.expectRefusal("Cancel job", "Accepted: Ana López");
  await dispatch.post(`${path}/cancel`, { reason: "Customer left" });
  await desk.expectRefusal("Cancel job", "already been cancelled: Customer left");
});

test("a driver, a truck and a key sent again after a lost answer are one each, as the form now has it", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  const addTwice = async (tab, what, submit, first, second) => {
    await page.getByRole("link", { name: tab }).click();
    await desk.button(`New ${what}`).click();
    await desk.fill(first);
    await desk.loseAnswer(submit, `**/dispatch/${what}s`);
    await desk.fill(second);
    await desk.submit(submit);
    return dispatch.get(`/dispatch/${what}s`);
  };
  await desk.open();
  const account = { username: `bo.${dispatch.id.slice(0, 8)}`, password: "second password" };
  const drivers = await addTwice(
    "Drivers",
    "driver",
    "Add driver",
    { Name: "Bo", Username: account.username },
    { Password: account.password },
  );
  expect(drivers).toHaveLength(1);
  expect((await server.anyone.send("POST", "/auth/login", account)).status).toBe(200);

  const trucks = await addTwice(
    "Trucks",
    "truck",
    "Add truck",
    { "Unit number": "T-1", Plate: "AAA" },
    { "Unit number": "T-2" },
  );
  expect(trucks).toMatchObject([{ unitNumber: "T-2" }]);

  const keys = await addTwice("Company", "key", "Make key", { Name: "Mrta" }, { Name: "Marta" });
  expect(keys.map(({ name }) => name).sort()).toEqual(["Harbour Towing", "Marta"]);
  await desk.button("Revoke", desk.row("Marta")).click();
  await desk.loseAnswer("Revoke", "**/dispatch/keys/*");
  await desk.submit("Revoke");
});
