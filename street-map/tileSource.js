import { createDownloads } from "./downloads.js";

const ABOUT = "/map/about";
const MOST_TILES_ACROSS = 8;

/** The tiles of zoom `z` in a box of the world, whose side is 1, from the middle outward. */
const tilesAt = (z, { min, max }) => {
  const span = (axis) => {
    const [first, last] = [min, max].map((corner) =>
      Math.min(2 ** z - 1, Math.max(0, Math.floor(corner[axis] * 2 ** z))),
    );
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  const offMiddle = (tile) =>
    Math.hypot(
      ...["x", "y"].map((axis) => (tile[axis] + 0.5) / 2 ** z - (min[axis] + max[axis]) / 2),
    );
  return span("x")
    .flatMap((x) => span("y").map((y) => ({ x, y, z })))
    .sort((a, b) => offMiddle(a) - offMiddle(b));
};

/** Streets from our own server. Asking never waits: `onArrival` says when to ask again. */
export const createTileSource = ({ fetchJson, onArrival }) => {
  const downloads = createDownloads({ fetchJson, onArrival });
  const about = () => downloads.answerTo(ABOUT);
  const pathOf = ({ z, x, y }) => `/map/tiles/${z}/${x}/${y}?version=${about().version}`;
  downloads.want([ABOUT]);

  const arrivedOf = (tiles) =>
    tiles
      .map((tile) => ({
        ...tile,
        extent: about().extent,
        features: downloads.answerTo(pathOf(tile)),
      }))
      .filter(({ features }) => features);

  /** What to draw in the box. Until the right tiles are here, those of another zoom stand in. */
  const tilesFor = (box, zoom) => {
    const zooms = about()?.zooms;
    if (!zooms) return [];
    const side = Math.max(box.max.x - box.min.x, box.max.y - box.min.y);
    const suits = (z) => z <= zoom + 0.25 && side * 2 ** z <= MOST_TILES_ACROSS;
    const best = zooms.findLast(suits) ?? zooms[0];
    const wanted = tilesAt(best, box);
    downloads.want([ABOUT, ...wanted.map(pathOf)]);
    const arrived = arrivedOf(wanted);
    if (arrived.length === wanted.length) return arrived;
    const others = zooms.filter((z) => z !== best && z <= best + 2);
    return [...arrivedOf(others.flatMap((z) => tilesAt(z, box))), ...arrived];
  };

  return { about, tilesFor, stop: downloads.stop };
};
