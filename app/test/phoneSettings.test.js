import assert from "node:assert/strict";
import { test } from "node:test";
import {
  selectAlertAccess,
  selectHour12,
  selectIsBatteryRestricted,
  selectLanguage,
} from "../src/store/selectors/index.js";
import { sharedWorld } from "./support/stories.js";

const world = await sharedWorld();

test("the language and the hours follow the phone's settings", async () => {
  const { phone } = await world.onDuty();
  const settings = () => [selectLanguage, selectHour12].map((select) => select(phone.state()));
  assert.deepEqual([...settings(), phone.location.language], ["en", false, "en"]);
  phone.lock();
  phone.locale = { tags: ["fr-FR", "es-MX"], hour12: true };
  await phone.unlock();
  await world.moment();
  assert.deepEqual([...settings(), phone.location.language], ["es", true, "es"]);
});

test("a chosen language belongs to the phone, through a restart and a change of driver", async () => {
  const { phone } = await world.signedIn();
  await phone.finish(phone.app.setLanguage("es"));
  await phone.finish(phone.app.signOut({ detach: false }));
  await world.signedIn({ phone });
  await phone.launch();
  assert.equal(selectLanguage(phone.state()), "es");
});

test("refused notifications and a restricted battery are known, and so is their cure", async () => {
  const phone = world.newPhone();
  const allowances = () =>
    [selectAlertAccess, selectIsBatteryRestricted].map((select) => select(phone.state()));
  Object.assign(phone.alerts, { access: "undetermined", answer: "denied" });
  phone.battery.isRestricted = true;
  await world.signedIn({ phone });
  await phone.finish(phone.app.askForAlerts());
  assert.deepEqual(allowances(), ["denied", true]);
  phone.lock();
  [phone.alerts.access, phone.battery.isRestricted] = ["granted", false];
  await phone.unlock();
  assert.deepEqual(allowances(), ["granted", false]);
});
