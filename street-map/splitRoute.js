import L from "leaflet";

const ON_ROUTE_M = 40;

const flat = (place) => L.Projection.SphericalMercator.project(place);

/**
 * Splits the route where the truck is. A route is fetched now and then while the truck moves all
 * the time, and the part already driven must not look like road ahead.
 */
export const splitRoute = (route, truck) => {
  let best = { away: ON_ROUTE_M };
  for (let index = 1; truck && index < route.length; index += 1) {
    const point = L.LineUtil.closestPointOnSegment(
      flat(truck),
      flat(route[index - 1]),
      flat(route[index]),
    );
    const place = L.Projection.SphericalMercator.unproject(point);
    const away = place.distanceTo(truck);
    if (away < best.away) best = { away, index, place };
    // A route may pass the same spot again later: the first pass is the one.
    else if (best.place && away > ON_ROUTE_M) break;
  }
  if (!best.place) return { passed: [], ahead: route };
  return {
    passed: [...route.slice(0, best.index), best.place],
    ahead: [best.place, ...route.slice(best.index)],
  };
};
