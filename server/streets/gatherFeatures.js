import { joinLines } from "./joinLines.js";
import { drawnAs } from "./kinds.js";
import { readOsm } from "./readOsm.js";

const isClosed = (line) => line.length > 3 && String(line[0]) === String(line.at(-1));

const wayIdsOf = ({ type, id, members }) =>
  type === "way" ? [id] : members.filter((member) => member.type === "way").map(({ ref }) => ref);

/**
 * Reads an extract into the `scratch` database, since a region's nodes do not fit in memory.
 * `features()` then yields what is drawn: `{kind, shape, fromZoom, name, lines}`, in [lng, lat].
 */
export const gatherFeatures = async (file, scratch) => {
  scratch.exec(`
    create table node (id integer primary key, lng real, lat real);
    create table way (id integer primary key, nodes text);
    create table feature (json text)`);
  const addNode = scratch.prepare("insert or replace into node values (?, ?, ?)");
  const addWay = scratch.prepare("insert or replace into way values (?, ?)");
  const addFeature = scratch.prepare("insert into feature values (?)");

  const { generator } = await readOsm(file, (element) => {
    const { type, id, lon, lat, nodes } = element;
    if (type === "node") addNode.run(id, lon, lat);
    if (type === "way") addWay.run(id, JSON.stringify(nodes));
    const drawn = drawnAs(element);
    if (!drawn) return;
    const where = type === "node" ? { lines: [[[lon, lat]]] } : { wayIds: wayIdsOf(element) };
    addFeature.run(JSON.stringify({ ...drawn, ...where }));
  });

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

  const featureAt = scratch.prepare("select json from feature where rowid = ?").pluck();
  const features = function* () {
    for (let row = 1, json; (json = featureAt.get(row)); row += 1) {
      const feature = JSON.parse(json);
      feature.lines ??= linesOf(feature);
      if (feature.lines.length > 0) yield feature;
    }
  };
  return { generator, features };
};
