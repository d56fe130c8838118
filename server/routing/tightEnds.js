import { placeBetween } from "@tow/rules";
import { metresOf } from "./engineCalls.js";
import { fits, SMALL_CAR } from "./truckSizes.js";

const LONGEST_END_M = 3000;
const MOST_TRIES = 8;

const middleOf = ({ from, to }) => {
  const { lat, lng } = placeBetween(from, to, 0.5);
  return { lat, lon: lng, minimum_reachability: 0, node_snap_tolerance: 0 };
};

/** How many of the first `segments` a truck may have to leave out: none, or up to a limit's end. */
const cutsInto = async (segments, size, locate) => {
  let metres = 0;
  const near = segments.filter(
    (segment) => (metres += segment.metres) - segment.metres < LONGEST_END_M,
  );
  if (near.length === 0) return [0];
  const isTight = (await locate(near.map(middleOf))).map(({ edges }) =>
    (edges ?? []).some((edge) => !fits(size, edge.access_restrictions)),
  );
  return [0, ...near.flatMap((_, at) => (isTight[at] && !isTight[at + 1] ? [at + 1] : []))];
};

const locationOf = ({ lat, lng }) => ({ lat, lon: lng, minimum_reachability: 0 });

/**
 * The segments of a route with an end behind a limit, as in a low car park. The truck keeps to every
 * limit up to that one, and the least that it must is timed as a car would drive it. Null if none.
 */
export const routeWithTightEnds = async ({ drive, locate }, [start, end], size) => {
  const byCar = await drive([start, end], SMALL_CAR);
  if (!byCar) return null;
  const heads = await cutsInto(byCar, size, locate);
  const tails = await cutsInto(byCar.toReversed(), size, locate);
  const tries = heads
    .flatMap((head) =>
      tails.map((tail) => [byCar.slice(0, head), byCar.slice(byCar.length - tail)]),
    )
    .sort((a, b) => metresOf(a.flat()) - metresOf(b.flat()))
    .slice(1, 1 + MOST_TRIES);

  for (const [head, tail] of tries) {
    if (head.length + tail.length >= byCar.length) return byCar;
    const from = head.length > 0 ? locationOf(head.at(-1).to) : start;
    const to = tail.length > 0 ? locationOf(tail[0].from) : end;
    const byTruck = await drive([from, to], size);
    if (byTruck) return [...head, ...byTruck, ...tail];
  }
  return null;
};
