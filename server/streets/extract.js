import fs from "node:fs";
import path from "node:path";
import { createCompletenessCheck } from "./completeness.js";
import { joinLines } from "./joinLines.js";
import { withNewDatabase } from "./newDatabase.js";
import { readOsm } from "./readOsm.js";

const isClosed = (line) => line.length > 3 && String(line[0]) === String(line.at(-1));

const wayIdsOf = ({ type, id, members }) =>
  type === "way" ? [id] : members.filter((member) => member.type === "way").map(({ ref }) => ref);

const readExtract = async ({ file, scratch, selectors }) => {
  scratch.exec(`
    create table node (id integer primary key, lng real, lat real);
    create table way (id integer primary key, nodes text, isRoad integer);
    create table feature (selector integer, json text)`);
  const addNode = scratch.prepare("insert or replace into node values (?, ?, ?)");
  const addWay = scratch.prepare("insert or replace into way values (?, ?, ?)");
  const addFeature = scratch.prepare("insert into feature values (?, ?)");
  const completeness = createCompletenessCheck(file);

  const { generator } = await readOsm(file, (element) => {
    const { type, id, lon, lat, nodes, tags } = element;
    completeness.see(element);
    if (type === "node") addNode.run(id, lon, lat);
    if (type === "way") addWay.run(id, JSON.stringify(nodes), Number("highway" in tags));
    selectors.forEach((select, selector) => {
      const selected = select(element);
      if (!selected) return;
      const where = type === "node" ? { lines: [[[lon, lat]]] } : { wayIds: wayIdsOf(element) };
      addFeature.run(selector, JSON.stringify({ ...selected, ...where }));
    });
  });
  completeness.check(scratch);

  // An extract's edge cuts ways, so some of their nodes may be missing.
  const pointsOfWay = scratch
    .prepare(
      `select lng, lat from way, json_each(way.nodes) as ref cross join node on node.id = ref.value
       where way.id = ? order by ref.key`,
    )
    .raw();
  const linesOf = ({ shape, wayIds }) => {
    const lines = wayIds.map((id) => pointsOfWay.all(id)).filter((line) => line.length > 1);
    return shape === "area" ? joinLines(lines).filter(isClosed) : lines;
  };

  // Row by row, because a database cannot be written to while a query is open on it.
  const featureAfter = scratch.prepare(
    "select rowid, json from feature where rowid > ? and selector = ? order by rowid limit 1",
  );
  const featuresOf = function* (select) {
    for (let row; (row = featureAfter.get(row?.rowid ?? 0, selectors.indexOf(select)));) {
      const feature = JSON.parse(row.json);
      feature.lines ??= linesOf(feature);
      if (feature.lines.length > 0) yield feature;
    }
  };
  return { generator, scratch, featuresOf };
};

/**
 * Reads an `.osm.pbf` or OSM XML file into a scratch database in `folder`, since a region's nodes
 * do not fit in memory, and refuses one that is incomplete. A selector takes an element and gives
 * what to keep of it, or null. `work` gets `{generator, scratch, featuresOf(selector)}`, where each
 * feature is what was kept, with its `lines` in [lng, lat].
 */
export const withExtract = async ({ file, folder, selectors }, work) => {
  const scratchFile = path.join(folder, "scratch.sqlite");
  try {
    await withNewDatabase(scratchFile, async (scratch) =>
      work(await readExtract({ file, scratch, selectors })),
    );
  } finally {
    fs.rmSync(scratchFile, { force: true });
  }
};
