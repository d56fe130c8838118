import assert from "node:assert/strict";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { sqliteFile } from "../db/sqlite.js";
import { advance } from "./checks.js";
import { clientFor, signIn } from "../../testing/client.js";
import { startTestServer } from "../../testing/server.js";
import { openSocket } from "../../testing/socket.js";

const FOLDER = new URL("samples/", import.meta.url);
const read = (name) => readFileSync(new URL(name, FOLDER));
const releases = readdirSync(FOLDER).flatMap((name) => name.match(/^.+(?=\.sqlite\.gz$)/) ?? []);
assert.ok(releases.length > 0);

/** `now` without the fields that have been added since `then`. */
const asKnownThen = (now, then) => {
  if (!now || !then || typeof then !== "object") return now;
  if (Array.isArray(now)) return now.map((item, n) => asKnownThen(item, then[n]));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, asKnownThen(now[key], then[key])]),
  );
};

for (const release of releases) {
  test(`the data of release ${release} opens whole, and work goes on`, async (t) => {
    const { madeAt, dispatchKey, driver, otherTokens, jobId, waybillId, answers } = JSON.parse(
      read(`${release}.json`),
    );
    const server = await startTestServer({
      databaseUrl: undefined,
      now: () => madeAt,
      prepare: (dataDir) =>
        writeFileSync(sqliteFile(dataDir), gunzipSync(read(`${release}.sqlite.gz`))),
    });
    t.after(server.close);

    const tokens = { driver: driver.accessToken, dispatch: dispatchKey, ...otherTokens };
    for (const [caller, byPath] of Object.entries(answers)) {
      for (const [path, then] of Object.entries(byPath)) {
        const now = await clientFor(server.url, tokens[caller]).get(path);
        assert.deepEqual(asKnownThen(now, then), then, path);
      }
    }
    await server.anyone.post("/auth/refresh", { refreshToken: driver.refreshToken });
    await openSocket(server.url, driver.dataToken);
    const phone = await signIn(server.url, driver);
    const [{ sizeBytes }] = answers.driver[`/jobs/${jobId}/waybills`];
    const file = await phone.get(`/waybills/${waybillId}/file`);
    assert.equal(file.length, sizeBytes);
    assert.match(String(file), /^%PDF-.*%%EOF\n$/s);
    const { status } = await advance(phone, await phone.get(`/jobs/${jobId}`), "completed");
    assert.equal(status, "completed");
  });
}
