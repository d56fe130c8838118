import { distanceM } from "@tow/rules";
import { Refusal } from "../http/refusal.js";
import { mapFolder } from "../streets/mapFolder.js";
import { findBuilder, openEngine } from "./engine.js";
import { engineCalls, metresOf, secondsOf } from "./engineCalls.js";
import { unavailable, unroutedAs } from "./refusals.js";
import { createRouteQueue } from "./routeQueue.js";
import { sizeOf } from "./truckSizes.js";
import { createWayFinder } from "./wayFinder.js";

const tryEngine = (dataDir, log) => {
  const carryOn = (reason) => void log.warn(`Estimates will be approximate: ${reason}`);
  if (!findBuilder()) return carryOn("the routing engine has no build for this platform");
  return openEngine(mapFolder(dataDir)).catch((error) =>
    carryOn(
      error.code === "ENOENT"
        ? "there is no map yet; add one with `towing map import`"
        : `the map cannot be used (${error.message}); import it again`,
    ),
  );
};

/** Truck routes on the imported map. Always resolves: with no usable map, every route is a 503. */
export const openRoads = async ({ dataDir, log }) => {
  const engine = await tryEngine(dataDir, log);
  const findWay = createWayFinder(engineCalls(engine));
  const inTurn = createRouteQueue();

  /**
   * The way from a truck, which may have a `heading` and a `speed`, to a stop. Its `segments` are
   * straight pieces of road, each `{from, to, metres, seconds, speed}`.
   */
  const route = async ({ stops: [from, to], truckType, isBackground }) => {
    if (!engine) throw unavailable("This server has no map to route on");
    const segments = await inTurn({ metres: distanceM(from, to), isBackground }, () =>
      findWay(from, to, sizeOf(truckType)),
    ).catch((error) => {
      if (error instanceof Refusal) throw error;
      log.error({ err: error }, "Routing failed");
      throw unavailable("Routing failed");
    });
    return {
      seconds: secondsOf(segments),
      distanceM: Math.round(metresOf(segments)),
      segments,
      points: [segments[0].from, ...segments.map((segment) => segment.to)],
    };
  };

  /** Waits its turn behind every estimate. Null where there is no route. */
  const routeInBackground = (trip) =>
    route({ ...trip, isBackground: true }).catch(unroutedAs(null));

  return { route, routeInBackground };
};
