import { LRUCache } from "lru-cache";
import { distanceM } from "@tow/rules";
import { metresOf, secondsOf } from "./engineCalls.js";
import { noRoute } from "./refusals.js";
import { stopLocation, truckLocations } from "./snapping.js";
import { routeWithTightEnds } from "./tightEnds.js";

const STOPS_CACHED = 5000;
const LONG_WAY_ROUND_M = 1000;
const TURNING_SECONDS = 60;

const afterTurning = ([first, ...rest]) => [
  { ...first, seconds: first.seconds + TURNING_SECONDS },
  ...rest,
];

/** Returns `findWay(from, to, size)`, which resolves to the segments of a truck's quickest way. */
export const createWayFinder = (calls) => {
  // Every estimate of a leg, and every truck that is ranked, heads for the same stop.
  const stops = new LRUCache({
    max: STOPS_CACHED,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => stopLocation(calls.locate, context),
  });

  return async (from, to, size) => {
    const { start, turnedRound } = await truckLocations(calls.locate, from);
    const end = await stops.fetch(`${to.lat},${to.lng}`, { context: to });
    const drive = async (origin) =>
      (await calls.drive([origin, end], size)) ?? routeWithTightEnds(calls, [origin, end], size);

    const onward = await drive(start);
    // The engine turns only at junctions, and on a country road the next may be far off.
    const isDirect = onward && metresOf(onward) < 2 * distanceM(from, to) + LONG_WAY_ROUND_M;
    const back = !isDirect && turnedRound && (await drive(turnedRound));
    const ways = [onward, back && afterTurning(back)].filter(Boolean);
    if (ways.length === 0) throw noRoute();
    return ways.sort((a, b) => secondsOf(a) - secondsOf(b))[0];
  };
};
