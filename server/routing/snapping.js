import { isMoving, measuredOrNull } from "@tow/rules";
import { noRoute } from "./refusals.js";

// The engine's default would move a stop 35 km to reach a road.
const FARTHEST_FROM_ROAD_M = 500;
const GPS_ERROR_M = 10;
const HEADING_ERROR_DEGREES = 30;
const SEARCH_M = 30;
// From a road's middle to its shoulder, with a pin's error.
const ON_ROAD_M = 15;
// An address this near an ordinary street is on that street, not in a tunnel or on a flyover.
const FRONTAGE_M = 100;
// What a place pays, in squared errors, for a road that is driven at half its speed or less.
const TOO_FAST_COST = 6;

const ON_THE_GROUND = { exclude_tunnel: true, exclude_bridge: true, max_road_class: "trunk" };

const locationAt = ({ lat, lng }, options) => ({
  lat,
  lon: lng,
  search_cutoff: FARTHEST_FROM_ROAD_M,
  ...options,
});

/** The roads at a location, nearest first, once for each direction that they can be driven. */
const roadsAt = async (locate, location) => {
  const [{ edges }] = await locate([{ ...location, minimum_reachability: 0 }]);
  return (edges ?? []).sort((a, b) => a.distance - b.distance);
};

const isOnTheGround = ({ edge }) =>
  !edge.tunnel && !edge.bridge && edge.classification.classification !== "motorway";

// A filter would also shut out a bridge or a tunnel that begins at the junction where a place is.
const isBetweenJunctions = ({ percent_along: along }) => along > 0 && along < 1;
const passesBy = (road) => !isOnTheGround(road) && isBetweenJunctions(road);

/**
 * A stop, or a truck at rest, belongs to the nearest road, unless that one cannot be entered from
 * the side and a street is at hand. A car can still break down on a bridge or a motorway.
 */
export const stopLocation = async (locate, place) => {
  const roads = await roadsAt(locate, locationAt(place, { radius: GPS_ERROR_M }));
  const [nearest] = roads;
  if (!nearest) throw noRoute();
  const onStreet = locationAt(place, { search_filter: ON_THE_GROUND });
  if (roads.some((road) => isOnTheGround(road) && road.distance === nearest.distance)) {
    return roads.some(passesBy) ? onStreet : locationAt(place);
  }

  const [street] = await roadsAt(locate, onStreet);
  const { tunnel, bridge } = nearest.edge;
  const mayBeOnIt = !tunnel && nearest.distance <= ON_ROAD_M;
  const streetWithinM = mayBeOnIt ? (bridge ? GPS_ERROR_M : 0) : FRONTAGE_M;
  return street?.distance <= streetWithinM ? onStreet : locationAt(place);
};

const degreesBetween = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

const alongRoad = (road) =>
  locationAt(
    { lat: road.correlated_lat, lng: road.correlated_lon },
    {
      radius: 1,
      heading: Math.round(road.heading) % 360,
      heading_tolerance: HEADING_ERROR_DEGREES,
      node_snap_tolerance: 0,
      ...(isBetweenJunctions(road) && {
        search_filter: { exclude_tunnel: !road.edge.tunnel, exclude_bridge: !road.edge.bridge },
      }),
    },
  );

/** A moving truck is on the road that best fits its position, its heading and its speed. */
const movingLocations = async (locate, truck) => {
  const misfit = ({ distance, heading, edge }) =>
    (distance / GPS_ERROR_M) ** 2 +
    (degreesBetween(heading, truck.heading) / HEADING_ERROR_DEGREES) ** 2 +
    (truck.speed * 3.6 > 2 * edge.speeds.default ? TOO_FAST_COST : 0);
  const roads = await roadsAt(locate, locationAt(truck, { radius: SEARCH_M }));
  const [best, ...others] = roads.sort((a, b) => misfit(a) - misfit(b));
  if (!best) throw noRoute();
  const opposite = others.find(({ edge_info: info }) => info.shape === best.edge_info.shape);
  const mayTurn = opposite && isOnTheGround(best);
  return { start: alongRoad(best), turnedRound: mayTurn ? alongRoad(opposite) : null };
};

const hasCourse = ({ heading, speed }) =>
  measuredOrNull(heading) !== null && (measuredOrNull(speed) === null || isMoving({ speed }));

/** Where a truck's route can `start` and, on a two-way road, where it would once `turnedRound`. */
export const truckLocations = async (locate, truck) => {
  if (hasCourse(truck)) return movingLocations(locate, truck);
  // With no heading, either side of a divided road will do if both are within the fix's error.
  const anySide = { radius: GPS_ERROR_M, rank_candidates: false };
  return { start: { ...(await stopLocation(locate, truck)), ...anySide }, turnedRound: null };
};
