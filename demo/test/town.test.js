import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchFolder } from "../../testing/server.js";
import { writeTown } from "../town.js";
import { layRoads } from "../town/roads.js";

test("the town is the same every time", async (t) => {
  const folder = await scratchFolder();
  t.after(() => fs.rmSync(folder, { recursive: true }));
  const [first, second] = ["a.osm", "b.osm"].map((name) => {
    writeTown(path.join(folder, name));
    return fs.readFileSync(path.join(folder, name));
  });
  assert.ok(first.equals(second));
});

test("it has named streets, one-way streets and five bridges", () => {
  const roads = layRoads();
  const namesOf = (chosen) => new Set(chosen.map(({ name }) => name));
  assert.ok(roads.every(({ name }) => /^[A-Z]\w+( [A-Z]\w+)+$/.test(name)));
  assert.ok(namesOf(roads).size > 100);
  assert.ok(namesOf(roads.filter(({ oneway }) => oneway)).size > 5);
  assert.equal(roads.filter(({ bridge }) => bridge).length, 5);
});
