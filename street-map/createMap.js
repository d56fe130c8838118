import L from "leaflet";
import { drawNames } from "./drawNames.js";
import { drawJourney, drawStreets, featuresInView } from "./drawStreets.js";
import { createFraming } from "./framing.js";
import { splitRoute } from "./journey.js";
import { coloursFor } from "./look.js";
import { createMarkers } from "./markers.js";
import { createSheet } from "./sheet.js";
import { createTileSource } from "./tileSource.js";

const REPAINT_WHILE_DRAGGING_MS = 250;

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

/** The map itself, free of React: `show` takes the component's props. */
export const createMap = (element, onAbout) => {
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
  const [streetSheet, nameSheet, journeySheet] = [map, map, map].map(createSheet);
  let shown = { stops: [], trucks: [], route: [], track: [] };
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
      const keepClear = [
        shown.route.map(pixelOf),
        shown.track.map(pixelOf),
        ...markers.stopPills().map((pill) => stopOutline(pixelOf(pill.at), pill)),
      ];
      drawNames(context, { featuresOf, zoom, colours, view, keepClear });
    },
    journey: (colours) => {
      const { context, pixelOf } = journeySheet.begin();
      const trucks = markers.truckPositions();
      const { passed, ahead } = splitRoute(shown.route, trucks.length === 1 ? trucks[0] : null);
      const behind = [shown.track, passed].map((line) => line.map(pixelOf));
      drawJourney(context, { behind, ahead: ahead.map(pixelOf), colours });
      markers.arrange();
    },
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

  const source = createTileSource(() => {
    onAbout(source.about());
    framing.setWholeMap(source.about()?.bounds);
    repaint();
  });
  const markers = createMarkers(map, () => repaint(["journey"]));
  const framing = createFraming(map);
  source.about();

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
      const differs = (key) => JSON.stringify(next[key]) !== JSON.stringify(shown[key]);
      const movesNames = ["route", "track", "stops"].some(differs);
      // Names are placed on the streets' pixels, so in a moving view both are painted.
      if (differs("dark") || (movesNames && isMoving)) repaint();
      else repaint(movesNames ? ["names", "journey"] : ["journey"]);
      shown = next;
      markers.show(shown);
      framing.show(shown);
    },
    zoomBy: (levels) => {
      framing.release();
      map.setZoom(map.getZoom() + levels);
    },
    remove: () => {
      isRemoved = true;
      markers.show({ stops: [], trucks: [] });
      cancelAnimationFrame(frame);
      sizeWatcher.disconnect();
      source.stop();
      map.remove();
    },
  };
};
