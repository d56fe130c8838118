import { expect, expectAtDispatch, expectInSight, test } from "./phone.js";
import { DROPOFF, ROADSIDE } from "./town.js";

test.use({ viewport: { width: 360, height: 640 } });

test("a roadside job takes four steps, and the next one turns into a tow on scene", async ({
  phone,
  dispatch,
  page,
}) => {
  const driver = await phone.startShift(dispatch);
  const dueAt = new Date(Date.now() + 40 * 60_000).toISOString();
  const job = await dispatch.offer(driver, { ...ROADSIDE, client: "Seguros Atlas", dueAt });
  const terms = ["Roadside job, no tow", "For Seguros Atlas", /^Due .*\d:\d\d/].map(phone.text);
  await expectInSight(...terms);
  await phone.openOffer(job);
  await expectInSight(phone.text(/^\d+ min$/), ...terms);
  await expect(phone.text(/^(Drop-off|Tow)$/)).toHaveCount(0);
  await phone.tap("Accept");
  await expect(page.getByRole("listitem")).toHaveCount(4);
  await expectInSight(...terms);
  await expect(page.locator(".street-map-stop")).toHaveCount(1);

  await dispatch.patch(`/dispatch/jobs/${job.id}`, { dueAt: job.createdAt });
  await expect(phone.text(/changed the time due of job .*\d:\d\d\s[AP]M$/)).toBeVisible();
  await expect(phone.text(/^Was due /)).toBeVisible();
  await phone.advance("En route", "On scene", "Completed");
  await expectAtDispatch(() => dispatch.get(`/dispatch/jobs/${job.id}`), { status: "completed" });
  await phone.tap("History");
  await expect(phone.button(new RegExp(job.reference))).toContainText(job.pickupAddress);
  await phone.tap(new RegExp(job.reference));
  await expectInSight(phone.text("Pickup"), ...terms);
  await expect(phone.text(/^(Drop-off|Loaded)$/)).toHaveCount(0);
  await phone.tap("Back");
  await phone.tap("Back");

  const next = await dispatch.offer(driver, ROADSIDE);
  await phone.acceptOffer(next);
  await phone.advance("En route", "On scene");
  await phone.tap("Advance to Completed");
  const drop = { dropAddress: "The pound", dropLat: DROPOFF.lat, dropLng: DROPOFF.lng };
  await dispatch.patch(`/dispatch/jobs/${next.id}`, drop);
  await expect(phone.dialog).toBeHidden();
  await expect(phone.text(/job .* a tow, to: The pound$/)).toBeInViewport();
  await expect(page.getByRole("listitem")).toHaveCount(7);
  await expect(phone.button("Documents")).toBeVisible();
  await phone.advance("Loaded");
  await expectAtDispatch(() => dispatch.get(`/dispatch/jobs/${next.id}`), { status: "loaded" });
});
