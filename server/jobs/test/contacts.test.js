import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import Database from "better-sqlite3";
import { TRIP } from "../../../testing/client.js";
import { storeAsReleased } from "../../../testing/released.js";
import { startTestServer } from "../../../testing/server.js";
import { listen } from "../../../testing/socket.js";
import { scratchStore } from "../../../testing/stores.js";
import { sqliteFile } from "../../db/sqlite.js";
import { DAY_MS } from "../../http/times.js";
import { expectFields, expectOutcome, pluck, sharedServer } from "../../test/checks.js";
import { eraseOldContacts } from "../orders/contacts.js";

const server = await sharedServer({ isSweeping: false });
const { services } = server.app;
const NONE = { contactName: null, contactPhone: null };

const tablesWith = async (pattern) => {
  const names = [];
  for (const { name } of await services.db.introspection.getTables()) {
    const rows = await services.db.selectFrom(name).selectAll().execute();
    if (pattern.test(JSON.stringify(rows))) names.push(name);
  }
  return names.sort();
};

// By another process, since closing a file here would drop SQLite's locks on it.
const filesWith = ({ source }, { dataDir } = server) =>
  spawnSync("grep", ["-rliE", source, dataDir], { encoding: "utf8" }).stdout;

test("an erased contact is in no table or file, whatever the job has been through", async () => {
  const { dispatch, url } = server;
  const [first, second] = [await dispatch.driverOnDuty(), await dispatch.driverOnDuty()];
  const contact = { contactName: "Quetzalli", contactPhone: "5587650199001" };
  const order = { ...TRIP, reference: "J", ...contact, offerTo: [first.id] };
  const key = { "idempotency-key": "once" };
  const { id } = await dispatch.post("/dispatch/jobs", order, key);
  const path = `/dispatch/jobs/${id}`;
  const { revision } = await first.post(`/jobs/${id}/accept`);
  await dispatch.patch(path, { contactName: "Xochitl", notes: "Gate 2" });
  await first.step(id, "en_route", { revision });
  await dispatch.post(`${path}/reassign`, { reason: "Fire", offerTo: [second.id] }, key);
  await second.post(`/jobs/${id}/accept`);
  const traces = /quetzalli|xochitl|5587650199001/i;
  assert.deepEqual(await tablesWith(traces), ["firstAnswers", "jobs", "logEntries"]);

  const [desk, phone] = [await listen(url, dispatch), await listen(url, second)];
  for (let sent = 0; sent < 2; sent++) {
    await expectOutcome(dispatch.send("DELETE", `${path}/contact`), "204");
  }
  assert.deepEqual([await tablesWith(traces), filesWith(traces)], [[], ""]);
  for (const socket of [desk, phone]) expectFields(await socket.next("job:updated"), NONE);
  expectFields(await dispatch.post("/dispatch/jobs", order, key), { id, ...NONE });
  const log = await dispatch.get(`${path}/log`);
  assert.deepEqual(pluck(log.slice(-2), "kind"), ["step", "contact_erased"]);
  assert.equal(log.find(({ kind }) => kind === "edited").changes.notes.new, "Gate 2");
});

test("with a period set, a contact goes that long after its job ended, also one only in the log", async () => {
  const [dispatch, other] = [await server.newCompany(), await server.newCompany()];
  await dispatch.patch("/dispatch/company", { keepContactsDays: 10 });
  const cancel = (company, { id }) => company.post(`/dispatch/jobs/${id}/cancel`, { reason: "No" });
  const add = (company, contactName) => company.offer([], { contactName });
  const cleared = await add(dispatch, "Citlali");
  await dispatch.patch(`/dispatch/jobs/${cleared.id}`, NONE);
  await cancel(dispatch, cleared);
  for (let n = 0; n < 21; n++) await cancel(dispatch, await add(dispatch, "Citlali"));
  await cancel(other, await add(other, "For ever"));
  const [recent] = [await add(dispatch, "Recent"), await add(dispatch, "Open")];
  server.travel(DAY_MS);
  await cancel(dispatch, recent);
  server.travel(9 * DAY_MS);

  await eraseOldContacts(services);
  assert.deepEqual([await tablesWith(/citlali/i), filesWith(/citlali/)], [[], ""]);
  const names = async (company) => pluck(await company.get("/dispatch/jobs"), "contactName");
  assert.deepEqual((await names(dispatch)).filter(Boolean), ["Open", "Recent"]);
  assert.deepEqual(await names(other), ["For ever"]);
});

const ON_SQLITE = { skip: Boolean(server.store.databaseUrl) };

test("what an earlier release overwrote is gone from its file", ON_SQLITE, async (t) => {
  const store = await scratchStore();
  await storeAsReleased(store, {});
  const name = "Yaretzi ".repeat(100_000);
  new Database(sqliteFile(store.dataDir))
    .exec(`create table old as select '${name}' as name; drop table old`)
    .close();
  assert.notEqual(filesWith(/yaretzi/, store), "");
  const upgraded = await startTestServer({ store });
  t.after(upgraded.close);
  await upgraded.app.services.sweep.run();
  assert.equal(filesWith(/yaretzi/, store), "");
});

test("an erasure during a backup is finished by the sweep", ON_SQLITE, async () => {
  const { id } = await server.dispatch.offer([], { contactName: "Itzayana" });
  const backup = new Database(sqliteFile(server.dataDir)).exec("begin; select * from jobs");
  await server.dispatch.delete(`/dispatch/jobs/${id}/contact`);
  assert.notEqual(filesWith(/itzayana/), "");
  backup.close();
  await services.sweep.run();
  assert.equal(filesWith(/itzayana/), "");
});
