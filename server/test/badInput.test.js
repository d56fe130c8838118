import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { expectInvalid, sharedServer } from "./checks.js";
import { pointAt } from "../../testing/client.js";
import { documentedCalls, setScene } from "./scene.js";
import { openSocket } from "../../testing/socket.js";

const SEED = Number(process.env.SEED ?? 20_270_106);
const RUNS = Number(process.env.RUNS ?? 25);

const server = await sharedServer({ rateLimitFactor: 100 });
const calls = await documentedCalls(server.url);

const oddText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom("", " ", "\0", "\ud800", "null", "__proto__", "' or 1=1 --", "x".repeat(3000)),
  fc.constantFrom("0000-01-01T00:00:00+23:59", "9999-12-31T23:59:60Z", "2026-02-30T10:00:00Z"),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);
const oddNumber = fc.oneof(fc.double(), fc.constantFrom(-1, -0, 0.4, 5e-324, 2 ** 31, 2 ** 63));
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** Either anything at all, or `sound` with one or two of `fields` spoilt. */
const spoilt = (sound, fields) =>
  fc.oneof(oddValue, {
    weight: 5,
    arbitrary: fc
      .dictionary(fc.constantFrom(...fields), oddValue, { minKeys: 1, maxKeys: 2 })
      .map((changes) => ({ ...sound, ...changes })),
  });

const bodiesLike = (body, { requestBody }) => {
  if (Buffer.isBuffer(body)) {
    return fc.uint8Array().map((tail) => Buffer.concat([body.subarray(0, tail[0] % 9), tail]));
  }
  const fields = requestBody?.content["application/json"].schema.properties;
  return fields ? spoilt(body, Object.keys(fields)) : oddValue;
};

const requestsLike = (request, { operation }) => {
  const inAddress = oddText.map((text) => encodeURIComponent(text.toWellFormed()));
  const names = (operation.parameters ?? []).filter((p) => p.in === "query").map((p) => p.name);
  const query = fc.array(fc.tuple(fc.constantFrom("unknown", ...names), inAddress), {
    maxLength: 2,
  });
  const [path, soundQuery] = request.address.split("?");
  const addresses = fc.oneof(
    query.map((pairs) => {
      const given = {
        ...Object.fromEntries(new URLSearchParams(soundQuery)),
        ...Object.fromEntries(pairs),
      };
      return `${path}?${Object.entries(given)
        .map((pair) => pair.join("="))
        .join("&")}`;
    }),
    inAddress.map((id) => request.address.replace(/[\w-]{36,}/, id)),
  );
  const byAddress = addresses.map((address) => ({ ...request, address }));
  if (request.method === "GET") return byAddress;
  const byBody = bodiesLike(request.body, operation).map((body) => ({ ...request, body }));
  return fc.oneof(byAddress, { weight: 4, arbitrary: byBody });
};

const check = (arbitrary, predicate, numRuns = RUNS) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED, numRuns });

const expectNoFault = ({ status, body }, what) =>
  assert.ok(status < 500 || body.code === "routing_unavailable", `${what}: ${status}`);

test("no request, however odd, is answered with a fault", async () => {
  let scene = await setScene(server);
  for (const call of calls) {
    await check(requestsLike(scene.requestFor(call), call), async (request) => {
      expectNoFault(await scene.send(request), call.line);
    });
    // These may have ended the session or the job, behind which nothing more would be tried.
    if (/PATCH \/dispatch\/drivers|cancel$/.test(call.line)) scene = await setScene(server);
  }
});

test("a number in an address is refused unless it is finite and within its bounds", async () => {
  const { requestFor, send } = await setScene(server);
  const isNumber = (parameter) => /number|integer/.test(parameter.schema.type);
  const numbers = calls.flatMap((call) =>
    (call.operation.parameters ?? []).filter(isNumber).map(({ name }) => [call, name]),
  );
  assert.ok(numbers.length >= 5);
  for (const [call, name] of numbers) {
    for (const value of ["1e999", "-1e999", "Infinity", "NaN", "1e300", " ", ""]) {
      const request = requestFor(call);
      const { pathname, searchParams } = new URL(request.address, server.url);
      searchParams.set(name, value);
      await expectInvalid(send({ ...request, address: `${pathname}?${searchParams}` }), name);
    }
  }
});

test("no number or time in a body is too large to be refused or stored", async () => {
  const EXTREMES = {
    integer: ["1e999", "1e300", "2147483648", "-1"],
    number: ["1e999", "-1e999", "1e300"],
    "date-time": ['"0000-01-01T00:00:00+23:59"', '"9999-12-31T23:59:59-23:59"'],
  };
  for (const call of calls) {
    const fields = call.operation.requestBody?.content["application/json"]?.schema.properties ?? {};
    const tries = Object.entries(fields).flatMap(([name, { type, format }]) =>
      (EXTREMES[format ?? type] ?? []).map((json) => [name, json]),
    );
    const scene = tries.length > 0 && (await setScene(server));
    for (const [name, json] of tries) {
      const request = scene.requestFor(call);
      const body = Buffer.from(
        JSON.stringify({ ...request.body, [name]: "?" }).replace('"?"', json),
      );
      const headers = { "content-type": "application/json" };
      expectNoFault(
        await scene.send({ ...request, body, headers }),
        `${call.line} ${name}=${json}`,
      );
    }
  }
});

test("every point of an odd batch is accounted for, and what is stored can be read", async () => {
  const { dispatch, driver, job } = await setScene(server);
  const sound = pointAt(Date.now(), { driverId: driver.id, jobId: job.id });
  const point = fc.uuid().chain((id) => spoilt({ ...sound, id }, Object.keys(sound)));
  await check(
    fc.array(point, { maxLength: 15, size: "max" }),
    async (points) => {
      const { accepted, duplicates, rejected } = await driver.post("/locations/batch", { points });
      assert.equal(accepted + duplicates + rejected.length, points.length);
    },
    RUNS * 4,
  );
  assert.ok((await dispatch.get(`/dispatch/jobs/${job.id}/track`)).length > 1);
  assert.ok((await dispatch.get("/dispatch/drivers"))[0].position);
});

test("every odd comment on the socket is acknowledged, and never with a fault", async () => {
  const { driver, job } = await setScene(server);
  const socket = await openSocket(server.url, driver.dataToken);
  const sound = { jobId: job.id, body: "Here", sentAt: new Date().toISOString() };
  const comment = fc.uuid().chain((id) => spoilt({ ...sound, id }, ["id", ...Object.keys(sound)]));
  await check(
    comment,
    async (payload) => {
      const { comment, error } = await socket.timeout(10_000).emitWithAck("comment", payload);
      assert.ok(comment || error.status < 500);
    },
    RUNS * 4,
  );
});
