import assert from "node:assert/strict";
import { test } from "node:test";
import { selectPhoneCheck } from "../src/store/selectors/index.js";
import { answered } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal } from "./support/world.js";

const world = await sharedWorld();

test("the last fix and upload, and the shift's longest gap, outlast the shift and a restart", async () => {
  const { phone } = await world.onDuty();
  await world.locate(phone, 0);
  await phone.sleep(7 * MINUTE - 200);
  const lastFixAt = world.now();
  await world.locate(phone, 100);
  await phone.app.setDuty(false);
  await phone.launch();
  await world.moment();
  const { lastUploadAt, ...facts } = selectPhoneCheck(phone.state());
  assert.deepEqual(facts, {
    lastFixAt,
    longestGap: { ms: 7 * MINUTE, endedAt: lastFixAt },
    isSocketOpen: true,
  });
  assert.ok(lastUploadAt > lastFixAt && lastUploadAt <= world.now());
  await phone.app.setDuty(true);
  assert.equal(selectPhoneCheck(phone.state()).longestGap, null);
});

test("dispatch sees the app's version", async () => {
  const { driver } = await world.signedIn({ phone: world.newPhone({ appVersion: "3.1.4" }) });
  assert.equal((await world.server.driver(driver)).appVersion, "3.1.4");
});

test("the log holds each task's failures through a restart, and a long spell of them once", async () => {
  const { phone, job } = await world.onJob();
  phone.link.when(/status/, answered(507, { code: "disk_full" }));
  await world.advanceTo(phone, job, "en_route");
  loseSignal(phone);
  await world.pass(15 * MINUTE);
  await phone.launch();
  const log = await phone.finish(phone.app.readLog());
  assert.match(log, /POST \/jobs\/\*\/status: 507 disk_full/);
  assert.match(log, /sendSteps failed \(\d\d+ times/);
  assert.ok(log.split("\n").length < 10, log);
});

test("the log is bounded, and takes errors from before the app has opened", async () => {
  const phone = world.newPhone();
  phone.start();
  for (let n = 0; n < 300; n += 1) {
    await phone.app.logUncaught(new RangeError("far too long ".repeat(100)));
    await world.pass(11 * MINUTE);
  }
  await phone.launch();
  assert.equal(
    (await phone.app.readLog()).match(/Uncaught: RangeError: far too long/g).length,
    100,
  );
  assert.ok(phone.storage.size() < 30_000);
});

test("whatever an error quotes, the log has no token, place or message", async () => {
  const { phone, job } = await world.onJob({ fields: { pickupAddress: "Avenida Juárez 12" } });
  await phone.app.sendComment(job.id, "Dangerous dog");
  phone.link.when(/map/, answered(500));
  await phone.finish(phone.app.fetchMapData("/map/tiles/15/6977/14458.json?v=3"));
  const { accessToken } = phone.tokenStore.tokens();
  const quotes = [
    accessToken,
    "Avenida Juárez 12",
    "19.4326,-99.1332",
    "Dangerous dog",
    '"Secret words"',
    "near 'Tlaquepaque'",
    "https://host/Zapopan",
    "東京",
  ];
  for (const quote of quotes) {
    for (const error of [new TypeError(`Cannot parse ${quote}`), quote, { quote }, null]) {
      await phone.app.logUncaught(error);
    }
  }
  const log = await phone.app.readLog();
  assert.match(log, /Uncaught: TypeError: Cannot parse/);
  assert.ok(!log.includes(accessToken.slice(0, 8)));
  assert.doesNotMatch(log, /Avenida|Juárez|4326|1332|6977|Dangerous|dog|Secret|Tlaq|Zapopan|東京/);
});
