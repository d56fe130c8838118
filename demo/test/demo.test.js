import assert from "node:assert/strict";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { after, before, test } from "node:test";
import { distanceM } from "@tow/rules";
import { clientFor, signIn } from "../../testing/client.js";
import { scratchFolder } from "../../testing/server.js";
import { startDemo } from "../demo.js";
import { sampleJob } from "../page/sampleJob.js";

let dataDir, server, printed, setup, anyone, dispatch;
let travelledMs = 0;
const now = () => Date.now() + travelledMs;

const start = async () => {
  printed = "";
  server = await startDemo({ port: 0, dataDir, now, print: (text) => (printed += text) });
  anyone = clientFor(server.url);
  setup = await anyone.get("/demo/setup");
  dispatch = clientFor(server.url, setup.dispatchKey);
};

const restart = () => server.close().then(start);

before(async () => {
  dataDir = await scratchFolder();
  await start();
});

after(async () => {
  await server.close();
  fs.rmSync(dataDir, { recursive: true });
});

const spot = ({ lat, lng }) => ({ lat, lng });

test("listens on loopback, and prints addresses and credentials that work", async () => {
  assert.equal(server.app.server.address().address, "127.0.0.1");
  for (const page of ["/", "/app/", "/desk/", "/docs"])
    assert.ok(printed.includes(server.url + page));
  const password = printed.match(/Password +(\S+)/)[1];
  for (const username of printed.match(/Usernames +(.+)/)[1].split(", ")) {
    assert.equal((await signIn(server.url, { username, password })).username, username);
  }
  const trucks = await clientFor(server.url, printed.match(/Dispatch key +(\S+)/)[1]).get(
    "/dispatch/trucks",
  );
  assert.deepEqual(
    trucks.map((truck) => truck.attachedDriverId === null),
    [true, true, true, false, false, false],
  );
});

test("a second start keeps the town, the credentials and the sessions, and repairs accounts", async () => {
  const first = setup;
  const ana = await signIn(server.url, { username: "ana", password: setup.password });
  const ben = (await dispatch.get("/dispatch/drivers")).find(({ username }) => username === "ben");
  await dispatch.patch(`/dispatch/drivers/${ben.id}`, {
    password: "something else",
    active: false,
  });

  await restart();

  assert.deepEqual(setup, first);
  assert.doesNotMatch(printed, /Building/);
  assert.equal((await dispatch.get("/dispatch/trucks")).length, 6);
  assert.equal((await clientFor(server.url, ana.accessToken).get("/me")).driver.id, ana.id);
  assert.equal(
    (await signIn(server.url, { username: "ben", password: setup.password })).id,
    ben.id,
  );
});

test("refuses a folder that holds something else, and leaves it alone", async (t) => {
  const folder = await scratchFolder();
  t.after(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(path.join(folder, "real.sqlite"), "");
  await assert.rejects(startDemo({ port: 0, dataDir: folder }), /not the demo's folder/);
  assert.deepEqual(fs.readdirSync(folder), ["real.sqlite"]);
});

test("hands the credentials only to a page at a loopback name", async () => {
  const statusAs = (host) =>
    new Promise((resolve) => {
      http.get(`${server.url}/demo/setup`, { headers: { host } }, (answer) =>
        resolve(answer.resume().statusCode),
      );
    });
  assert.equal(await statusAs("localhost:8080"), 200);
  assert.equal(await statusAs("towing.example:8080"), 403);
  assert.equal(await statusAs("localhost.example"), 403);
});

test("every place in town can be driven to and from by road; off the map the way is straight", async () => {
  const { yard, breakdowns, garages } = setup.places;
  const road = (from, to) =>
    anyone.post("/demo/route", { jobId: "any", from: spot(from), to: spot(to) });
  for (const place of [...breakdowns, ...garages]) {
    for (const [from, to] of [
      [yard, place],
      [place, yard],
    ]) {
      const points = await road(from, to);
      assert.ok(points.length > 10, `${from.name} to ${to.name}`);
      assert.ok(distanceM(points.at(-2), to) < 5, `${to.name} is on a street`);
    }
  }
  assert.deepEqual(await road(yard, { lat: 19.4, lng: -99.1 }), [{ lat: 19.4, lng: -99.1 }]);
});

test("from the start it finds an address, and ranks trucks with a range", async () => {
  const [place] = await dispatch.get("/dispatch/places?q=35+mason+st");
  assert.deepEqual(spot(place), spot(setup.places.breakdowns[0]));
  const ranked = await dispatch.get(`/dispatch/nearest?${new URLSearchParams(spot(place))}`);
  assert.deepEqual(ranked.map(({ truck }) => truck.unitNumber).sort(), ["T-16", "T-18"]);
  for (const { lowSeconds, etaSeconds, highSeconds } of ranked) {
    assert.ok(lowSeconds > 0 && lowSeconds < etaSeconds && etaSeconds < highSeconds);
  }
});

test("estimates learn from a job driven by hand, and not from one that the simulated truck drove", async () => {
  const { places, password } = setup;
  const legsLearned = () => server.app.services.estimator.legsLearned(setup.companyId);
  const legs = await legsLearned();
  const ana = await signIn(server.url, { username: "ana", password });
  await ana.post(`/trucks/${(await ana.get("/trucks"))[0].id}/attach`);
  await ana.put("/me/duty", { onDuty: true });

  for (const isSimulated of [true, false]) {
    const trip = sampleJob({ places, position: places.yard, turn: 0, language: "en" });
    const { id } = await dispatch.post("/dispatch/jobs", { ...trip, offerTo: [ana.id] });
    const [from, to] = [spot(places.yard), { lat: trip.pickupLat, lng: trip.pickupLng }];
    await ana.post(`/jobs/${id}/accept`);
    await ana.step(id, "en_route", from);
    if (isSimulated) await anyone.post("/demo/route", { jobId: id, from, to });
    travelledMs += 200_000;
    await ana.step(id, "on_scene", to);
    await dispatch.post(`/dispatch/jobs/${id}/cancel`, { reason: "Started by itself" });
  }

  await restart();
  assert.equal(await legsLearned(), legs + 1);
});
