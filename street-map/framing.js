import L from "leaflet";

const CLOSEST_FIT = 16;

// Room for a pin and its pill above a place, and for a truck and its pill around it.
const MARKER_ROOM = { top: 84, right: 36, bottom: 54, left: 36 };

/** Decides what is in view. Once someone has moved the map, only a new `fitKey` moves it again. */
export const createFraming = (map) => {
  let shown = { places: [], padding: {} };
  let wholeMap;
  let isReleased = false;
  let isFitting = false;

  /** The padding's two corners. In a small map they shrink, leaving a fifth of it to fit in. */
  const cornersOf = (room) => {
    const [top, right, bottom, left] = Object.keys(MARKER_ROOM).map(
      (side) => (shown.padding[side] ?? 0) + (room[side] ?? 0),
    );
    const { x, y } = map.getSize();
    const squeeze = L.point(
      Math.min(1, (x * 0.8) / (left + right)),
      Math.min(1, (y * 0.8) / (top + bottom)),
    );
    return [L.point(left, top).scaleBy(squeeze), L.point(right, bottom).scaleBy(squeeze)];
  };

  const fit = () => {
    const hasPlaces = shown.places.length > 0;
    if ((!hasPlaces && !wholeMap) || map.getSize().x === 0 || map.getSize().y === 0) return;
    const [paddingTopLeft, paddingBottomRight] = cornersOf(hasPlaces ? MARKER_ROOM : {});
    isFitting = true;
    map.fitBounds(hasPlaces ? L.latLngBounds(shown.places) : wholeMap, {
      paddingTopLeft,
      paddingBottomRight,
      maxZoom: hasPlaces && shown.places.length < 2 ? CLOSEST_FIT - 1 : CLOSEST_FIT,
      animate: false,
    });
    isFitting = false;
  };

  const isAllInView = () => {
    const [topLeft, bottomRight] = cornersOf({});
    const view = L.bounds(topLeft, map.getSize().subtract(bottomRight));
    return shown.places.every((place) => view.contains(map.latLngToContainerPoint(place)));
  };

  const release = () => (isReleased = true);
  map.on("dragstart keydown", release);
  map.on("zoomstart", () => isFitting || release());

  return {
    release,
    resized: () => isReleased || fit(),
    setWholeMap: (bounds) => {
      if (wholeMap || !bounds) return;
      wholeMap = L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]);
      if (!isReleased && shown.places.length === 0) fit();
    },
    show: ({ stops, trucks, route, track, padding, fitKey, onPick }) => {
      const before = shown;
      const places = [...stops, ...trucks, ...route, ...track];
      shown = { places, padding, fitKey, hasRoute: route.length > 0 };
      if (fitKey !== before.fitKey) isReleased = false;
      // A stop that was just picked is in view already, and the map must not jump under the hand.
      const hasGrown =
        (places.length > 0 && before.places.length === 0 && !onPick) ||
        (shown.hasRoute && !before.hasRoute);
      const isRepadded = JSON.stringify(padding) !== JSON.stringify(before.padding);
      if (isReleased) return;
      if (fitKey !== before.fitKey || hasGrown || isRepadded || !isAllInView()) fit();
    },
  };
};
