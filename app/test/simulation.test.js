import assert from "node:assert/strict";
import { test } from "node:test";
import { simulateShift } from "./simulation/shift.js";
import { openWorld } from "./support/world.js";

const SHIFTS = 100;

const EVERYTHING = `hours steps comments points jobsEnded android ios alone sharedPhone twoPhones
  requestsLost answersLost answersCutOff duplicates delays narrowLink portalAnswers busyAnswers
  noSignal repeatedNetworkEvents serverRestarts serverOutages tokenExpiries sessionsEnded
  appStarts failedWrites locks sleeps reboots clockChanges gpsIdle waitsAtShiftChange
  backlogSpells restlessSpells parkedSpells lockedSpells outageSpells outOfReachSpells commentsByDispatch editsByDispatch waybillsByDispatch
  cancellationsByDispatch recordedSteps reassignedAway reassignedToDriver
  dutyEndedSpells forgottenTapSpells chatterSpells changedUnseenSpells crossedSpells restores
  serverClockSpells towJobs roadsideJobs turnedIntoTows automaticOffers reminders missedChanges
  repliesByDispatch requestsHandled`;

test(`${SHIFTS} shifts meet every kind of fault, and lose, double and mistime nothing`, async (t) => {
  const world = await openWorld();
  t.after(world.server.close);
  const seen = new Set();
  const count = (name, number = 1) => number > 0 && seen.add(name);
  for (let seed = 1; seed <= SHIFTS; seed += 1) {
    assert.deepEqual(await simulateShift(world, seed, { count }), [], `seed ${seed}`);
  }
  assert.deepEqual([...seen].sort(), EVERYTHING.split(/\s+/).sort());
});
