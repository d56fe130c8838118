import { clientFor } from "../testing/client.js";
import { expect, expectAtDispatch, sendWaybill, test } from "./phone.js";

const MARKUP = `<img src=x onerror="throw new Error('ran')"><b>bold</b>`;

test("comments go both ways, and count as unread until seen", async ({ phone, dispatch }) => {
  const { job } = await phone.startJob(dispatch);
  const path = `/dispatch/jobs/${job.id}/comments`;
  await dispatch.post(path, { body: "Where are you?" });
  await dispatch.post(path, { body: "The customer is waiting" });
  await expect(phone.button("Comments")).toContainText("2");
  await phone.tap("Comments");
  await expect(phone.text("The customer is waiting")).toBeVisible();

  await phone.field("Message").fill("   ");
  await expect(phone.button("Send")).toBeDisabled();
  await phone.field("Message").fill("🚚".repeat(501));
  await expect(phone.text("1 character too many")).toBeVisible();
  await expect(phone.button("Send")).toBeDisabled();
  await phone.field("Message").fill(`  ${"🚚".repeat(500)} `);
  await phone.tap("Back");
  await expect(phone.button("Comments")).not.toContainText("2");
  await phone.tap("Comments");
  await phone.button("Send").dblclick({ force: true });
  await expect(phone.text("Sent")).toBeVisible();
  await expect(phone.field("Message")).toBeEmpty();
  expect((await dispatch.get(path)).slice(2)).toMatchObject([{ body: "🚚".repeat(500) }]);
});

test("a cancel request needs a reason, and waits for dispatch", async ({
  phone,
  dispatch,
  server,
}) => {
  const { job, fetchJob } = await phone.startJob(dispatch);
  await phone.tap("Cancel request");
  await phone.choose("Send request");
  await expect(phone.dialog).toContainText("Choose or type a reason");
  await phone.field("Reason").fill("x".repeat(484));
  await expect(phone.button("Send request")).toBeDisabled();
  await phone.field("Reason").fill(" Road closed ");
  await phone.choose("Send request");
  await expect(phone.text(/Waiting for dispatch/)).toBeInViewport();
  await expectAtDispatch(fetchJob, {
    status: "accepted",
    attention: [{ kind: "cancel_request" }],
  });
  await phone.tap("Comments");
  await expect(phone.text("Cancel request: Road closed")).toBeVisible();
  await phone.tap("Back");
  const path = `/dispatch/jobs/${job.id}/comments`;
  const { key } = await dispatch.post("/dispatch/keys", { name: "Marta", access: "dispatch" });
  await clientFor(server.url, key).post(path, { body: "The customer has a dog" });
  await expect(phone.text(/The customer has a dog/)).toBeVisible();
  await expect(phone.text(/Waiting for dispatch/)).toBeVisible();
  const settles = (await fetchJob()).attention.map(({ id }) => id);
  await dispatch.post(path, { body: "Take Mill Road", settles });
  await expect(phone.text(/Waiting for dispatch/)).toBeHidden();
  await expect(phone.text(/The job goes on\.$/)).toBeInViewport();
  await expect(phone.text(/Take Mill Road/)).toBeInViewport();
  await phone.tap("Comments");
  await expect(phone.text(/^Dispatch · Marta · /)).toBeVisible();
});

test("No waybill received shows from Loaded on and before Delivered, and never blocks", async ({
  phone,
  dispatch,
}) => {
  const { fetchJob } = await phone.startJob(dispatch);
  await phone.advance("En route", "On scene");
  await expect(phone.text("No waybill received")).toBeHidden();
  await phone.advance("Loaded", "In transit");
  await expect(phone.text("No waybill received")).toBeVisible();
  await phone.tap("Advance to Delivered");
  await expect(phone.dialog).toContainText("No waybill received");
  await phone.tap("Confirm");
  await expectAtDispatch(fetchJob, { status: "delivered" });
});

test("a cut-off download is not marked as available, and can be retried", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job } = await phone.startJob(dispatch);
  await page.route("**/waybills/*/file", async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      headers: { "Towing-Time": response.headers()["towing-time"] },
      body: (await response.body()).subarray(0, 99),
    });
  });
  await sendWaybill(dispatch, job);
  await phone.tap("Documents");
  await expect(phone.text("Download failed")).toBeVisible();
  await expect(phone.text("Available offline")).toBeHidden();

  // The newest retries by itself; a replaced one waits for the driver.
  await sendWaybill(dispatch, job);
  await expect(phone.button(/Version/)).toHaveText([/Version 2/, /Version 1.*Replaced/]);
  await page.unrouteAll({ behavior: "wait" });
  await expect(phone.button(/Version 2/)).toContainText("Available offline", { timeout: 30_000 });
  await phone.tap("Retry");
  await expect(phone.button(/Version 1/)).toContainText("Available offline");
});

test("after a cancellation with the car on the truck, the summary answers and shows the waybill", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job } = await phone.startJob(dispatch);
  const path = `/dispatch/jobs/${job.id}`;
  await sendWaybill(dispatch, job);
  await phone.advance("En route", "On scene", "Loaded");
  await expectAtDispatch(() => dispatch.get(`${path}/waybills`), [{ savedAt: expect.any(String) }]);
  await dispatch.post(`${path}/cancel`, { reason: "Not covered" });
  await expect(phone.text(/^Dispatch cancelled/)).toBeVisible();
  await phone.tap("Open");
  await expect(phone.text("Cancelled").last().locator("..")).toHaveText(/^Cancelled\d+:\d\d/);

  await phone.tap("Comments");
  await phone.field("Message").fill("Where do I leave it?");
  await phone.tap("Send");
  await expectAtDispatch(
    () => dispatch.get(`${path}/comments`),
    [{ body: "Where do I leave it?" }],
  );
  await phone.tap("Back");

  // A browser may clear its files at any time.
  await phone.tap("Documents");
  await expect(phone.text("Available offline")).toBeVisible();
  await page.evaluate(() => caches.delete("waybills"));
  await phone.loseSignal();
  await phone.tap(/Version 1/);
  await expect(phone.text("The waybill could not be downloaded.")).toBeVisible();
  await phone.regainSignal();
  await phone.tap("Retry");
  await expect(page.getByTitle("Waybill").contentFrame().getByText("Page 1 of 1")).toBeVisible();
});

test("markup in a name, an address and a comment shows as text", async ({
  phone,
  dispatch,
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  const driver = await phone.startShift(dispatch, { displayName: MARKUP });
  await expect(phone.text(MARKUP)).toBeVisible();
  const job = await dispatch.offer(driver, { pickupAddress: `At ${MARKUP}` });
  await phone.acceptOffer(job);
  await expect(phone.text(`At ${MARKUP}`)).toBeVisible();
  await dispatch.post(`/dispatch/jobs/${job.id}/comments`, { body: `Say ${MARKUP}` });
  await phone.tap("Comments");
  await expect(phone.text(`Say ${MARKUP}`)).toBeVisible();
  await expect(page.locator("b, img[src=x]")).toHaveCount(0);
  expect([...origins]).toEqual([baseURL]);
});
