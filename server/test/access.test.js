import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { test } from "node:test";
import { expectOutcome, outcomeOf, pluck, sharedServer } from "./checks.js";
import { documentedCalls, setScene } from "./scene.js";

const routes = [];
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.get("/forgotten", async () => "A route that does not say who may call it");
  fastify.addHook("onRoute", (route) => void routes.push(route));
});

const server = await sharedServer();
const [mine, theirs] = [await setScene(server), await setScene(server)];

const table = routes.flatMap(({ method, url, config }) =>
  [method].flat().map((verb) => {
    const path = url.replace(/:(\w+)/g, "{$1}");
    return { method: verb, path, line: `${verb} ${path}`, access: config?.access };
  }),
);
const calls = table.filter(({ method }) => method !== "HEAD");
const closed = calls.filter(({ access }) => access !== "public");
const isPage = ({ path }) => /^\/(app|desk|docs|map)\b|\/$/.test(path);

const expectEach = async (chosen, token, outcome) => {
  assert.ok(chosen.length > 0);
  for (const call of chosen) {
    const answer = await mine.send({ ...mine.requestFor(call), token });
    assert.equal(outcomeOf(answer), outcome, call.line);
  }
};
const forRecordsOf = (access) =>
  closed.filter((call) => call.access === access && call.path.includes("{id}"));

test("only sign-in, health, links and pages are public", () => {
  const open = calls.filter((call) => call.access === "public" && !isPage(call));
  assert.deepEqual(pluck(open, "line").sort(), [
    "GET /health",
    "GET /share/{token}",
    "GET /share/{token}/state",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/refresh",
  ]);
  for (const { path, access } of closed) {
    assert.equal(access, path.startsWith("/dispatch/") ? "dispatch" : "driver", path);
  }
});

test("the reference describes every route but the pages, with who may call it", async () => {
  const describe = (list) => list.map(({ line, access }) => `${line} ${access}`).sort();
  const documented = await documentedCalls(server.url);
  assert.deepEqual(describe(documented), describe(calls.filter((call) => !isPage(call))));
});

test("a route that declares nothing is closed to everyone", async () => {
  for (const token of [undefined, ...Object.values(mine.tokens)]) {
    await expectEach([{ method: "GET", path: "/forgotten" }], token, "401 unauthorized");
  }
});

test("every closed route refuses no token, and every token that is not a bearer", async () => {
  for (const token of [undefined, "made-up", mine.driver.dataToken, mine.driver.refreshToken]) {
    await expectEach(closed, token, "401 unauthorized");
  }
  const heads = table.filter(({ method, access }) => method === "HEAD" && access !== "public");
  await expectEach(heads, undefined, "401");
});

test("a driver's token opens no dispatch route, and a dispatch key no driver's", async () => {
  for (const [kind, token] of Object.entries(mine.tokens)) {
    const others = closed.filter(({ access }) => access !== kind);
    await expectEach(others, token, "401 unauthorized");
  }
});

const OWNERS_CALLS = /^\w+ \/dispatch\/keys|^PATCH \/dispatch\/company/;
const ofDispatch = table.filter(({ access }) => access === "dispatch");

test("a read key reads all but the keys, and is refused every other call", async () => {
  const { dispatchKey: token } = await mine.dispatch.addKey("Accounts", "read");
  const before = await mine.dispatch.events();
  const mayRead = ({ line }) => /^(GET|HEAD)/.test(line) && !OWNERS_CALLS.test(line);
  for (const call of ofDispatch) {
    const request = mine.requestFor(call);
    const expected = mayRead(call) ? (await mine.send(request)).status : 403;
    const { status, body } = await mine.send({ ...request, token });
    assert.equal(status, expected, call.line);
    if (status === 403 && call.method !== "HEAD") assert.equal(body.code, "forbidden");
  }
  assert.deepEqual(await mine.dispatch.events(), before);
});

test("a dispatch key may do all but manage the keys and the company", async () => {
  const { dispatch, requestFor, send } = await setScene(server);
  const { dispatchKey: token } = await dispatch.addKey("Marta", "dispatch");
  for (const call of ofDispatch) {
    const { status } = await send({ ...requestFor(call), token });
    assert.notEqual(status, 401, call.line);
    assert.equal(status === 403, OWNERS_CALLS.test(call.line), call.line);
  }
});

test("another company's records do not exist, and are left as they were", async () => {
  const snapshot = () =>
    Promise.all(
      ["jobs", "drivers", "trucks"].map((list) => mine.dispatch.get(`/dispatch/${list}`)),
    );
  const before = await snapshot();
  for (const [kind, token] of Object.entries(theirs.tokens)) {
    await expectEach(forRecordsOf(kind), token, "404 not_found");
  }
  assert.deepEqual(await snapshot(), before);
  await expectOutcome(server.anyone.send("GET", `/share/${mine.ids.share}/state`), "200");
  await expectOutcome(
    theirs.dispatch.send("GET", `/dispatch/jobs?before=${mine.job.id}`),
    "404 not_found",
  );
});

test("no list holds another company's records", async () => {
  const lists = closed.filter(({ method, path }) => method === "GET" && !path.includes("{"));
  for (const call of lists) {
    const { body } = await expectOutcome(theirs.send(theirs.requestFor(call)), "200");
    for (const id of [mine.dispatch.id, ...Object.values(mine.ids)]) {
      assert.ok(!JSON.stringify(body).includes(id), call.line);
    }
  }
});

test("a colleague can neither see nor touch a driver's job", async () => {
  const colleague = await mine.dispatch.driverOnDuty();
  const aboutJob = forRecordsOf("driver").filter(({ path }) => !path.startsWith("/trucks"));
  await expectEach(aboutJob, colleague.accessToken, "404 not_found");
});

test("a disabled driver is refused on every driver's route", async () => {
  await mine.dispatch.patch(`/dispatch/drivers/${mine.driver.id}`, { active: false });
  const drivers = closed.filter(({ access }) => access === "driver");
  await expectEach(drivers, mine.tokens.driver, "403 account_disabled");
});
