const RETRY_MS = 4000;
const TIMEOUT_MS = 15_000;
// More than a view can need, so that no tile in view is dropped and asked for again.
const TILES_KEPT = 128;
const MOST_TILES_ACROSS = 8;

/** Streets from our own server. Asking never waits: `onArrival` says when to ask again. */
export const createTileSource = (onArrival) => {
  const answers = new Map();
  const asked = new Set();
  const failed = new Set();
  let retryTimer;
  let isStopped = false;

  const retry = () => {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    for (const url of failed) asked.delete(url);
    failed.clear();
    onArrival();
  };

  const load = async (url) => {
    asked.add(url);
    try {
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      if (!response.ok) throw new Error(`${url} answered ${response.status}`);
      answers.set(url, await response.json());
    } catch {
      failed.add(url);
      if (!isStopped) retryTimer ??= setTimeout(retry, RETRY_MS);
      return;
    }
    asked.delete(url);
    if (answers.size > TILES_KEPT) answers.delete(answers.keys().next().value);
    if (!isStopped) onArrival();
  };

  /** A Map keeps its order of insertion, so the first key is the one unused for longest. */
  const kept = (url) => {
    const answer = answers.get(url);
    if (answers.delete(url)) answers.set(url, answer);
    return answer;
  };

  const get = (url) => {
    if (!answers.has(url) && !asked.has(url)) load(url);
    return kept(url);
  };

  const about = () => get("/map/about");

  /** The tiles of zoom `z` in a box of the world, whose side is 1. */
  const tilesAt = (z, { min, max }, find) => {
    const span = (axis) => {
      const [first, last] = [min, max].map((corner) =>
        Math.min(2 ** z - 1, Math.max(0, Math.floor(corner[axis] * 2 ** z))),
      );
      return Array.from({ length: last - first + 1 }, (_, index) => first + index);
    };
    const { version, extent } = about();
    return span("x").flatMap((x) =>
      span("y").map((y) => ({
        x,
        y,
        z,
        extent,
        features: find(`/map/tiles/${z}/${x}/${y}?version=${version}`),
      })),
    );
  };

  /** What to draw in the box. Until the right tiles are here, those of another zoom stand in. */
  const tilesFor = (box, zoom) => {
    const zooms = about()?.zooms ?? [];
    if (zooms.length === 0) return [];
    const side = Math.max(box.max.x - box.min.x, box.max.y - box.min.y);
    const suits = (z) => z <= zoom + 0.25 && side * 2 ** z <= MOST_TILES_ACROSS;
    const best = zooms.findLast(suits) ?? zooms[0];
    const isHere = (tile) => tile.features;
    const wanted = tilesAt(best, box, get);
    if (wanted.every(isHere)) return wanted;
    const standIns = zooms
      .filter((z) => z !== best && z <= best + 2)
      .flatMap((z) => tilesAt(z, box, (url) => answers.get(url)));
    return [...standIns, ...wanted].filter(isHere);
  };

  window.addEventListener("online", retry);
  const stop = () => {
    isStopped = true;
    clearTimeout(retryTimer);
    window.removeEventListener("online", retry);
  };
  return { about, tilesFor, stop };
};
