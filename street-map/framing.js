import L from "leaflet";
import { markerScale } from "./markers/index.js";

const CLOSEST_FIT = 16;
const FARTHEST_FIT = 4;
const FIT_STEP = 0.05;

// The pixels that each thing needs around its place: a pin and its pill stand above theirs.
const STOP_ROOM = { top: 84, right: 40, bottom: 12, left: 40 };
const TRUCK_ROOM = { top: 32, right: 36, bottom: 32, left: 36 };
const NAMED_TRUCK_ROOM = { ...TRUCK_ROOM, bottom: 54 };
const LINE_ROOM = { top: 12, right: 16, bottom: 12, left: 16 };

const cornersOf = (line) => {
  const bounds = L.latLngBounds(line);
  return line.length > 0 ? [bounds.getNorthWest(), bounds.getSouthEast()] : [];
};

/** Many places are framed by their corners, so that fitting costs the same however many they are. */
const outermost = (places) => (places.length > 1 ? cornersOf(places) : places);

const truckThings = (trucks) => {
  const room = trucks.some(({ label, state }) => label || state) ? NAMED_TRUCK_ROOM : TRUCK_ROOM;
  return outermost(trucks).map((place) => ({ place, room }));
};

const thingsIn = ({ stops, trucks, route, track }) => [
  ...outermost(stops).map((place) => ({ place, room: STOP_ROOM })),
  ...truckThings(trucks),
  ...cornersOf([...route, ...track]).map((place) => ({ place, room: LINE_ROOM })),
];

/** Decides what is in view. Once someone has moved the map, only a new `fitKey` moves it again. */
export const createFraming = (map) => {
  let shown = { things: [], padding: {} };
  let wholeMap;
  let isReleased = false;
  let isFitting = false;

  /** The part of the map that nothing covers. */
  const clearView = () => {
    const { top = 0, right = 0, bottom = 0, left = 0 } = shown.padding;
    return L.bounds([left, top], map.getSize().subtract([right, bottom]));
  };

  const pixelsTaken = (things, zoom) =>
    L.bounds(
      things.flatMap(({ place, room }) => [
        map
          .project(place, zoom)
          .subtract(L.point(room.left, room.top).multiplyBy(markerScale(map))),
        map.project(place, zoom).add(L.point(room.right, room.bottom).multiplyBy(markerScale(map))),
      ]),
    );

  /** The closest zoom at which everything fits, or failing that, at which the bare places do. */
  const zoomFor = (things, space) => {
    for (
      let zoom = things.length > 1 ? CLOSEST_FIT : CLOSEST_FIT - 1;
      zoom > FARTHEST_FIT;
      zoom -= FIT_STEP
    ) {
      const taken = pixelsTaken(things, zoom).getSize();
      const spread = L.bounds(things.map(({ place }) => map.project(place, zoom))).getSize();
      if (["x", "y"].every((axis) => taken[axis] <= space[axis] || spread[axis] <= space[axis] / 4))
        return zoom;
    }
    return FARTHEST_FIT;
  };

  const fit = () => {
    const things = shown.things.length > 0 ? shown.things : wholeMap;
    if (!things || map.getSize().x === 0 || map.getSize().y === 0) return;
    const view = clearView();
    const zoom = zoomFor(things, view.getSize());
    const offCentre = map.getSize().divideBy(2).subtract(view.getCenter());
    isFitting = true;
    map.setView(map.unproject(pixelsTaken(things, zoom).getCenter().add(offCentre), zoom), zoom, {
      animate: false,
    });
    isFitting = false;
  };

  const isAllInView = () =>
    shown.things.every(({ place }) => clearView().contains(map.latLngToContainerPoint(place)));

  const release = () => (isReleased = true);
  map.on("dragstart keydown", release);
  map.on("zoomstart", () => isFitting || release());

  return {
    release,
    resized: () => isReleased || fit(),
    setWholeMap: (bounds) => {
      if (wholeMap || !bounds) return;
      const { south, west, north, east } = bounds;
      wholeMap = [
        [south, west],
        [north, east],
      ].map((place) => ({ place, room: LINE_ROOM }));
      if (!isReleased && shown.things.length === 0) fit();
    },
    show: (props) => {
      const { route, padding, fitKey, onPick } = props;
      const before = shown;
      shown = { things: thingsIn(props), padding, fitKey, hasRoute: route.length > 0 };
      if (fitKey !== before.fitKey) isReleased = false;
      if (isReleased) return;
      // A stop that was just picked is in view already, and the map must not jump under the hand.
      const hasGrown =
        (shown.things.length > 0 && before.things.length === 0 && !onPick) ||
        (shown.hasRoute && !before.hasRoute);
      const isRepadded = JSON.stringify(padding) !== JSON.stringify(before.padding);
      if (fitKey !== before.fitKey || hasGrown || isRepadded || !isAllInView()) fit();
    },
  };
};
