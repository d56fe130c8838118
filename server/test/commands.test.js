import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import { after, test } from "node:test";
import { Webhook } from "standardwebhooks";
import { openDatabase } from "../db/open.js";
import { expectFields, expectOutcome, pluck, times } from "./checks.js";
import { startReceiver } from "./receiver.js";
import { clientFor, dispatchFor } from "../../testing/client.js";
import { addCompanyTo, freePort, serve, towing } from "../../testing/command.js";
import { eventually, listen, openSocket } from "../../testing/socket.js";
import { scratchStore } from "../../testing/stores.js";

const store = await scratchStore();
const server = await serve([], {
  TOWING_DATA: store.dataDir,
  TOWING_DATABASE_URL: store.databaseUrl ?? "",
  TOWING_ACCESS_SECONDS: "3600",
  TOWING_HOST: "",
});
after(() => server.stop().then(store.remove));

const expectFailure = async (args, message) => {
  const { code, stderr } = await towing(args);
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /\n\s+at /, "no stack trace");
  return stderr;
};

test("serve listens on loopback, takes its options from the environment and holds no demo", async () => {
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
  assert.deepEqual(await clientFor(server.url).get("/health"), { ok: true });
  await expectFailure(["company", "rotate-key", "any", ...store.args], /there are none/);
  const { expiresAt } = await dispatchFor(server.url, await addCompanyTo(store)).driverOnDuty();
  assert.equal(Math.round((Date.parse(expiresAt) - Date.now()) / 600_000), 6);
});

test("company add prints one line of JSON, whose key works at once", async () => {
  const { code, stdout } = await towing(["company", "add", " Grúas Norte ", ...store.args]);
  assert.equal(code, 0);
  assert.match(stdout, /^\{"id":"[\w-]+","name":"Grúas Norte","dispatchKey":"[\w-]{43}"\}\n$/);
  assert.deepEqual(await dispatchFor(server.url, JSON.parse(stdout)).get("/dispatch/jobs"), []);
  await expectFailure(["company", "add", " ", ...store.args], /needs a name/);
});

test("rotate-key shuts out the old key, open sockets included, and nobody else", async () => {
  const old = dispatchFor(server.url, await addCompanyTo(store, "Leaky Towing"));
  const driver = await old.driverOnDuty();
  const [desk, phone] = [await listen(server.url, old), await listen(server.url, driver)];
  const { stdout } = await towing(["company", "rotate-key", "leaky towing", ...store.args]);

  await expectOutcome(old.send("GET", "/dispatch/drivers"), "401 unauthorized");
  await desk.next("disconnect");
  await assert.rejects(openSocket(server.url, old.dispatchKey));
  const drivers = await dispatchFor(server.url, JSON.parse(stdout)).get("/dispatch/drivers");
  assert.deepEqual(pluck(drivers, "id"), [driver.id]);
  assert.deepEqual(await phone.rest(), []);
});

const printedBy = async (...args) => JSON.parse((await towing([...args, ...store.args])).stdout);

test("keys are added, listed and revoked by name, but never the last owner's", async () => {
  const { id } = await addCompanyTo(store, "Keyed Towing");
  const { key, ...marta } = await printedBy("key", "add", "keyed towing", "Marta");
  assert.equal(marta.access, "dispatch");
  const desk = await listen(server.url, { dispatchKey: key });
  assert.deepEqual((await printedBy("key", "list", id))[1], marta);
  await expectFailure(["key", "revoke", id, "Keyed Towing", ...store.args], /last owner key/);

  assert.deepEqual(await printedBy("key", "revoke", id, "marta"), marta);
  await expectOutcome(clientFor(server.url, key).send("GET", "/dispatch/me"), "401 unauthorized");
  await desk.next("disconnect");
});

test("a webhook that is added beside a running server gets its events, until it is removed", async (t) => {
  const dispatch = dispatchFor(server.url, await addCompanyTo(store, "Hooked Towing"));
  const receiver = await startReceiver(t, (response) => response.writeHead(503).end());
  const { url } = receiver;
  const add = ["webhook", "add", "Hooked Towing"];
  await expectFailure([...add, url.replace("http", "ftp"), ...store.args], /Give an http/);
  const { id, secret } = await printedBy(...add, url);
  const truck = await dispatch.addTruck();
  const { body, headers } = await eventually(() => receiver.posts[0]);
  assert.equal(new Webhook(secret).verify(body, headers).truckId, truck.id);

  const [listed] = await printedBy("webhook", "list");
  expectFields(listed, { id, url, behind: 1, secret: undefined });
  assert.deepEqual(await printedBy("webhook", "remove", id), { id, url });
  await expectFailure(["webhook", "remove", dispatch.id, url, ...store.args], /there are none/);
});

test("commands that start together on an empty database all migrate it safely", async (t) => {
  const empty = await scratchStore();
  t.after(empty.remove);
  const runs = times(4, (n) => towing(["company", "add", `Company ${n}`, ...empty.args]));
  assert.deepEqual(pluck(await Promise.all(runs), "stderr"), ["", "", "", ""]);
});

test("a busy port, or a bad option, is explained", async (t) => {
  const [{ port }, other] = [new URL(server.url), await scratchStore()];
  t.after(other.remove);
  await expectFailure(["serve", "--port", port, ...other.args], RegExp(`Port ${port} is in use`));
  const mistyped = `${other.dataDir}/nowhere`;
  await expectFailure(["company", "rotate-key", "any", "--data", mistyped], /Check --data/);
  assert.ok(!existsSync(mistyped));
  await expectFailure(["serve", "--port", "eighty"], /whole number from 0 to 65535/);
  await expectFailure(["serve", "--database-url", "towing"], /must look like postgres:/);
});

test("a second server on one SQLite folder is refused, until the first has died", async (t) => {
  const folder = await scratchStore(null);
  const first = await serve(folder.args);
  t.after(() => first.stop().then(folder.remove));
  await expectFailure(["serve", "--port", "0", ...folder.args], /Another server is using/);
  assert.ok((await addCompanyTo(folder)).dispatchKey);
  assert.equal((await towing(["backup", `${folder.dataDir}/copy`, ...folder.args])).code, 0);
  await first.stop("SIGKILL");
  assert.equal((await (await serve(folder.args)).stop()).code, 0);
});

test("a database that cannot be reached is named, without its password", async () => {
  const place = `127.0.0.1:${await freePort()}`;
  const args = ["serve", "--database-url", `postgres://towing:hunter2@${place}/fleet`];
  const stderr = await expectFailure(args, RegExp(`"fleet" at ${place}: it does not answer`));
  assert.doesNotMatch(stderr, /hunter2/);
});

test("a database from a newer release is refused", async (t) => {
  const newer = await scratchStore();
  t.after(newer.remove);
  const { db } = await openDatabase({ ...newer, log: console });
  const migration = { name: "999-future", timestamp: "2999-01-01T00:00:00.000Z" };
  await db.insertInto("kysely_migration").values(migration).execute();
  await db.destroy();
  await expectFailure(["serve", "--port", "0", ...newer.args], /a newer release of towing/);
});

test("backup refuses a folder with no database, and points PostgreSQL to pg_dump", async (t) => {
  const empty = await scratchStore(null);
  t.after(empty.remove);
  const backup = ["backup", `${empty.dataDir}/copy`, ...empty.args];
  await expectFailure(backup, /There is no database/);
  await expectFailure([...backup, "--database-url", "postgres://"], /pg_dump/);
  assert.deepEqual(readdirSync(empty.dataDir), []);
});
