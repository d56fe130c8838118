import { expect, expectAtDispatch, test } from "./phone.js";
import { YARD } from "./town.js";

// What the phone sends by the clock, whatever dispatch does.
const ROUTINE = /\/(locations\/batch|eta|route|map|app\/)/;

test("ten edits and comments cost no reconnect, no refetch and at most one request each", async ({
  phone,
  dispatch,
  page,
}) => {
  const { job, fetchJob } = await phone.startJob(dispatch);
  const path = `/dispatch/jobs/${job.id}`;
  await phone.advance("En route");
  await expectAtDispatch(fetchJob, { status: "en_route", etaSeconds: expect.any(Number) });

  const [sockets, calls] = [[], []];
  page.on("websocket", (socket) => sockets.push(socket.url()));
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (!ROUTINE.test(pathname)) calls.push(`${request.method()} ${pathname}`);
  });

  for (let round = 1; round <= 5; round += 1) {
    await dispatch.patch(path, { vehicleDesc: `Van ${round}` });
    await expect(phone.text(`Van ${round}`)).toBeVisible();
    await dispatch.post(`${path}/comments`, { body: `Line ${round}` });
    await expect(phone.button("Comments")).toContainText(String(round));
  }
  await expectAtDispatch(
    () => dispatch.get(`${path}/comments`),
    Array(5).fill({ deliveredAt: expect.any(String) }),
  );
  const receipt = `POST /jobs/${job.id}/receipts`;
  expect(new Set(calls)).toEqual(new Set([receipt]));
  expect(calls.length).toBeLessThanOrEqual(10);

  await phone.tap("Comments");
  await phone.tap("Got it");
  await expect(phone.text("Sent")).toBeVisible();
  await phone.tap("Back");
  // An upload's answer says how far the stream has got, so a phone that is behind refetches then.
  await Promise.all([
    page.waitForResponse("**/locations/batch"),
    phone.moveTo({ lat: YARD.lat + 0.001, lng: YARD.lng }),
  ]);
  await phone.advance("On scene");
  await expect(phone.text("Dispatch has it")).toBeVisible();
  expect(calls.filter((call) => call !== receipt)).toEqual([`POST /jobs/${job.id}/status`]);
  expect(sockets).toEqual([]);
});
