import assert from "node:assert/strict";
import { test } from "node:test";
import { sharedServer } from "./checks.js";

const { app, dispatch, anyone } = await sharedServer({ hashCost: undefined });
const { db } = app.services;

test("passwords are Argon2id at OWASP's cost, each with its own salt", async () => {
  await Promise.all([dispatch.addDriver(), dispatch.addDriver()]);
  const [first, second] = await db.selectFrom("drivers").select("passwordHash").execute();
  assert.match(first.passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  assert.notEqual(first.passwordHash, second.passwordHash);
});

test("no table holds a password, token, key or link", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const headers = { "idempotency-key": "k" };
  const account = { username: "luis", password: "issued with a key", displayName: "Luis" };
  await dispatch.post("/dispatch/drivers", account, headers);
  const link = await dispatch.post(`/dispatch/jobs/${job.id}/share`, {}, headers);
  const { key } = await dispatch.post("/dispatch/keys", { name: "Marta", access: "read" }, headers);
  await anyone.send("POST", "/auth/login", { username: "typed-in-the-wrong-field", password: "x" });

  let stored = "";
  for (const { name } of await db.introspection.getTables()) {
    stored += JSON.stringify(await db.selectFrom(name).selectAll().execute());
  }
  assert.ok(stored.includes(driver.username));
  const { password, accessToken, refreshToken, dataToken } = driver;
  const secrets = [password, accessToken, refreshToken, dataToken, dispatch.dispatchKey, key];
  for (const secret of [...secrets, account.password, link.token, "typed-in-the-wrong-field"]) {
    assert.ok(!stored.includes(secret), secret);
  }
});
