import { expect, expectInSight, test } from "./phone.js";
import { PICKUP } from "./town.js";

const JOB = {
  reference: "AT-1042",
  pickupAddress: "Av. Insurgentes Sur 1602, Col. Crédito Constructor",
  dropAddress: "Taller Ortega, Calzada de Tlalpan 1500, Col. Portales",
  vehicleDesc: "Nissan Versa gris, placas ABC-123-D",
  notes: "La llanta delantera está trabada. El encargado tiene las llaves.",
  contactPhone: "55 5555 0142",
  client: "Seguros Atlas",
};

test("the map's labels stay whole, and clear of Back, on any phone", async ({
  phone,
  dispatch,
  page,
}) => {
  await phone.moveTo(PICKUP);
  await phone.startJob(dispatch);
  await phone.advance("En route", "On scene");
  const pills = page.locator(".street-map-stop .street-map-pill");
  const isClearOfBack = async (pill) => {
    const [box, back] = [await pill.boundingBox(), await phone.button("Back").boundingBox()];
    return box.x >= back.x + back.width || box.y >= back.y + back.height;
  };
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 320, height: 500 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(pills).toHaveCount(2);
    for (const pill of await pills.all()) {
      await expectInSight(pill);
      await expect.poll(() => isClearOfBack(pill)).toBe(true);
    }
  }
});

for (const locale of ["en-GB", "es-MX"]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test("an offer and a job read at 360 by 640 with no scrolling", async ({
      phone,
      dispatch,
      page,
    }, info) => {
      const { words, text, button } = phone;
      const look = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
      await dispatch.patch("/dispatch/company", { phone: "55 5555 0100" });
      // A company has a range only once it has driven many legs.
      await page.route("**/route/eta", async (route) => {
        const response = await route.fetch();
        const learned = { etaSeconds: 600, lowSeconds: 480, highSeconds: 840 };
        await route.fulfill({ response, json: { ...(await response.json()), ...learned } });
      });
      await page.clock.install();
      const dueAt = new Date(Date.now() + 30 * 60_000).toISOString();
      await phone.openOffer(
        await dispatch.offer(await phone.startShift(dispatch), { ...JOB, dueAt }),
      );
      const distances = text(/^[\d.]+ k?m$/);
      await expect(distances).toHaveCount(2);
      await look("offer");
      await expectInSight(
        ...[JOB.pickupAddress, JOB.dropAddress, JOB.vehicleDesc, /^\d+ min$/].map(text),
        ...(await distances.all()),
      );

      await phone.tap(words.offer.accept);
      await phone.advance(words.status.en_route);
      const always = [JOB.reference, JOB.vehicleDesc, words.notes].map(text);
      const heading = (status) => page.getByRole("heading", { name: words.status[status] });
      await expectInSight(
        ...always,
        heading("en_route"),
        text(JOB.pickupAddress),
        text(/^\d+ min$/),
      );
      await expectInSight(button(words.job.callCustomer), button(words.callDispatch));
      await expectInSight(
        text("10 min"),
        text(/^8 \S+ 14 min$/),
        text(words.job.forClient(JOB.client)),
      );
      await look("en-route");

      await page.unrouteAll({ behavior: "wait" });
      await phone.loseSignal();
      await page.clock.fastForward("01:00");
      await expectInSight(text("9 min"), text(/^7 \S+ 13 min$/));
      await phone.advance(
        ...["on_scene", "loaded", "in_transit"].map((step) => words.status[step]),
      );
      await expect(text(words.offline.title)).toBeVisible();
      await look("in-transit");
      await expectInSight(
        ...always,
        heading("in_transit"),
        text(JOB.dropAddress),
        text(/^\d+ min /),
      );
    });
  });
}

test("calls and Navigate hand over to the phone's own apps, and a far step is warned of", async ({
  phone,
  dispatch,
  page,
}) => {
  await page.addInitScript(() => {
    window.open = (url) => (window.opened = url);
    navigation.addEventListener("navigate", (event) => {
      window.opened = event.destination.url;
      if (window.opened.startsWith("tel:")) event.preventDefault();
    });
  });
  const opened = () => page.evaluate(() => window.opened);
  const { job } = await phone.startJob(dispatch);
  await expect(phone.button(/^Call/)).toHaveCount(0);
  await dispatch.patch("/dispatch/company", {
    phone: "(55) 5555-0100 / 55 5555 0101",
    country: "MX",
  });
  await dispatch.patch(`/dispatch/jobs/${job.id}`, {
    contactPhone: "044 55 5555 0142 - 3387654321",
  });
  await phone.tap("Call customer");
  await expect.poll(opened).toBe("tel:+525555550142");
  await phone.tap("Call 33 8765 4321");
  await expect.poll(opened).toBe("tel:+523387654321");
  await phone.tap("Dispatch: 55 5555 0101");
  await expect.poll(opened).toBe("tel:+525555550101");
  await phone.tap("Call dispatch");
  await expect.poll(opened).toBe("tel:+525555550100");

  await phone.advance("En route");
  await phone.tap("Advance to On scene");
  await expect(phone.dialog).toContainText(/You are \d\.?\d? km from the pickup/);
  await phone.tap("Confirm");
  await phone.tap("Navigate");
  expect(await opened()).toContain(`${job.pickupLat},${job.pickupLng}`);
  await phone.jumpTo(PICKUP);
  await expect(phone.button("Navigate")).toBeHidden();
  await phone.advance("Loaded");
  await phone.tap("Navigate");
  expect(await opened()).toContain(`${job.dropLat},${job.dropLng}`);

  await phone.tap("Back");
  await phone.tap("Call dispatch");
  await expect.poll(opened).toBe("tel:+525555550100");
});
