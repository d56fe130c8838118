import assert from "node:assert/strict";
import { test } from "node:test";
import { DETAILS, LANGUAGES } from "@tow/rules";
import { shapeOf } from "../../testing/catalogues.js";
import { CATALOGUES, wordsFor } from "../src/words/index.js";

test("every language has every word", () => {
  for (const language of LANGUAGES) {
    assert.deepEqual(shapeOf(CATALOGUES[language]), shapeOf(CATALOGUES.en), language);
  }
});

test("every detail that a driver is told of has a name of its own in each language", () => {
  const details = [...new Set(DETAILS.flatMap(({ notice }) => notice ?? []))];
  for (const language of LANGUAGES) {
    const told = details.map((detail) =>
      wordsFor(language).notice({ code: "changed", reference: "M1", detail, value: "" }),
    );
    assert.doesNotMatch(told.join(), /undefined/);
    assert.equal(new Set(told).size, details.length);
  }
});

test("a notice is worded from its code, and one stored as a sentence still shows", () => {
  const changed = { code: "changed", reference: "M1", detail: "dropoff", value: "Mason 35" };
  assert.equal(
    wordsFor("es").notice(changed),
    "Cabina cambió el destino del servicio M1: Mason 35",
  );
  assert.equal(
    wordsFor("en").notice({ ...changed, detail: "notes", value: "" }),
    "Dispatch removed the notes of job M1.",
  );
  assert.equal(wordsFor("es").notice({ text: "As it was stored" }), "As it was stored");
});

test("a changed stop says how far its pin moved, and a changed time reads as one", () => {
  const told = (values, hour12) =>
    wordsFor("en").notice({ code: "changed", reference: "M1", ...values }, hour12);
  const moved = { detail: "dropoff", value: "Mason 35", movedM: 1240 };
  assert.match(told(moved), /: Mason 35 \(the pin moved 1.2 km\)$/);
  assert.equal(
    told({ ...moved, isPinOnly: true }),
    "Dispatch moved the drop-off of job M1 by 1.2 km. The address is the same.",
  );
  const due = { detail: "dueAt", value: new Date(2026, 11, 10, 18, 30).toISOString() };
  assert.match(told(due, false), /time due of job M1: Dec 10, 18:30$/);
  assert.match(told(due, true), /Dec 10, 6:30\sPM$/);
});

test("a range names its unit once where it can", () => {
  assert.equal(wordsFor("en").eta.range({ lowSeconds: 480, highSeconds: 840 }), "8 to 14 min");
  assert.equal(
    wordsFor("es").eta.range({ lowSeconds: 3000, highSeconds: 3900 }),
    "50 min a 1 h 5 min",
  );
});

test("unsent work is counted and listed in each language's grammar", () => {
  const unsent = { steps: 1, comments: 0, detach: true, points: 1200 };
  assert.match(
    wordsFor("en").signIn.kept(unsent),
    /: 1 status update, the truck's detach and 1,200 location points\.$/,
  );
  assert.match(
    wordsFor("es").signIn.kept({ steps: 2, comments: 1, points: 0 }),
    /: 2 cambios de estado y 1 mensaje\.$/,
  );
});
