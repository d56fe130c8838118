import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { openSync } from "node:fs";
import { test } from "node:test";
import { sql } from "kysely";
import { expectOutcome } from "./checks.js";
import { AS_PDF, PDF, announceBody, clientFor, dispatchFor } from "../../testing/client.js";
import { CLI, addCompanyTo, freePort, serve } from "../../testing/command.js";
import { AS_PNG, PNG } from "../../testing/files.js";
import { startTestServer } from "../../testing/server.js";
import { eventually, listen, openSocket } from "../../testing/socket.js";
import { scratchStore } from "../../testing/stores.js";

const serveOneJob = async (t, env) => {
  const store = await scratchStore();
  const server = await serve(store.args, env);
  t.after(() => server.stop("SIGKILL").then(store.remove));
  const dispatch = dispatchFor(server.url, await addCompanyTo(store));
  return { server, dispatch, ...(await dispatch.driverOnJob()) };
};

const beginUpload = async ({ server, dispatch, job }) => {
  const address = `${server.url}/dispatch/jobs/${job.id}/waybills`;
  const headers = { ...AS_PDF, expect: "100-continue" };
  const upload = announceBody(address, dispatch.dispatchKey, PDF.length, headers);
  await once(upload.request, "continue");
  return upload;
};

test("SIGTERM answers what is under way, lets sockets come back, and exits with 0", async (t) => {
  const scene = await serveOneJob(t);
  const phone = await listen(scene.server.url, scene.driver);
  const [upload, stalled] = [await beginUpload(scene), await beginUpload(scene)];
  const ended = scene.server.stop("SIGTERM");
  // After any other reason, Socket.IO's client would not reconnect by itself.
  assert.equal(await phone.next("disconnect"), "transport close");
  upload.request.end(PDF);
  await expectOutcome(upload.answer, "201");
  await assert.rejects(stalled.answer, { code: "ECONNRESET" });
  const { code, stdout, stderr } = await ended;
  assert.deepEqual([code, stderr], [0, ""]);
  assert.match(stdout, /"msg":"Stopped"\}\n$/);
});

test("the log is JSON, and at its fullest holds no password, token, key or link", async (t) => {
  const { server, dispatch, driver, job } = await serveOneJob(t, { TOWING_LOG_LEVEL: "debug" });
  const anyone = clientFor(server.url);
  const link = await dispatch.post(`/dispatch/jobs/${job.id}/share`);
  for (const tail of ["", "/state", "/other", "%zz", "x".repeat(200)]) {
    await anyone.send("GET", `${link.path}${tail}`);
  }
  await anyone.post("/auth/refresh", { refreshToken: driver.refreshToken });
  await anyone.send("POST", "/auth/login", { username: driver.password, password: "a wrong one" });
  const cutShort = Buffer.from(`{"password": "${driver.password}`);
  await anyone.send("POST", "/auth/login", cutShort, { "content-type": "application/json" });
  await openSocket(server.url, driver.dataToken);
  await assert.rejects(openSocket(server.url, driver.accessToken));

  const { stdout, stderr } = await server.stop();
  const entries = stdout.trim().split("\n").map(JSON.parse);
  assert.ok(entries.some(({ route }) => route === "GET /share/:token/state"));
  assert.ok(entries.some(({ route, status }) => route === "POST /auth/login" && status === 401));
  const { password, accessToken, refreshToken, dataToken } = driver;
  const secrets = [password, accessToken, refreshToken, dataToken, dispatch.dispatchKey];
  for (const secret of [...secrets, link.token, "a wrong one"]) {
    assert.ok(!(stdout + stderr).includes(secret), secret);
  }
});

test("a log that cannot be written does not stop the server", async (t) => {
  const [store, port] = [await scratchStore(), await freePort()];
  const child = spawn(process.execPath, [CLI, "serve", "--port", port, ...store.args], {
    env: {},
    stdio: ["ignore", openSync(CLI, "r"), "inherit"],
  });
  t.after(() => child.kill("SIGKILL") && once(child, "exit").then(store.remove));
  const send = (path) => clientFor(`http://127.0.0.1:${port}`).send("GET", path);
  await eventually(() => send("/health").catch(() => null));
  await expectOutcome(send("/me"), "401 unauthorized");
  await expectOutcome(send("/health"), "200");
});

test("a limit on a file's size is a full disk too, and reading goes on", async (t) => {
  const store = await scratchStore(null);
  const company = await addCompanyTo(store);
  const server = await serve(store.args, {}, ["sh", "-c", 'ulimit -f 2048 && exec "$@"', "sh"]);
  t.after(() => server.stop().then(store.remove));
  const dispatch = dispatchFor(server.url, company);
  const path = `/dispatch/jobs/${(await dispatch.offer([])).id}/waybills`;
  const upload = dispatch.send("POST", path, Buffer.concat([PNG], 5_000_000), AS_PNG);
  await expectOutcome(upload, "503 disk_full");
  await expectOutcome(dispatch.send("GET", "/health"), "503 disk_full");
  assert.deepEqual(await dispatch.get(path), []);
});

test("a full disk is named, saves nothing by halves, and is over when there is room", async (t) => {
  const server = await startTestServer({ databaseUrl: undefined });
  t.after(server.close);
  const { driver, job } = await server.dispatch.driverOnJob();
  const allowPages = (count) =>
    sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.app.services.db);
  const path = `/jobs/${job.id}/waybills`;
  const upload = () =>
    server.dispatch.send("POST", `/dispatch${path}`, Buffer.concat([PNG], 100_000), AS_PNG);

  await allowPages(1);
  await expectOutcome(upload(), "503 disk_full");
  assert.deepEqual(await driver.get(path), []);
  await expectOutcome(server.anyone.send("GET", "/health"), "503 disk_full");
  await allowPages(1_000_000);
  await expectOutcome(server.anyone.send("GET", "/health"), "200");
  assert.equal((await upload()).body.version, 1);
});
