import { distanceM, LIMITS, stopsOf } from "@tow/rules";
import { PDFDocument } from "pdf-lib";
import { pointAt } from "../testing/client.js";
import { expect, expectAccessible, townTest as test } from "./deskFixtures.js";
import { ROADSIDE, YARD } from "./town.js";

const POINT_EVERY_MS = 15_000;
const standingAt = ({ lat, lng }) => Array(16).fill({ lat, lng, speed: 0 });

/** The truck passes these places, and the server's clock keeps up. */
const drive = async (server, driver, job, places) => {
  const points = places.map((place) => {
    server.travel(POINT_EVERY_MS);
    return pointAt(server.now(), { jobId: job.id, ...place });
  });
  while (points.length > 0) {
    await driver.post("/locations/batch", { points: points.splice(0, LIMITS.pointsPerBatch) });
  }
};

const spacedOut = (places) =>
  places.reduce(
    (kept, place) => (distanceM(kept.at(-1), place) > 100 ? [...kept, place] : kept),
    [places[0]],
  );

test("a tow that changed trucks is corrected, and its sheet is one true page in either language", async ({
  page,
  desk,
  dispatch,
  server,
}, { outputDir }) => {
  await dispatch.patch("/dispatch/company", { phone: "55 5000 1000" });
  const ana = await dispatch.driverOnDuty({}, { unitNumber: "T-11" });
  const bo = await dispatch.driverOnDuty({ displayName: "Bo Chen" }, { unitNumber: "T-22" });
  const job = await dispatch.offer(ana, {
    reference: "AT-1001",
    client: "Atlas",
    notes: "Rude caller",
  });
  const path = `/dispatch/jobs/${job.id}`;
  const roadAhead = async () => spacedOut((await dispatch.get(`${path}/route`)).points);
  const take = async (driver, ...steps) => {
    for (const step of steps) await driver.step(job.id, step);
  };
  const [pickup] = stopsOf(job);
  const loaded = await roadAhead();
  const firstHalf = loaded.splice(0, loaded.length / 2);
  await ana.post(`/jobs/${job.id}/accept`);
  await take(ana, "en_route");
  await drive(server, ana, job, [{ lat: YARD.lat, lng: YARD.lng }]);
  const approach = await roadAhead();
  await drive(
    server,
    ana,
    job,
    approach.slice(
      0,
      approach.findIndex((place) => distanceM(place, pickup) < 120),
    ),
  );
  await drive(server, ana, job, standingAt(pickup));
  await take(ana, "on_scene", "loaded", "in_transit");
  await drive(server, ana, job, firstHalf);
  server.travel(20 * 60_000);

  await desk.open(job);
  await desk.button("Reassign").click();
  await expect(desk.dialog).toContainText("its truck last reported 20 min ago");
  await expect(page.getByLabel("Pickup coordinates")).toBeEmpty();
  const { lat, lng } = firstHalf.at(-1);
  await desk.fill({
    Reason: "Clutch gone",
    "Pickup address": "By the bridge",
    "Pickup coordinates": `${lat}, ${lng}`,
  });
  await desk.dialog.getByLabel("Bo Chen").check();
  await desk.submit("Reassign");
  await bo.post(`/jobs/${job.id}/accept`);
  await take(bo, "en_route", "on_scene", "loaded", "in_transit");
  await drive(server, bo, job, loaded.slice(0, 3));
  server.travel(10 * 60_000);
  await dispatch.post(`${path}/steps`, { toStatus: "delivered", reason: "Phoned in" });
  await take(bo, "completed");

  await desk.button("Correct").click();
  await desk.fill({ Reason: "From the garage's receipt" });
  await desk.expectRefusal("Save", "Change at least one detail");
  await desk.fill({
    "Payer (optional)": "Seguros Atlas",
    "Received by (optional)": "R. Ortega",
    "Notes (optional)": "",
  });
  await desk.submit("Save");
  await expect(desk.job.getByRole("row", { name: "Corrected" })).toContainText(
    "Payer: Atlas → Seguros Atlas",
  );
  await expect(desk.region("Trip")).toContainText(`First pickup${job.pickupAddress}`);

  await desk.button("Job sheet").click();
  await expect(desk.job).toContainText(`Pickup${job.pickupAddress}Hand-overBy the bridge`);
  await expect(desk.job).toContainText(/AT-1001.*Harbour Towing.*Received byR. Ortega/);
  await expect(desk.job).not.toContainText("Rude caller");
  const contact = desk.job.getByRole("row", { name: "Time to contact" }).getByRole("cell");
  const [tapped, observed] = (await contact.allTextContents()).map((text) => parseInt(text));
  expect(tapped - observed).toBeGreaterThanOrEqual(3);
  await expect(desk.region("Report")).toContainText(
    /Driven loaded[\d.]+ km, of which .* estimated/,
  );
  await expect(desk.region("Trucks and drivers")).toContainText(
    /Ana López T-11.*Hand-over.*Bo Chen T-22.*By dispatch/,
  );
  await expect(desk.region("Corrections")).toContainText(/Atlas → Seguros Atlas.*garage's receipt/);

  const expectOnePage = async (format) => {
    const printed = await page.pdf({ format, path: `${outputDir}/${format}.pdf` });
    expect((await PDFDocument.load(printed)).getPageCount()).toBe(1);
  };
  await expectOnePage("A4");
  await expectAccessible(page);
  await desk.button("Español").click();
  await expect(desk.job).toContainText(/Hoja de servicio.*Recibió/);
  await expectOnePage("Letter");

  for (let count = 1; count <= 6; count++) {
    const vehicleDesc = `Nissan Versa 2022 gris Oxford, placas JMX-12-3${count}`;
    await dispatch.post(`${path}/corrections`, { vehicleDesc, reason: "Placas mal capturadas" });
  }
  await expect(desk.region("Correcciones")).toContainText("JMX-12-36");
  await expectOnePage("Letter");
});

test("a roadside job has four steps to record, and no drop-off or load on its sheet", async ({
  desk,
  dispatch,
}) => {
  const driver = await dispatch.driverOnDuty();
  const job = await dispatch.offer(driver, ROADSIDE);
  await driver.post(`/jobs/${job.id}/accept`);
  for (const step of ["en_route", "on_scene"]) await driver.step(job.id, step);
  await desk.open(job);
  await desk.button("Record step").click();
  await desk.fill({ Reason: "Phoned in" });
  await desk.submit("Record step");
  await desk.button("Job sheet").click();
  await expect(desk.job).toContainText(/Roadside · Completed.*Left the pickup.*By dispatch/);
  await expect(desk.job).not.toContainText(/drop-off|loaded/i);
});
