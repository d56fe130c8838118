/** Grows `[west, south, east, north]` to hold the lines. */
export const boxAround = (lines, start = [Infinity, Infinity, -Infinity, -Infinity]) =>
  lines
    .flat()
    .reduce(
      ([west, south, east, north], [lng, lat]) => [
        Math.min(west, lng),
        Math.min(south, lat),
        Math.max(east, lng),
        Math.max(north, lat),
      ],
      start,
    );

export const middleOf = (lines) => {
  const [west, south, east, north] = boxAround(lines);
  return [(west + east) / 2, (south + north) / 2];
};
