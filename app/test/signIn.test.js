import assert from "node:assert/strict";
import { test } from "node:test";
import { FAKE_DRIVER, FAKE_SESSION, createFakeLogin } from "./fakes/fakeLogin.js";
import { createFakePhone } from "./fakes/fakePhone.js";
import { createFakeSocket } from "./fakes/fakeSocket.js";
import { createTimeline } from "./fakes/timeline.js";
import { switchNetwork } from "./support/world.js";

/** No server at all: the fake login and the in-memory emitter stand in for it. */
const openApp = async () => {
  const timeline = createTimeline();
  const login = createFakeLogin(timeline);
  const sockets = [];
  const openSocket = (token) => {
    sockets.push(Object.assign(createFakeSocket({ timeline }), { token }));
    return sockets.at(-1);
  };
  const phone = createFakePhone({ timeline, link: { adapter: login.adapter, openSocket } });
  await phone.launch();
  const signIn = (username = "ana.lopez") => phone.finish(phone.app.signIn(username, " secret "));
  return { timeline, login, sockets, phone, signIn, phase: () => phone.state().session.phase };
};

test("signing in keeps the tokens in the token store, and opens the socket with the data token", async () => {
  const { phone, sockets, signIn, phase } = await openApp();
  assert.equal(phase(), "signedOut");
  assert.equal(await signIn(), null);
  assert.deepEqual(phone.state().session.driver, FAKE_DRIVER);
  assert.deepEqual(phone.tokenStore.tokens(), { ...FAKE_SESSION, driverId: FAKE_DRIVER.id });
  assert.equal(sockets.at(-1).token, FAKE_SESSION.dataToken);
});

const FAULTS = [
  [401, "invalid_credentials"],
  [403, "account_disabled"],
  ["timeout", "no_answer"],
];
for (const [failure, fault] of FAULTS) {
  test(`${failure} stays on Sign-in as ${fault}, and stores only a line of the log`, async () => {
    const { login, phone, signIn, phase } = await openApp();
    login.failure = failure;
    assert.equal(await signIn(), fault);
    assert.deepEqual(
      [phase(), phone.tokenStore.text, [...phone.storage.values.keys()]],
      ["signedOut", null, ["tow.log"]],
    );
  });
}

test("a double tap sends once, with the username trimmed and the password as typed", async () => {
  const { login, phone } = await openApp();
  const tap = () => phone.app.signIn(" Ana.Lopez ", " secret ");
  await phone.finish(Promise.all([tap(), tap()]));
  const sent = login.attempts.map(({ username, password }) => [username, password]);
  assert.deepEqual(sent, [["Ana.Lopez", " secret "]]);
});

test("a sign-in that cannot be stored says so, and works once it can", async () => {
  const { phone, signIn, phase } = await openApp();
  phone.storage.writeFault = () => "refused";
  assert.deepEqual(
    [await signIn(), phase(), phone.tokenStore.text],
    ["not_saved", "signedOut", null],
  );
  phone.storage.writeFault = () => null;
  assert.deepEqual([await signIn(), phase()], [null, "signedIn"]);
});

test("a locked token store means try later, and never signed out", async () => {
  const { phone, signIn, phase } = await openApp();
  await signIn();
  phone.tokenStore.isLocked = true;
  await phone.launch();
  assert.equal(phase(), "unreadable");
  phone.tokenStore.isLocked = false;
  await phone.finish(phone.app.cameToFront());
  assert.equal(phase(), "signedIn");
});

test("tokens that outlive a reinstall are erased", async () => {
  const { phone, signIn, phase } = await openApp();
  await signIn();
  phone.reinstall();
  await phone.launch();
  assert.deepEqual([phase(), phone.tokenStore.text], ["signedOut", null]);
});

test("a refused socket is opened again, with a wait that grows to a limit", async () => {
  const { timeline, sockets, signIn } = await openApp();
  await signIn();
  const waits = [];
  while (waits.length < 8) {
    const [opened, refusedAt] = [sockets.length, timeline.now()];
    sockets.at(-1).close();
    await timeline.until(() => sockets.length > opened);
    waits.push(timeline.now() - refusedAt);
  }
  assert.ok(waits[0] <= 1500 && waits.at(-1) >= 7000 && Math.max(...waits) <= 14_500, `${waits}`);
});

test("an event from a socket that has been replaced changes nothing", async () => {
  const { timeline, phone, sockets, signIn } = await openApp();
  await signIn();
  const old = sockets.at(-1);
  old.open();
  switchNetwork(phone);
  await timeline.pass(100);
  const job = { status: "accepted", revision: 2 };
  old.emit("job:updated", { ...job, id: "old" });
  sockets.at(-1).emit("job:updated", { ...job, id: "new" });
  await timeline.pass(100);
  assert.deepEqual(Object.keys(phone.state().persisted.jobs), ["new"]);
});
