import Supercluster from "supercluster";

// About the width of a truck's pill.
const CLUSTER_RADIUS_PX = 150;
const WORLD_PX = 256;

const asFeature = (truck) => ({
  properties: truck,
  geometry: { type: "Point", coordinates: [truck.lng, truck.lat] },
});

/**
 * What to draw of `trucks` within `box`, which is `[west, south, east, north]`: the ones that stand
 * alone, and `{id, lat, lng, count, free, middle}` for each group that would pile up at this zoom.
 */
export const clusterTrucks = (trucks, box, zoom) => {
  const level = Math.floor(zoom);
  const found = new Supercluster({
    minZoom: level,
    maxZoom: level,
    extent: WORLD_PX,
    radius: CLUSTER_RADIUS_PX / 2 ** (zoom - level),
    // A group goes by its first truck: by its id, so that its marker outlasts a move, and by its
    // place, since first trucks are a whole radius apart while two groups' middles can be close.
    map: ({ id, lat, lng, state }) => ({ id, lat, lng, free: Number(state === "free") }),
    reduce: (group, { free }) => (group.free += free),
  })
    .load(trucks.filter(({ isPinned }) => !isPinned).map(asFeature))
    .getClusters(box, level);

  const alone = trucks.filter(({ isPinned }) => isPinned);
  const clusters = [];
  for (const { properties, geometry } of found) {
    const { cluster, id, lat, lng, free, point_count: count } = properties;
    if (cluster)
      clusters.push({ id, lat, lng, count, free, middle: [...geometry.coordinates].reverse() });
    else alone.push(properties);
  }
  return { alone, clusters };
};
