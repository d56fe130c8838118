import "./mockModules.js";
import { Vibration } from "react-native";
import { ringer } from "../../src/services/phone/ringer.js";
import { tryOfferSound } from "../../src/services/phone/systemApps.js";
import { device } from "./device.js";
import { lockPlayers, playToTheEnd, pressPlayKey } from "./modules/audio.js";

const heard = () => device.players.filter((player) => player.playing);

beforeEach(() => {
  for (const call of ["vibrate", "cancel"]) jest.spyOn(Vibration, call).mockReset();
});
afterEach(ringer.stop);

test("an offer loops on a silent phone, and leaves the speakerphone off", async () => {
  await Promise.all([ringer.start(), ringer.start()]);
  playToTheEnd();
  expect(heard()).toMatchObject([{ loop: true }]);
  expect([device.playsInSilentMode, device.isSpeakerphoneOn]).toEqual([true, false]);
});

test("an offer that is stopped while its sound loads stays off", async () => {
  await Promise.all([ringer.start(), ringer.stop()]);
  expect(heard()).toEqual([]);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

test("an offer that ended while locked rings neither on unlocking nor at a headset's Play key", async () => {
  await ringer.start();
  const unlock = lockPlayers();
  await ringer.stop();
  unlock();
  pressPlayKey();
  expect(heard()).toEqual([]);
  await ringer.start();
  expect(heard()).toHaveLength(1);
});

test("a reminder, and a trial of the offer's sound, play once and cannot be restarted", async () => {
  for (const play of [() => ringer.playOnce("reminder"), tryOfferSound]) {
    await Promise.all([play(), play()]);
    expect(heard()).toMatchObject([{ loop: false }]);
    expect(Vibration.vibrate).toHaveBeenLastCalledWith(expect.any(Array), false);
    playToTheEnd();
    pressPlayKey();
    expect(heard()).toEqual([]);
  }
});

test("an offer takes over from a reminder, and a reminder does not cut an offer short", async () => {
  await ringer.playOnce("reminder");
  await ringer.start();
  await ringer.playOnce("reminder");
  playToTheEnd();
  expect(heard()).toMatchObject([{ loop: true }]);
});
