import { rename, rm } from "node:fs/promises";
import { minuteOf } from "../desk/days.js";
import { placesFileIn } from "../server/places/placesFile.js";
import { mapFolder } from "../server/streets/mapFolder.js";
import { expect, NEW_JOB, test, townTest } from "./deskFixtures.js";
import { importTown, PICKUP, ROADSIDE, YARD } from "./town.js";

// Version 1.0.0 listed no places when it imported a map.
const importWithoutPlaces = async (dataDir) => {
  await importTown(dataDir);
  await rm(placesFileIn(mapFolder(dataDir)));
};
const oldMapTest = townTest.extend({
  serverOptions: [{ prepare: importWithoutPlaces }, { scope: "worker" }],
});

townTest(
  "a call is taken by address, and the soonest truck is proposed",
  async ({ page, desk, dispatch, phone }) => {
    const far = await dispatch.driverOnDuty({ displayName: "Al Far" }, { unitNumber: "T-1" });
    const near = await dispatch.driverOnDuty({ displayName: "Zoe Near" }, { unitNumber: "T-2" });
    await phone.locate(far, null, 0, YARD);
    await phone.locate(near, null, 65_000, { lat: PICKUP.lat + 0.001, lng: PICKUP.lng });
    await desk.open();
    await desk.button("New job").click();
    await desk.fill({
      Reference: "TOW-1",
      Vehicle: "Grey Versa",
      "Contact phone (optional)": "55 1234 5678",
    });

    const suggestions = page.getByRole("listbox").getByRole("option");
    await page.getByLabel("Pickup address").pressSequentially("markt hall, stall 4");
    await expect(suggestions.first()).toContainText("Market Hall");
    await suggestions.first().click();
    await expect(page.getByLabel("Pickup address")).toHaveValue("markt hall, stall 4");
    const choices = desk.dialog.getByRole("group", { name: "Offer to" }).getByRole("listitem");
    await expect(choices).toHaveText([
      /Zoe Near T-2, Flatbed · Position 1 min ago \d+ min/,
      /Al Far/,
    ]);
    await page.getByLabel("By hand").check();
    await expect(desk.dialog.getByLabel("Zoe Near")).toBeChecked();
    await expect(page.getByLabel("Pick a stop")).toContainText(/T-1.*T-2|T-2.*T-1/s);

    await page.getByLabel("Drop-off address").fill("grand av esquina mill");
    await expect(suggestions.first()).toContainText("Crossing");
    await page.keyboard.press("Enter");
    await expect(page.getByLabel("Drop-off address")).toHaveValue(/Grand Avenue & Mill Road/);
    const coordinates = page.getByLabel("Drop-off coordinates");
    const crossing = await coordinates.inputValue();

    await coordinates.fill("48.8566, 2.3522");
    await desk.button("Send offer").click();
    expect(await desk.answer("No")).toMatch(/Drop-off is [\d,.]+ km off the map/);
    await coordinates.fill(crossing);
    await desk.submit("Send offer");
    await expect(desk.job).toContainText("Offered to Zoe Near (waiting)");
    await expect(desk.region("Trip").getByRole("link")).toHaveAttribute("href", "tel:5512345678");
    const [job] = await near.get("/jobs");
    expect(job.pickupLat).toBeCloseTo(PICKUP.lat, 3);
    expect(`${job.dropLat}, ${job.dropLng}`).toBe(crossing);
  },
);

townTest(
  "a guess is labelled, a click moves the pin that the hint names, a pin left behind is asked about, and a slow search erases no words",
  async ({ page, desk }) => {
    const [pickup, dropoff] = ["Pickup", "Drop-off"].map((stop) =>
      page.getByLabel(`${stop} coordinates`),
    );
    const suggestion = (name) => page.getByRole("listbox").getByRole("option", { name }).first();
    await desk.open();
    await desk.button("New job").click();
    await desk.fill({
      Reference: "TOW-2",
      Vehicle: "Grey Versa",
      "Pickup address": "Mill Road km 2",
    });
    await suggestion(/Mill Road.*a guess/).click();
    await desk.fill({ "Drop-off address": "market hall" });
    await expect(pickup).toHaveAccessibleDescription("The pin is a guess.");
    await suggestion("Market Hall").click();
    await expect(pickup).toHaveAccessibleDescription(/Click the map/);
    const [guessed, hall] = [await pickup.inputValue(), await dropoff.inputValue()];
    await page.getByLabel("Pick a stop").click({ position: { x: 30, y: 190 } });
    await expect(pickup).not.toHaveValue(guessed);
    await expect(dropoff).toHaveValue(hall);

    await desk.fill({ "Drop-off address": "My cousin's house" });
    await desk.button("Save without offer").click();
    expect(await desk.answer("No")).toMatch(/Drop-off has a new address.*Market Hall/);
    await page.getByLabel("Pick a stop").click({ position: { x: 60, y: 190 } });
    await expect(dropoff).not.toHaveValue(hall);

    const answered = page.waitForResponse("**/places?q=market+hall");
    await desk.fill({ "Drop-off address": "market hall" });
    await (await answered).finished();
    await expect(suggestion("Market Hall")).toBeVisible();
    await page.route("**/places?*", () => {});
    await page.keyboard.type(" stall 4");
    await suggestion("Market Hall").click();
    await expect(page.getByLabel("Drop-off address")).toHaveValue("market hall stall 4");
    await expect(dropoff).toHaveValue(hall);
    await desk.button("Save without offer").click();
    expect(await desk.answer("Yes")).toContain("Keep that pin?");
    await expect(desk.job).toContainText("market hall stall 4");
  },
);

townTest(
  "a click on the map gives a roadside job its drop-off, and leaves its pickup",
  async ({ page, desk, dispatch }) => {
    const job = await dispatch.offer([], ROADSIDE);
    await desk.open(job);
    await desk.button("Edit").click();
    await page.getByLabel("Service").selectOption("Tow");
    await expect(page.getByRole("radio", { name: "Drop-off" })).toBeChecked();
    await desk.button("Close").click();
    await desk.answer("Yes");

    await desk.button("Turn into a tow").click();
    await desk.dialog.locator(".is-picking").click({ position: { x: 30, y: 190 } });
    await desk.fill({ "Drop-off address": "The owner's garage" });
    await desk.submit("Save");
    expect(await dispatch.get(`/dispatch/jobs/${job.id}`)).toMatchObject({
      service: "tow",
      pickupLat: job.pickupLat,
    });
  },
);

oldMapTest(
  "a map shows without a reload, says if it has no places, and its ranking follows the trucks",
  async ({ page, desk, dispatch, phone, server }) => {
    const restartWith = async (from, to) => {
      await server.stop();
      await rename(from, to);
      await server.resume();
    };
    const folder = mapFolder(server.dataDir);
    await restartWith(folder, `${folder}.aside`);
    const first = await dispatch.driverOnDuty({ displayName: "Al First" });
    await phone.locate(first, null, 0, YARD);
    await page.clock.install();
    await desk.open();
    await expect(page.getByText("No map has been imported")).toBeVisible();
    await restartWith(`${folder}.aside`, folder);
    await expect(page.getByText("No map has been imported")).toBeHidden();
    await desk.button("New job").click();
    await expect(desk.dialog).toContainText("the map must be imported again");
    await desk.fill({ "Pickup coordinates": `${PICKUP.lat}, ${PICKUP.lng}` });
    await page.getByLabel("By hand").check();
    const soonest = page.getByRole("group", { name: "Offer to" }).getByRole("listitem").first();
    await expect(soonest).toContainText(/Al First.*\d+ min/);

    const later = await dispatch.driverOnDuty({ displayName: "Zoe Later" });
    await phone.locate(later, null, 0, PICKUP);
    await page.clock.fastForward(10_000);
    await expect(soonest).toContainText("Zoe Later");
    await expect(soonest.getByRole("checkbox")).toBeChecked();
  },
);

test("with no map, a job is saved from pasted places, offered later and cancelled", async ({
  page,
  desk,
  dispatch,
}) => {
  const driver = await dispatch.driverOnDuty();
  await desk.open();
  await page.getByRole("link", { name: "Trucks" }).click();
  await page.getByRole("link", { name: "Jobs" }).click();
  await desk.button("New job").click();
  await expect(desk.dialog).toContainText("No map has been imported");
  await page.getByLabel("Pick a stop").click({ position: { x: 10, y: 10 } });
  await expect(page.getByLabel("Pickup coordinates")).toBeEmpty();
  await desk.fill({ ...NEW_JOB, "Drop-off coordinates": "" });
  await desk.fill({ "Drop-off address": "Southgate Garage" });
  await expect(desk.dialog).not.toContainText("The pin is still");
  await desk.expectRefusal("Save without offer", "Set the pin");
  for (const unreadable of ["near the garage", "9G8F+6X"]) {
    await desk.fill({ "Drop-off coordinates": unreadable });
    await desk.expectRefusal("Save without offer", "Drop-off coordinates cannot be read");
  }

  await page.keyboard.press("Escape");
  await desk.answer("No");
  await page.goBack();
  await expect(page.getByRole("alertdialog")).toContainText("Discard");
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL(/view=jobs/);
  await desk.fill({ "Drop-off coordinates": "75grmmg3+h6" });
  await desk.submit("Save without offer");
  await expect(desk.job).toContainText(/No driver yet.*Not offered/);
  expect(await driver.get("/jobs")).toEqual([]);

  await desk.button("Offer").click();
  await page.getByLabel("By hand").check();
  await desk.submit("Send offer");
  const [job] = await driver.get("/jobs");
  expect(job).toMatchObject({ reference: "TOW-77", pickupLat: 19.4326, dropLng: -103.346937 });

  await desk.button("Cancel job").click();
  await desk.fill({ Reason: "Customer left" });
  await page.getByLabel("Cancel code").selectOption("Gone on arrival");
  await desk.submit("Cancel job");
  await expect(desk.card("Ended", job)).toContainText("Cancelled");
  expect(await dispatch.get(`/dispatch/jobs/${job.id}`)).toMatchObject({
    cancelReason: "Customer left",
    cancelCode: "gone_on_arrival",
  });
});

test("a roadside job is booked ahead from a link and a Plus Code, and turned into a tow", async ({
  page,
  desk,
  dispatch,
  server,
}) => {
  await dispatch.patch("/dispatch/company", { country: "MX" });
  const driver = await dispatch.driverOnDuty();
  const inHours = (hours) => minuteOf(server.now() + hours * 3_600_000);
  const [requestedAt, holdUntil, dueAt] = [-1, 23, 24].map(inHours);
  await desk.open();
  await desk.button("New job").click();
  await page.getByLabel("Service").selectOption("Roadside");
  await expect(page.getByLabel("Drop-off address")).toBeHidden();
  await page.getByLabel("Truck type").selectOption("Flatbed");
  await desk.fill({
    Reference: "JUMP-1",
    "Pickup address": "maps.google.com/?q=20.6764,-103.3469",
    Vehicle: "Grey Versa",
    "Contact phone (optional)": "3312345678 - 3387654321",
    "Payer (optional)": "Seguros Atlas",
    "Hold until (optional)": holdUntil,
    "Due at the pickup (optional)": inHours(12),
  });
  await desk.expectRefusal("Send offer", "before the hold ends");
  await desk.fill({
    "Due at the pickup (optional)": dueAt,
    "Time of the call (optional)": inHours(11),
  });
  await desk.expectRefusal("Send offer", "The call cannot have come that late");
  await desk.fill({ "Time of the call (optional)": requestedAt });
  await desk.submit("Send offer");
  await expect(desk.job).toContainText(/Booked.*Held until.*Roadside.*Seguros Atlas/);
  await expect(desk.job.getByRole("link", { name: /Call.*8765/ })).toHaveAttribute(
    "href",
    "tel:+523387654321",
  );
  const [job] = await dispatch.get("/dispatch/jobs");
  expect(job).toMatchObject({
    service: "roadside",
    pickupLat: 20.6764,
    truckType: "flatbed",
    autoOffer: true,
  });
  expect([job.requestedAt, job.holdUntil, job.dueAt].map(minuteOf)).toEqual([
    requestedAt,
    holdUntil,
    dueAt,
  ]);
  expect(await driver.get("/jobs")).toEqual([]);

  await desk.button("Offer").click();
  await desk.submit("Stop offering");
  await expect(desk.job).not.toContainText("Automatic offer");

  await desk.button("Turn into a tow").click();
  await expect(page.getByLabel("Drop-off address")).toBeFocused();
  await desk.fill({ "Drop-off address": "75GRMMG3+H6" });
  await page.getByRole("listbox").getByRole("option", { name: "Pin" }).click();
  await desk.submit("Save");
  await expect(desk.job.getByRole("row", { name: "Edited" })).toContainText(
    /^Edited Drop-off: \(empty\) → 75GRMMG3\+H6 \(20\.676\d*, -103\.346\d*\) By Harbour Towing/,
  );
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).service).toBe("tow");
});
