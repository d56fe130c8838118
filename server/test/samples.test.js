import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { advance } from "./checks.js";
import { clientFor, dispatchFor, signIn } from "../../testing/client.js";
import { SAMPLES, serveSample } from "../../testing/released.js";
import { openSocket } from "../../testing/socket.js";

const releases = readdirSync(SAMPLES).flatMap((name) => name.match(/^.+(?=\.sqlite\.gz$)/) ?? []);
assert.ok(releases.length > 0);

/** `now` without the fields that have been added since `then`. */
const asKnownThen = (now, then) => {
  if (!now || !then || typeof then !== "object") return now;
  if (Array.isArray(now)) return now.map((item, n) => asKnownThen(item, then[n]));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, asKnownThen(now[key], then[key])]),
  );
};

// A job's offers were listed by username, and now are in the order asked.
const byDriver = (answer) =>
  JSON.parse(JSON.stringify(answer), (name, value) =>
    name === "offers" ? value.toSorted((a, b) => a.driverId.localeCompare(b.driverId)) : value,
  );

for (const release of releases) {
  test(`the data of release ${release} opens whole, and work goes on`, async (t) => {
    const { server, sample } = await serveSample(release);
    t.after(server.close);
    const { dispatchKey, driver, otherTokens, jobId, waybillId, answers } = sample;

    const tokens = { driver: driver.accessToken, dispatch: dispatchKey, ...otherTokens };
    for (const [caller, byPath] of Object.entries(answers)) {
      for (const [path, then] of Object.entries(byPath)) {
        const now = await clientFor(server.url, tokens[caller]).get(path);
        assert.deepEqual(asKnownThen(byDriver(now), byDriver(then)), byDriver(then), path);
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
    const dispatch = dispatchFor(server.url, { dispatchKey });
    assert.equal((await dispatch.get("/dispatch/me")).access, "owner");
    assert.ok((await dispatch.events()).some((event) => event.jobId === jobId));
  });
}
