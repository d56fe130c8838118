import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIP } from "../../../testing/client.js";
import { DAY_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { expectInvalid, pluck, sharedServer, times } from "../../test/checks.js";
import { spanOf } from "../lists/span.js";

const server = await sharedServer();

const newDesk = async () => {
  const dispatch = await server.newCompany();
  const ask = (query) => dispatch.send("GET", `/dispatch/jobs?${new URLSearchParams(query)}`);
  return {
    ...{ dispatch, ask },
    add: (reference, fields) => dispatch.offer([], { reference, ...fields }),
    cancel: ({ id }) => dispatch.post(`/dispatch/jobs/${id}/cancel`, { reason: "Car started" }),
    find: async (query) => pluck((await ask(query)).body, "reference"),
  };
};

test("a job is found by its reference, vehicle or addresses, as people type them", async () => {
  const { dispatch, add, find } = await newDesk();
  await add("GNP-2041", {
    vehicleDesc: "Jetta, NXR-48-21",
    pickupAddress: "Av. Álvaro Obregón 12",
  });
  const other = await add("100%", { dropAddress: "Taller Peña" });
  for (const q of [
    "gnp 2041",
    "nxr4821",
    "NXR 48–21",
    "av alvaro obregon",
    "2041 Jetta",
    "obregon, nxr",
  ]) {
    assert.deepEqual(await find({ q }), ["GNP-2041"], q);
  }
  for (const q of ["PEÑA", "pena", "%"]) assert.deepEqual(await find({ q }), ["100%"], q);
  for (const q of ["_", "!", "Jetta Peña", "'"]) assert.deepEqual(await find({ q }), [], q);
  assert.equal((await find({ q: " " })).length, 2);
  await dispatch.patch(`/dispatch/jobs/${other.id}`, { ...TRIP, dropAddress: "Corralón" });
  assert.deepEqual([await find({ q: "pena" }), await find({ q: "corralon" })], [[], ["100%"]]);
});

test("a job is found by its contact, its client, and every driver and truck that it has had", async () => {
  const { dispatch, add, find } = await newDesk();
  const first = await dispatch.driverOnDuty(
    { displayName: "Inés Quiroz-Vega" },
    { unitNumber: "Grúa 77" },
  );
  const second = await dispatch.driverOnDuty({ displayName: "Félix Ortiz" }, { plate: "KZ-9090" });
  const details = {
    contactName: "Sra. Núñez",
    contactPhone: "+52 (55) 8765-0199",
    client: "Zúrich",
  };
  const { id } = await dispatch.offer(first, { reference: "wanted", ...details });
  await add("other");
  await first.post(`/jobs/${id}/accept`);
  assert.deepEqual(await find({ q: "ines" }), ["wanted"]);
  await dispatch.post(`/dispatch/jobs/${id}/reassign`, { reason: "Fire", offerTo: [second.id] });
  await second.post(`/jobs/${id}/accept`);
  await dispatch.patch(`/dispatch/drivers/${second.id}`, { displayName: "Félix Ortega" });
  const queries = [
    "nunez sra",
    "5587650199",
    "(55) 8765",
    "zurich versa",
    "vega ines",
    "ortega",
    "grua 77",
    "kz9090 felix",
  ];
  for (const q of queries) assert.deepEqual(await find({ q }), ["wanted"], q);
  await add("local", { contactPhone: "33 1234-5678" });
  for (const q of ["+523312345678", "+52 1 (33) 1234 5678", "+52 33 1234 5678"]) {
    assert.deepEqual(await find({ q }), ["local"], q);
  }
  for (const q of ["ortiz", "felix other"]) assert.deepEqual(await find({ q }), [], q);
});

test("a short number is found as a number, and not among the digits of a longer one", async () => {
  const { add, find } = await newDesk();
  await add("fifth", { pickupAddress: "Calle 5, Centro" });
  await add("ninth", { pickupAddress: "Calle 9, Centro", contactPhone: "5512345678" });
  for (const q of ["calle 5", "5 calle", "centro 5"])
    assert.deepEqual(await find({ q }), ["fifth"], q);
  for (const q of ["centro 55 1234", "56 78", "78"])
    assert.deepEqual(await find({ q }), ["ninth"], q);
});

test("a day is the local one of the zone that is named, however long it is", async () => {
  const { ask } = await newDesk();
  const dayIn = (timeZone, day) =>
    Object.values(spanOf({ from: day, to: day, timeZone })).map(toIso);
  assert.deepEqual(dayIn("america/mexico_city", "2026-12-10"), [
    "2026-12-10T06:00:00.000Z",
    "2026-12-11T05:59:59.999Z",
  ]);
  assert.deepEqual(dayIn("Europe/Madrid", "2026-10-25"), [
    "2026-10-24T22:00:00.000Z",
    "2026-10-25T22:59:59.999Z",
  ]);
  // This day has no midnight.
  assert.deepEqual(dayIn("America/Santiago", "2026-09-06"), [
    "2026-09-06T04:00:00.000Z",
    "2026-09-07T02:59:59.999Z",
  ]);
  await expectInvalid(ask({ from: "2026-12-10", timeZone: "Mexico" }), "timeZone");
});

test("from and to bound creation, as times or as whole days", async () => {
  const { add, ask, find } = await newDesk();
  const jobs = [];
  for (const reference of ["a", "b", "c"]) {
    jobs.push(await add(reference));
    server.travel(DAY_MS);
  }
  const { createdAt } = jobs[1];
  const day = createdAt.slice(0, 10);
  assert.deepEqual(await find({ from: createdAt }), ["c", "b"]);
  assert.deepEqual(await find({ to: createdAt, status: "offered" }), ["b", "a"]);
  assert.deepEqual(await find({ from: day, to: day }), ["b"]);
  assert.deepEqual(await find({ from: createdAt, before: jobs[2].id }), ["b"]);
  assert.deepEqual(await find({ from: toIso(server.now()) }), []);
  await expectInvalid(ask({ from: createdAt, to: jobs[0].createdAt }), "from");
  for (const to of ["yesterday", "2027-13-01", "2027-02-31"])
    await expectInvalid(ask({ to }), "to");
});

test("ended jobs can be listed by when they ended, a page at a time", async () => {
  const { add, ask, cancel, find } = await newDesk();
  const [a, b, c, open] = [await add("a"), await add("b"), await add("c"), await add("open")];
  for (const job of [b, c, a]) {
    server.travel(MINUTE_MS);
    await cancel(job);
  }
  for (const filter of [{}, { status: "completed,cancelled" }, { updatedSince: a.createdAt }]) {
    assert.deepEqual(await find({ ...filter, sort: "ended" }), ["a", "c", "b"]);
    assert.deepEqual(await find({ ...filter, sort: "ended", before: a.id, limit: 1 }), ["c"]);
  }
  await expectInvalid(ask({ sort: "ended", before: open.id }), "before");
});

test("a search goes through thousands of jobs, and misses none between its stretches", async () => {
  const { add, cancel, find } = await newDesk();
  const { id } = await cancel(await add("model"));
  const { db } = server.app.services;
  const model = await db.selectFrom("jobs").selectAll().where("id", "=", id).executeTakeFirst();
  const wanted = [0, 3998, 3999, 4000, 4001, 4002, 4499];
  const copies = times(4500, (n) => ({
    ...{ ...model, id: `${id}-${n}`, seq: -n, reference: `${n}` },
    searchText: wanted.includes(n) ? "needle" : "hay",
  }));
  while (copies.length > 0) await db.insertInto("jobs").values(copies.splice(0, 500)).execute();
  for (const sort of ["created", "ended"]) {
    assert.deepEqual(await find({ q: "needle", sort }), wanted.map(String));
    const page = await find({ q: "needle", sort, before: `${id}-0`, limit: 5 });
    assert.deepEqual(page, wanted.slice(1, 6).map(String));
  }
  assert.deepEqual(await find({ q: "needle", status: "cancelled" }), wanted.map(String));
  assert.deepEqual(await find({ q: "needle", status: "completed" }), []);
  const longAgo = { q: "needle", updatedSince: "2001-01-01T00:00:00Z" };
  assert.deepEqual(await find(longAgo), wanted.map(String));
});
