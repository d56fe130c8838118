import pLimit from "p-limit";
import { sumOf } from "./statistics.js";

// Routes run on libuv's four threads, which password hashing and file reads need too.
export const ROUTES_AT_ONCE = 2;

// A car can break down on a street closed to lorries: avoid those streets, but do not rule them out.
const LORRY_BAN_PENALTY_SECONDS = 600;

// Valhalla's codes for "too far apart", "not connected", "no road nearby" and "no path".
const NO_ROUTE_CODES = [154, 170, 171, 440, 441, 442];

const SEGMENT_ATTRIBUTES = ["speed", "time", "length"].map((name) => `shape_attributes.${name}`);

const costingFor = (size) => ({
  costing: "truck",
  costing_options: { truck: { ...size, hgv_no_access_penalty: LORRY_BAN_PENALTY_SECONDS } },
});

/** The engine times its turns only in the total, so they are shared out over the segments. */
const toSegments = ({ routes: [{ duration, geometry, legs }] }) => {
  const points = geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
  const { distance = [], duration: seconds = [], speed = [] } = legs[0].annotation ?? {};
  const withTurns = duration / sumOf(seconds) || 0;
  return points.slice(1).map((to, index) => ({
    from: points[index],
    to,
    metres: distance[index] ?? 0,
    seconds: seconds[index] * withTurns || 0,
    speed: speed[index] ?? 0,
  }));
};

export const metresOf = (segments) => sumOf(segments, ({ metres }) => metres);
export const secondsOf = (segments) => sumOf(segments, ({ seconds }) => seconds);

const routeRequest = (locations, size) => ({
  locations,
  ...costingFor(size),
  format: "osrm",
  shape_format: "geojson",
  directions_type: "none",
  filters: { action: "include", attributes: SEGMENT_ATTRIBUTES },
});

const nullIfNoRoute = (error) => {
  if (error.name === "ValhallaError" && NO_ROUTE_CODES.includes(error.code)) return null;
  throw error;
};

/** The two things that are asked of the engine. Locations are in its own form. */
export const engineCalls = (engine) => {
  const onThread = pLimit(ROUTES_AT_ONCE);
  return {
    /** For each location, `{edges}`: the roads there, with all that the map says of them. */
    locate: (locations) => engine.locate({ locations, verbose: true, ...costingFor() }),

    /** The segments of the quickest way for a vehicle of this size, or null when there is none. */
    drive: (locations, size) =>
      onThread(() => engine.route(routeRequest(locations, size))).then(toSegments, nullIfNoRoute),
  };
};
