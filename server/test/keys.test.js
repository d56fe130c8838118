import assert from "node:assert/strict";
import { test } from "node:test";
import { listen, openSocket } from "../../testing/socket.js";
import { expectFields, expectOutcome, pluck, sharedServer, tally } from "./checks.js";

const { url, newCompany } = await sharedServer();

test("a company starts with an owner's key in its own name, and each key can read what it is", async () => {
  const owner = await newCompany();
  expectFields(await owner.get("/dispatch/me"), { name: "Harbour Towing", access: "owner" });
  const reader = await owner.addKey(" Accounts ", "read");
  const { key, ...listed } = reader.key;
  assert.match(key, /^[\w-]{43}$/);
  expectFields(listed, { name: "Accounts", access: "read" });
  assert.deepEqual(await reader.get("/dispatch/me"), listed);
  assert.deepEqual(await owner.get("/dispatch/keys"), [listed, await owner.get("/dispatch/me")]);
});

test("revoking shuts out that key and its sockets, and nobody else", async () => {
  const owner = await newCompany();
  const [marta, luis] = [await owner.addKey("Marta"), await owner.addKey("Luis", "read")];
  const [hers, his] = [await listen(url, marta), await listen(url, luis)];
  await owner.delete(`/dispatch/keys/${marta.key.id}`);

  assert.equal(await hers.next("disconnect"), "io server disconnect");
  await expectOutcome(marta.send("GET", "/dispatch/jobs"), "401 unauthorized");
  await assert.rejects(openSocket(url, marta.dispatchKey), /Sign in again/);
  await owner.addTruck();
  assert.deepEqual(await his.rest(), ["truck:updated"]);
  assert.deepEqual(pluck(await owner.get("/dispatch/keys"), "name"), ["Harbour Towing", "Luis"]);
  await expectOutcome(owner.send("DELETE", `/dispatch/keys/${marta.key.id}`), "404 not_found");
});

test("a company keeps an owner, also when two revoke themselves at once", async () => {
  const first = await newCompany();
  const leave = (client, { id }) => client.send("DELETE", `/dispatch/keys/${id}`);
  const firstKey = await first.get("/dispatch/me");
  await first.addKey("Marta");
  await expectOutcome(leave(first, firstKey), "409 last_owner_key");

  const second = await first.addKey("Rosa", "owner");
  const outcomes = await tally([leave(first, firstKey), leave(second, second.key)]);
  assert.deepEqual(outcomes, { 204: 1, "409 last_owner_key": 1 });
});

test("a repeated call gives its caller the same key, and another owner none", async () => {
  const owner = await newCompany();
  const other = await owner.addKey("Rosa", "owner");
  const call = ["/dispatch/keys", { name: "Marta", access: "read" }, { "idempotency-key": "1" }];
  const first = await owner.post(...call);
  assert.deepEqual(await owner.post(...call), first);
  await expectOutcome(other.send("POST", ...call), "422 idempotency_mismatch");
  assert.equal((await owner.get("/dispatch/keys")).length, 3);
});
