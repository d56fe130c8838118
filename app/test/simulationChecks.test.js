// A check that cannot fail shows nothing, so each kind is tried on a product with its fault put in.
import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import * as broken from "./simulation/brokenApps.js";
import { simulateShift } from "./simulation/shift.js";
import { openWorld } from "./support/world.js";

const MOST_SHIFTS = 40;

/** `firstSeed` only saves time, by skipping shifts that do not provoke the fault. */
const catches = (what, wrong, { breakServer, firstSeed = 1, ...options }) =>
  test(`the simulation catches ${what}`, async (t) => {
    const world = await openWorld();
    t.after(world.server.close);
    await breakServer?.(world.server);
    for (let seed = firstSeed; seed < firstSeed + MOST_SHIFTS; seed += 1) {
      const wrongs = await simulateShift(world, seed, options);
      if (wrongs.some((text) => wrong.test(text))) return t.diagnostic(`seed ${seed}`);
    }
    assert.fail(`No shift failed with ${wrong}`);
  });

catches("an app that shows a step before it is stored", /screen went back|was lost/, {
  createApp: broken.showsStepBeforeStoring,
  firstSeed: 9,
});
catches("an app that starts over at each network event", /sockets were opened/, {
  createApp: broken.startsOverAtEachNetworkEvent,
  spell: "restlessNetwork",
});
catches("an app that opens its socket only in front", /did not sound on a locked phone/, {
  createApp: broken.opensSocketOnlyInFront,
  spell: "parkedAndLocked",
});
catches("an app that waits for the network in each run", /job quota/, {
  createApp: broken.waitsForNetworkInEachRun,
  spell: "lockedDrive",
});
catches("an app that sends receipts for what it has not stored", /receipt is false/, {
  createApp: broken.neverStoresThreads,
});
catches("an app that drops what arrives while it is locked", /never shown/, {
  createApp: broken.dismissesNoticesWhileLocked,
  firstSeed: 10,
  spell: "crossedMessages",
});
catches("an app that offers to erase work that is still being sent", /could be erased/, {
  createApp: broken.takesSlowLinkForRefusal,
  cast: "sharedPhone",
});
catches("an app that takes a job that came back for the same turn", /Step \w+ was lost/, {
  createApp: broken.takesJobThatCameBackForTheSameTurn,
  spell: "crossedMessages",
  cast: "alone",
});
catches("an app whose sign-out says neither when nor where", /late sign-out changed a newer/, {
  createApp: broken.endsDutyAnywhereAndNow,
  cast: "twoPhones",
});
catches("an app that never records one fix in ten", /point was lost/, {
  createApp: broken.skipsSomeFixes,
  spell: "backlog",
});
catches("an app that loses points long after a write failed", /point was lost/, {
  createApp: broken.losesPointsLongAfterFailedWrite,
  faults: ["failWrites"],
});
catches("an app that sends a backlog out of order", /backlog was sent out of order/, {
  createApp: broken.sendsBacklogOutOfOrder,
  spell: "backlog",
});
catches("an app that refetches at each piece of news", /more than their receipts/, {
  createApp: broken.ignoresEventNumbers,
  spell: "chatter",
});
catches("an app that takes a change it never showed for seen", /not told of a missed change/, {
  createApp: broken.claimsToHaveSeenEveryChange,
  spell: "changedUnseen",
});
catches("an app that takes a stored comment for read", /unread comment was read/, {
  createApp: broken.readsWhatItStores,
  spell: "chatter",
});
catches("an app that drops who received the car", /received the car was lost/, {
  createApp: broken.dropsWhoReceived,
  spell: "changedUnseen",
});
for (const [what, wrong, createApp] of [
  ["sounds again after a restart", /reminder sounded twice/, broken.forgetsItsReminders],
  ["takes the step itself", /came from nowhere/, broken.advancesAtAReminder],
  ["is silent on a locked phone", /No reminder sounded/, broken.remindsOnlyInFront],
]) {
  catches(`a reminder that ${what}`, wrong, { createApp, spell: "forgottenTap" });
}

const withTrigger = (trigger) => ({
  breakServer: (server) =>
    sql.raw(`create trigger fault ${trigger}`).execute(server.app().services.db),
});

// Each makes the server forget the phone's id as it stores a row, so that it knows no duplicates.
const FORGETFUL = {
  events: ["clientEventId", /told: stepTakenElsewhere/],
  comments: ["id", /comment was doubled/],
  points: ["id", /point was doubled/],
};
for (const [table, [column, wrong]] of Object.entries(FORGETFUL)) {
  const forget = `after insert on ${table} begin
    update ${table} set ${column} = hex(randomblob(8)) where ${column} = new.${column}; end`;
  catches(`a server that has no duplicate check for ${table}`, wrong, {
    ...withTrigger(forget),
    spell: table === "points" ? "backlog" : "outOfReach",
    faults: ["patchyLink"],
  });
}

catches("a server that drops the tap for a step that dispatch recorded", /tap for recorded step/, {
  ...withTrigger(`after update of tappedAt on events begin
    update events set tappedAt = null where id = new.id; end`),
  spell: "outOfReach",
});

catches("a server that takes any phone for the truck", /phone that was not the truck/, {
  ...withTrigger(`after update of lapses on drivers begin
    update drivers set lapses = '[]' where id = new.id; end`),
  spell: "dutyEnded",
});

catches("a server that gives a reply to the job's latest driver", /not its addressee/, {
  breakServer: (server) => {
    const { dispatch } = server;
    server.dispatch = (line, body, ...rest) =>
      dispatch(line, body?.body ? { body: body.body } : body, ...rest);
  },
  firstSeed: 19,
  spell: "crossedMessages",
});

catches("a server that keeps its epoch through a restore", /was lost|disagrees/, {
  ...withTrigger(`before update on epoch begin select raise(ignore); end`),
  spell: "restore",
});

catches("a server that never offers a waiting call", /call waits/, {
  breakServer: (server) => void (server.sweep = async () => {}),
});

catches("a server that tells every driver of a job's changes", /learned what followed/, {
  breakServer: (server) => {
    const { dispatch } = server;
    server.dispatch = async (line, ...rest) => {
      const answer = await dispatch(line, ...rest);
      if (line.startsWith("PATCH")) server.app().services.io.emit("job:edited", answer);
      return answer;
    };
  },
  firstSeed: 10,
  spell: "crossedMessages",
});
