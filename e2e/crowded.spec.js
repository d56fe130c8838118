import { expect, expectAtDispatch, expectInSight, test } from "./phone.js";

const LONG_ADDRESS = "Taller Ortega, Calzada de Tlalpan 1500, Col. Portales";

test.use({ locale: "es-MX", viewport: { width: 320, height: 568 }, colorScheme: "dark" });

test("on the smallest phone, notices never push what matters out of view", async ({
  phone,
  dispatch,
  page,
}, info) => {
  const { words, text, button, tap } = phone;
  const look = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
  await dispatch.patch("/dispatch/company", { phone: "55 5555 0100" });
  const { driver, job, fetchJob } = await phone.startJob(dispatch, { reference: "AT-1042" });
  const path = `/dispatch/jobs/${job.id}`;
  const steps = ["en_route", "on_scene", "loaded", "in_transit"];
  await phone.advance(...steps.map((step) => words.status[step]));

  await test.step("a moved pin stays over a later comment", async () => {
    await dispatch.patch(path, { dropLat: job.dropLat + 0.009, dropLng: job.dropLng });
    await expect(text(/ 1 km /)).toBeVisible();
    await dispatch.post(`${path}/comments`, { body: "Entra por la puerta norte" });
    await expect(text(/Entra por la puerta norte/)).toBeInViewport();
    await look("pin-moved");
    await expectInSight(text(/ 1 km /), text(job.dropAddress));
  });

  await test.step("the thread keeps its room under notices", async () => {
    await tap(words.comments.title);
    const { dropLat, dropLng } = job;
    await dispatch.patch(path, { dropAddress: LONG_ADDRESS, dropLat, dropLng, notes: "Ojo" });
    await expectInSight(text(new RegExp(`: ${LONG_ADDRESS}`)), text("Entra por la puerta norte"));
    await look("thread");
    const thread = page.locator("[tabindex='0']", { has: button(words.comments.replies[0]) });
    expect((await thread.boundingBox()).height).toBeGreaterThan(250);
  });

  await test.step("a comment taller than the thread is read only at its end", async () => {
    const fetchLast = async () => (await dispatch.get(`${path}/comments`)).at(-1);
    await expectAtDispatch(fetchLast, { readAt: expect.any(String) });
    await dispatch.post(`${path}/comments`, { body: "Cuidado con la reja baja. ".repeat(11) });
    await expect(button(words.comments.unseen.below)).toBeVisible();
    await expectAtDispatch(fetchLast, { deliveredAt: expect.any(String), readAt: null });
    await look("tall-comment");
    await tap(words.comments.unseen.below);
    await expectAtDispatch(fetchLast, { readAt: expect.any(String) });
    await tap(words.back);
  });

  await test.step("Delivered shows its warnings, and its field over a keyboard", async () => {
    await tap(words.job.advance("delivered"));
    await look("delivered");
    await expectInSight(
      ...(await phone.dialog.getByRole("alert").all()),
      phone.field(words.receivedBy),
    );
    await expect(phone.dialog.getByRole("alert").first()).toContainText(words.job.noWaybill);
    await phone.field(words.receivedBy).fill(" Rosa Vidal ");
    await page.setViewportSize({ width: 320, height: 310 });
    await expectInSight(phone.field(words.receivedBy), button(words.job.confirm));
    await look("keyboard");
    await tap(words.job.confirm);
    await page.setViewportSize({ width: 320, height: 568 });
    await expectAtDispatch(fetchJob, { status: "delivered", receivedBy: "Rosa Vidal" });
  });

  await test.step("a ringing offer is in view under notices and banners", async () => {
    await dispatch.post(`${path}/comments`, { body: "Deja el auto en el patio, junto a la reja" });
    await dispatch.post(`${path}/cancel`, { reason: "La aseguradora ya no lo cubre" });
    const next = await dispatch.offer(driver, { reference: "AT-1043" });
    await expect(page.getByRole("timer")).toBeVisible();
    await phone.loseSignal();
    await expect(text(words.offline.title)).toBeVisible();
    await look("offer");
    await expectInSight(page.getByRole("timer"), text(next.pickupAddress), text(/ya no lo cubre/));
    await tap(words.settings.title);
    await expectInSight(text(words.alerts.offer(next)), text(/ya no lo cubre/));
  });

  await test.step("Home and Sign-in give up their pictures, and not their words", async () => {
    await phone.regainSignal();
    await tap(words.back);
    await phone.duty.click();
    await expectInSight(text(words.home.empty), text(/ya no lo cubre/));
    await phone.loseSignal();
    await phone.signOut(words.settings.signOutAndDetach);
    await expectInSight(text(words.phone.appName), text(/^Guardado en este teléfono/));
    await look("signed-out");
  });
});
