import { distanceM } from "@tow/rules";
import L from "leaflet";
import { drawNames } from "./drawNames.js";
import { drawRoute, drawStreets, drawTracks, featuresInView } from "./drawStreets.js";
import { createFraming } from "./framing.js";
import { splitRoute } from "./splitRoute.js";
import { coloursFor } from "./look.js";
import { createMarkers } from "./markers/index.js";
import { createSheet } from "./sheet.js";
import { createTileSource } from "./tileSource.js";

const REPAINT_WHILE_DRAGGING_MS = 250;
const GAP_MS = 90_000;
const GAP_M = 200;
const NOTHING = { stops: [], trucks: [], route: [], track: [] };

/** What names keep away from at a stop: its pin and its pill, as lines. */
const stopOutline = ({ x, y }, { width, shift }) => {
  const [left, right] = [x + shift - width / 2, x + shift + width / 2];
  return [
    [x, 0],
    [x, 56],
    [left, 56],
    [left, 70],
    [right, 70],
    [right, 56],
    [x, 56],
  ].map(([across, up]) => ({ x: across, y: y - up }));
};

const isGap = (from, to) => to.at - from.at > GAP_MS && distanceM(from, to) > GAP_M;

/** No line joins two trucks' points after a hand-over, or crosses a stretch that has none. */
const linesOf = (track) => {
  const [lines, lastLines] = [[], new Map()];
  for (const point of track) {
    const line = lastLines.get(point.driverId);
    if (line && !isGap(line.at(-1), point)) line.push(point);
    else {
      lines.push([point]);
      lastLines.set(point.driverId, lines.at(-1));
    }
  }
  return lines;
};

/** The map itself, free of React: `show` takes the component's props. */
export const createMap = (element, { fetchJson, onAbout }) => {
  const map = L.map(element, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    // Leaflet's end-of-zoom timer throws if the map is removed first, as leaving a screen does.
    zoomAnimation: false,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 40,
    minZoom: 4,
    maxZoom: 18,
  }).setView([0, 0], 4);
  const [streetSheet, nameSheet, routeSheet] = [map, map, map].map(createSheet);
  let shown = NOTHING;
  let featuresOf = () => [];
  let frame;
  let isRemoved = false;
  const stale = new Set();

  const painters = {
    streets: (colours) => {
      const sheet = streetSheet.begin();
      const { context, origin, size, worldPx, zoom } = sheet;
      const box = { min: origin.divideBy(worldPx), max: origin.add(size).divideBy(worldPx) };
      featuresOf = featuresInView(source.tilesFor(box, zoom), sheet);
      drawStreets(context, { featuresOf, zoom, colours });
    },
    names: (colours) => {
      const { context, zoom, view, pixelOf } = nameSheet.begin();
      const tracks = linesOf(shown.track).map((line) => line.map(pixelOf));
      // Drawn here because a track is long, and the route's sheet is painted at every move.
      drawTracks(context, tracks, colours);
      const keepClear = [
        shown.route.map(pixelOf),
        ...tracks,
        ...markers.stopPills().map((pill) => stopOutline(pixelOf(pill.at), pill)),
      ];
      drawNames(context, { featuresOf, zoom, colours, view, keepClear });
    },
    route: (colours) => {
      const { context, pixelOf } = routeSheet.begin();
      const truck = shown.trucks.length === 1 && markers.truckPosition();
      const { passed, ahead } = splitRoute(shown.route, truck);
      drawTracks(context, [passed.map(pixelOf)], colours);
      drawRoute(context, ahead.map(pixelOf), colours);
    },
    pills: () => markers.arrange(),
  };

  const paintStale = () => {
    frame = undefined;
    const due = Object.keys(painters).filter((name) => stale.delete(name));
    if (map.getSize().x === 0 || map.getSize().y === 0) return;
    for (const name of due) painters[name](coloursFor(shown.dark));
  };
  const repaint = (names = Object.keys(painters)) => {
    for (const name of names) stale.add(name);
    frame ??= requestAnimationFrame(paintStale);
  };

  const followTrucks = () => repaint(shown.route.length > 0 ? ["route", "pills"] : ["pills"]);

  const onArrival = () => {
    onAbout(source.about());
    framing.setWholeMap(source.about()?.bounds);
    repaint();
  };
  const source = createTileSource({ fetchJson, onArrival });
  const markers = createMarkers(map, followTrucks);
  const framing = createFraming(map);

  let movedAt = 0;
  let isMoving = false;
  map.on("movestart", () => (isMoving = true));
  map.on("move", () => {
    if (performance.now() - movedAt < REPAINT_WHILE_DRAGGING_MS) return;
    movedAt = performance.now();
    repaint();
  });
  map.on("moveend", () => {
    isMoving = false;
    markers.show(shown);
    repaint();
  });
  map.on("click", ({ latlng }) =>
    shown.onPick?.({ lat: latlng.wrap().lat, lng: latlng.wrap().lng }),
  );
  const sizeWatcher = new ResizeObserver(() => {
    map.invalidateSize();
    framing.resized();
  });
  sizeWatcher.observe(element);

  return {
    show: (next) => {
      if (isRemoved) return;
      const differs = (key) =>
        next[key] !== shown[key] && JSON.stringify(next[key]) !== JSON.stringify(shown[key]);
      const movesNames = ["route", "track", "stops", "language"].some(differs);
      // Names are placed on the streets' pixels, so in a moving view both are painted.
      if (differs("dark") || (movesNames && isMoving)) repaint();
      else if (movesNames) repaint(["names", "route"]);
      shown = next;
      framing.show(shown);
      markers.show(shown);
      followTrucks();
    },
    zoomBy: (levels) => {
      framing.release();
      map.setZoom(map.getZoom() + levels);
    },
    remove: () => {
      isRemoved = true;
      shown = NOTHING;
      markers.show(shown);
      cancelAnimationFrame(frame);
      sizeWatcher.disconnect();
      source.stop();
      map.remove();
    },
  };
};
