// Plane geometry for the town plan. A point is [east, north] in metres from the town's centre.

export const between = ([ax, ay], [bx, by], share) => [
  ax + (bx - ax) * share,
  ay + (by - ay) * share,
];

export const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const range = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const segmentsOf = (line) => line.slice(1).map((end, index) => [line[index], end]);

const cutCorners = (line) =>
  segmentsOf(line).flatMap(([a, b]) => [between(a, b, 0.25), between(a, b, 0.75)]);

/** A smooth line from the first point to the last, pulled toward those between. */
export const curve = (points, rounds = 4) =>
  rounds === 0 ? points : curve([points[0], ...cutCorners(points), points.at(-1)], rounds - 1);

const closed = (points) => [...points, points[0]];

/** A smooth closed outline. */
export const loop = (points, rounds = 4) =>
  rounds === 0 ? closed(points) : loop(cutCorners(closed(points)), rounds - 1);

/** The line moved to its left by `metresAt(point)`. */
export const beside = (line, metresAt) =>
  line.map((point, index) => {
    const [before, after] = [line[index - 1] ?? point, line[index + 1] ?? point];
    const share = metresAt(point) / gap(before, after);
    return [point[0] - (after[1] - before[1]) * share, point[1] + (after[0] - before[0]) * share];
  });

/** The outline of the land between two lines that run the same way. */
export const strip = (one, other) => closed([...one, ...other.toReversed()]);

/** Where two segments cross, as a share of each, or null. */
export const crossing = ([a, b], [c, d]) => {
  const cross = (from, to, start, end) =>
    (to[0] - from[0]) * (end[1] - start[1]) - (to[1] - from[1]) * (end[0] - start[0]);
  const turn = cross(a, b, c, d);
  const [first, second] = [cross(a, c, c, d) / turn, cross(a, c, a, b) / turn];
  return first >= 0 && first < 1 && second >= 0 && second < 1 ? [first, second] : null;
};
