import { signIn } from "../testing/client.js";
import {
  WHOLE_JOB,
  expect,
  expectAtDispatch,
  expectInSight,
  renameDropoff,
  sendWaybill,
  test,
} from "./phone.js";

test("what dispatch says shows on any screen, folds, and on another job is one line", async ({
  phone,
  dispatch,
}) => {
  const { driver, job } = await phone.startJob(dispatch, { reference: "M1" });
  const path = `/dispatch/jobs/${job.id}`;
  await phone.tap("Comments");
  for (let edit = 1; edit <= 8; edit += 1) await renameDropoff(dispatch, job, `Yard ${edit}`);
  await expect(phone.text(/^Dispatch changed/)).toHaveText([
    "Dispatch changed the drop-off of job M1: Yard 8",
  ]);
  await expect(phone.button(/more notice/)).toBeHidden();

  await phone.tap("Back");
  await phone.tap("Back");
  await phone.tap("Settings");
  await dispatch.patch(path, { notes: "Low roof" });
  await sendWaybill(dispatch, job);
  await expectInSight(phone.text("Dispatch sent the waybill of job M1."), phone.text(/: Yard 8$/));
  await phone.tap("1 more notice");
  await expect(phone.text(/: Low roof$/)).toBeVisible();

  await phone.tap("Detach truck");
  await phone.loseSignal();
  await dispatch.post(`${path}/comments`, { body: "Take it back to 35 Mason St" });
  await dispatch.post(`${path}/cancel`, { reason: "Wrong car" });
  await phone.regainSignal();
  await expect(phone.dialog).toBeHidden();
  const kept = [
    phone.text(/Take it back to 35 Mason St/),
    phone.text(/cancelled job M1: Wrong car/),
  ];
  for (const notice of kept) await expect(notice).toBeInViewport();

  await phone.tap("Back");
  await phone.acceptOffer(await dispatch.offer(driver, { reference: "M2" }));
  await expect(phone.text(/M1/)).toHaveText(["Dispatch wrote about job M1"]);
  await phone.advance(...WHOLE_JOB);
  await phone.tap("History");
  await phone.tap(/M2/);
  await expect(phone.text("Vehicle")).toBeVisible();
  await expect(phone.text(/job M1/)).toHaveText(["Dispatch wrote about job M1"]);

  await phone.tap("Back");
  await phone.tap("Back");
  const fetchComment = async () => (await dispatch.get(`${path}/comments`))[0];
  await expectAtDispatch(fetchComment, { deliveredAt: expect.any(String), readAt: null });
  await phone.button("Dismiss").first().click();
  await expect(kept[1]).toBeHidden();
  await phone.tap("Dismiss");
  await expectAtDispatch(fetchComment, { readAt: expect.any(String) });
});

test("a thread opens at the first unread, and each comment is read once it has been seen", async ({
  phone,
  dispatch,
  page,
  server,
}) => {
  const { driver, job } = await phone.startJob(dispatch);
  const path = `/dispatch/jobs/${job.id}/comments`;
  const otherPhone = await signIn(server.url, driver);
  for (let line = 1; line <= 4; line += 1) {
    await otherPhone.post(`/jobs/${job.id}/comments`, {
      id: crypto.randomUUID(),
      body: `Mine ${line}`,
    });
  }
  for (let line = 1; line <= 15; line += 1) await dispatch.post(path, { body: `Line ${line}` });
  await expect(phone.button("Comments")).toContainText("15");
  await phone.tap("Comments");
  await expectInSight(phone.text("Line 1"));
  await expect(phone.text("Mine 1")).not.toBeInViewport();
  const fetchRead = async () =>
    (await dispatch.get(path)).filter(({ readAt }) => readAt).map(({ body }) => body);
  await expect.poll(fetchRead).toEqual(expect.arrayContaining(["Line 1", "Line 5"]));
  await expect(phone.text("Line 11")).not.toBeInViewport();
  expect(await fetchRead()).not.toContain("Line 11");
  await phone.tap("New comment below");
  await expect.poll(fetchRead).toContain("Line 11");
  await phone.text("Line 11").hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(fetchRead).toHaveLength(15);

  await phone.field("Message").fill("Half typed");
  await phone.text("Line 15").hover();
  await page.mouse.wheel(0, -2000);
  await expect(phone.text("Line 1")).toBeInViewport();

  await dispatch.post(path, { body: "The newest" });
  await expect(phone.button("New comment below")).toBeVisible();
  await expect(phone.text("Line 1")).toBeInViewport();
  const fetchNewest = async () => (await dispatch.get(path)).at(-1);
  await expectAtDispatch(fetchNewest, { deliveredAt: expect.any(String), readAt: null });
  await phone.tap("New comment below");
  await expect(phone.text("The newest")).toBeInViewport();
  await expectAtDispatch(fetchNewest, { readAt: expect.any(String) });

  await page.reload();
  await phone.tap("Comments");
  await expect(phone.field("Message")).toHaveValue("Half typed");
  await phone.field("Message").fill("\u200b\u2060");
  await expect(phone.button("Send")).toBeDisabled();
  await phone.field("Message").fill("");
  await phone.button("Got it").dblclick();
  await expect(phone.text("Sent")).toHaveCount(5);
  expect((await dispatch.get(path)).slice(20)).toMatchObject([{ body: "Got it" }]);
});

test("a job completed offline is in History at once, whole, and its thread is read there", async ({
  phone,
  dispatch,
  page,
}) => {
  const notes = `${"Mind the low gate. ".repeat(40)}The end.`;
  const { job } = await phone.startJob(dispatch, { notes });
  const path = `/dispatch/jobs/${job.id}/comments`;
  await dispatch.post(path, { body: "Ask for Rosa" });
  const notice = phone.text(/about job .*Ask for Rosa/);
  await expect(notice).toBeVisible();
  await phone.loseSignal();
  await phone.advance(...WHOLE_JOB);
  await phone.tap("History");
  await expect(phone.button(new RegExp(job.reference))).toContainText("Waiting to send");
  await phone.tap(new RegExp(job.reference));
  await expect(phone.text(notes)).toBeVisible();
  await expect(phone.text("Ask for Rosa")).toBeVisible();
  await phone.regainSignal();
  await expect(phone.text("Waiting to send")).toHaveCount(0);
  await expect(phone.text("In transit")).toBeVisible();

  const fetchComment = async () => (await dispatch.get(path))[0];
  await expectAtDispatch(fetchComment, { deliveredAt: expect.any(String), readAt: null });
  await phone.text("In transit").hover();
  await page.mouse.wheel(0, 2000);
  await expectAtDispatch(fetchComment, { readAt: expect.any(String) });
  await expect(notice).toBeHidden();
});

test("steps that the server keeps failing are counted on Home", async ({
  phone,
  dispatch,
  page,
}) => {
  await phone.startJob(dispatch);
  await phone.advance("En route");
  await expect(phone.text("Dispatch has it")).toBeVisible();
  await page.route("**/status", (route) =>
    route.fulfill({
      status: 500,
      headers: { "Towing-Time": new Date().toISOString() },
      json: { code: "internal", message: "It broke" },
    }),
  );
  await phone.advance(...WHOLE_JOB.slice(1));
  await expect(phone.text("5 updates waiting")).toBeVisible();
  await expect(phone.text("No jobs right now")).toBeHidden();
  await page.unrouteAll();
  await expect(phone.text("No jobs right now")).toBeVisible({ timeout: 40_000 });
});

test("a driver whose job is handed over is told, finds it in History, and can get it back", async ({
  phone,
  dispatch,
}) => {
  const { driver, job } = await phone.startJob(dispatch, { reference: "M1" });
  const path = `/dispatch/jobs/${job.id}`;
  await dispatch.post(`${path}/steps`, { toStatus: "en_route", reason: "Phoned in" });
  await expect(phone.text("Recorded by dispatch")).toBeVisible();
  await phone.tap("Cancel request");
  const other = await dispatch.driverOnDuty();
  await dispatch.post(`${path}/reassign`, { reason: "Flat tyre", offerTo: [other.id] });
  await expect(phone.dialog).toBeHidden();
  await expect(phone.text("Dispatch took you off job M1: Flat tyre")).toBeVisible();
  await other.post(`/jobs/${job.id}/accept`);
  await other.post(`/jobs/${job.id}/comments`, { id: crypto.randomUUID(), body: "Mine now" });
  await dispatch.post(`${path}/comments`, { body: "Go home after this one" });

  await phone.tap("History");
  await expect(phone.button(/^.?M1/)).toContainText("Handed over");
  await phone.tap(/^.?M1/);
  await expect(phone.text("Why it was handed over")).toBeVisible();
  await expect(phone.text("Mine now")).toBeHidden();
  const next = await dispatch.offer(driver);
  await expect(phone.text(`New offer ${next.reference}`)).toBeVisible();

  await phone.tap("Back");
  await phone.tap("Back");
  await dispatch.post(`${path}/reassign`, { reason: "Tyre mended", offerTo: [driver.id] });
  await phone.acceptOffer(job);
  await expect(phone.text(/took you off/)).toBeHidden();
  await dispatch.post(`${path}/comments`, { body: "Welcome back" });
  await phone.tap("Comments");
  await expect(phone.text("Welcome back")).toBeVisible();
  await expect(phone.text("To another driver").locator("..")).toContainText("Go home after");
});

test("what is unread follows the driver through a shift change, and an old cancellation does not", async ({
  phone,
  dispatch,
}) => {
  const { driver, job } = await phone.startJob(dispatch);
  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Wrong car" });
  await phone.tap("Dismiss");
  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, { body: "Bring the keys back" });
  await expect(phone.text(/Bring the keys back/)).toBeVisible();
  await phone.signOut();
  await phone.signIn(await dispatch.addDriver());
  await expect(phone.text("Choose a truck")).toBeVisible();
  await expect(phone.text(/Bring the keys back/)).toBeHidden();
  await phone.signOut();

  await phone.signIn(driver);
  await expect(phone.text(/Bring the keys back/)).toBeVisible();
  await expect(phone.text(/Wrong car|more notice/)).toBeHidden();
});
