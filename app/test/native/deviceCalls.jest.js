import "./mockModules.js";
import { phoneNumbersIn } from "@tow/rules/phoneNumbers";
import { AppState, Linking, Share } from "react-native";
import { alerts } from "../../src/services/phone/alerts";
import { files } from "../../src/services/phone/files";
import { locale } from "../../src/services/phone/locale.js";
import { defineLocationTask, location } from "../../src/services/phone/location";
import { openSettings } from "../../src/services/phone/settings";
import { openDialler, shareText } from "../../src/services/phone/systemApps.js";
import { wordsFor } from "../../src/words/index.js";
import { device, isIos, runLocationTask } from "./device.js";

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  Object.assign(device.permission, { foreground: true, background: true, notifications: true });
  [device.channels, device.notifications].forEach((map) => map.clear());
});

test("an offer and a reminder have their own sounds, and get through a Focus and a silent phone", async () => {
  for (const kind of ["offer", "reminder", "message"]) {
    await alerts.show({ id: kind, title: "T", body: "B", kind }, "es");
  }
  const shown = [...device.notifications.values()];
  expect(shown.map(({ content }) => content)).toMatchObject(
    ["offer.wav", "reminder.wav", true].map((sound) => ({
      sound,
      interruptionLevel: "timeSensitive",
    })),
  );
  if (isIos) return;
  const alarm = { enableVibrate: true, audioAttributes: { usage: 4 } };
  expect(shown.map(({ channelId }) => device.channels.get(channelId))).toMatchObject([
    { name: "Ofertas de servicio", sound: "offer.wav", ...alarm },
    { name: "Recordatorios de pasos", sound: "reminder.wav", ...alarm },
    { name: wordsFor("es").phone.dispatchChannel, enableVibrate: true },
  ]);
});

test("the system holds a reminder for later, until it is shown sooner or dismissed", async () => {
  const reminder = { id: "reminder", title: "T", body: "B", kind: "reminder" };
  for (const end of [() => alerts.dismiss(reminder.id), () => alerts.show(reminder, "en")]) {
    await alerts.show({ ...reminder, afterSeconds: 80 }, "en");
    expect(device.scheduled.get(reminder.id).trigger).toEqual({
      type: "timeInterval",
      seconds: 80,
      channelId: "reminders",
    });
    expect(device.notifications.size).toBe(0);
    await end();
    expect(device.scheduled.size).toBe(0);
  }
});

test("notifications read as not yet asked, as refused, and as refused when offers are silenced", async () => {
  Object.assign(device, { allowsNotifications: false }).permission.notifications = null;
  expect(await alerts.readAccess()).toBe("undetermined");
  await alerts.requestAccess("en");
  expect(await alerts.readAccess()).toBe("denied");
  device.permission.notifications = true;
  expect(await alerts.readAccess()).toBe("granted");
  if (isIos) device.isSoundOff = true;
  else device.channels.get("offers").importance = 4;
  expect(await alerts.readAccess()).toBe("denied");
});

test("tracking is announced in the driver's language, and can be stopped twice", async () => {
  await location.start(null, "es");
  expect(device.updates.foregroundService.notificationTitle).toBe("En servicio");
  await location.stop();
  await location.stop();
  expect(device.updates).toBeNull();
});

test("an iPhone holds a notification for when its fixes stop, until the driver goes off duty", async () => {
  jest.useFakeTimers({ now: 0 });
  const dueMinutes = () => [...device.scheduled.values()].map(({ dueAt }) => dueAt / 60_000);
  defineLocationTask(async () => {});
  await location.start(null, "es");
  expect(dueMinutes()).toEqual(isIos ? [5] : []);
  jest.setSystemTime(4 * 60_000);
  await runLocationTask({ lat: 19.4, lng: -99.1 });
  expect(dueMinutes()).toEqual(isIos ? [9] : []);
  const titles = [...device.scheduled.values()].map(({ content }) => content.title);
  expect(titles).toEqual(isIos ? [wordsFor("es").alerts.reopenTitle] : []);
  jest.setSystemTime(8 * 60_000);
  await Promise.all([runLocationTask(), location.stop(), runLocationTask()]);
  expect(dueMinutes()).toEqual([]);
  jest.useRealTimers();
});

test("a download carries on from the bytes that are held, and has its name only when it is whole", async () => {
  expect(await files.partSize("a.pdf")).toBe(0);
  await files.append("a.pdf", Uint8Array.of(1, 2));
  expect([await files.partSize("a.pdf"), await files.open("a.pdf")]).toEqual([2, null]);
  await files.append("a.pdf", Uint8Array.of(3));
  await files.finish("a.pdf");
  expect(await files.list()).toEqual(["a.pdf"]);
  expect([...device.files.get("a.pdf")]).toEqual([1, 2, 3]);
});

test("the language and the hours are the device's", () => {
  Object.assign(device, { languageTags: ["es-MX", "en-US"], uses24hourClock: false });
  expect(locale()).toEqual({ tags: ["es-MX", "en-US"], hour12: true });
  Object.assign(device, { languageTags: ["en-GB"], uses24hourClock: null });
  expect(locale().hour12).toBe(false);
});

test("Android's location switch has its own page, and the app's page serves otherwise", async () => {
  Linking.sendIntent.mockResolvedValueOnce().mockRejectedValueOnce(new Error("No such activity"));
  await openSettings("locationSwitch");
  const intents = isIos ? [] : [["android.settings.LOCATION_SOURCE_SETTINGS"]];
  expect(Linking.sendIntent.mock.calls).toEqual(intents);
  await openSettings("notifications");
  expect(Linking.openSettings).toHaveBeenCalledTimes(isIos ? 2 : 1);
});

test("a number goes to the dialler as digits", async () => {
  await openDialler(phoneNumbersIn("(55) 1234-5678", "MX")[0].url);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+525512345678");
});

test("a text goes to the system's share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await shareText({ title: "Phone check", text: "Two\nlines" });
  expect(Share.share).toHaveBeenCalledWith({ title: "Phone check", message: "Two\nlines" });
});
