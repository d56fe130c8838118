// Cutting a region out along its border loses a few of its roads' nodes: about 1% in a city.
const MOST_NODES_MISSING = 0.1;
const MOST_NODES_UNUSED = 0.02;
const SAMPLE_ONE_NODE_IN = 101;
const SMALLEST_SAMPLE = 20;

const ROAD_NODES = `
  select count(*) as roads, total(found = 0) as placeless, total(wanted) as wanted, total(found) as found
  from (
    select json_array_length(nodes) as wanted,
      (select count(*) from json_each(nodes) as ref cross join node on node.id = ref.value) as found
    from way where isRoad and nodes != '[]')`;

const percent = (share) => `${Math.round(share * 100)}%`;

/** Watches an extract being read, and then throws if a part of it is missing. */
export const createCompletenessCheck = (file) => {
  // A PBF file has no end mark. Cut between two blocks, it shows only by nodes that no way uses.
  const isPbf = file.endsWith(".pbf");
  const unused = new Set();
  let [bareNodes, sampled] = [0, 0];

  const see = ({ type, id, tags, nodes }) => {
    if (!isPbf) return;
    if (type === "way") for (const node of nodes) unused.delete(node);
    if (type !== "node" || Object.keys(tags).length > 0) return;
    bareNodes += 1;
    if (bareNodes % SAMPLE_ONE_NODE_IN === 0 && unused.add(id)) sampled += 1;
  };

  const check = (scratch) => {
    const { roads, placeless, wanted, found } = scratch.prepare(ROAD_NODES).get();
    const incomplete = (cause) => new Error(`it is incomplete: ${cause}`);
    if (roads === 0) throw new Error("it has no roads");
    if (found === 0) throw incomplete("it has roads, but not the nodes that say where they are");
    if (placeless > 0) throw incomplete(`${placeless} of its roads have none of their nodes`);
    if (1 - found / wanted > MOST_NODES_MISSING) {
      throw incomplete(`${percent(1 - found / wanted)} of its roads' nodes are missing`);
    }
    if (sampled >= SMALLEST_SAMPLE && unused.size / sampled > MOST_NODES_UNUSED) {
      throw incomplete(`about ${percent(unused.size / sampled)} of its nodes belong to no way`);
    }
  };
  return { see, check };
};
