import L from "leaflet";
import { TRUCK } from "./look.js";

const GLIDE_MS = 900;
const LONGEST_GLIDE_M = 1000;
const TURNS_AFTER_M = 8;
const EDGE_PX = 6;
const SHORT_MAP_PX = 320;

/** In a short map, markers at full size would hide the route between them. */
export const markerScale = (map) => (map.getSize().y < SHORT_MAP_PX ? 0.8 : 1);

const addMarker = (map, at, className, { html = "", zIndexOffset = 0 }) => {
  const icon = L.divIcon({
    className,
    iconSize: [0, 0],
    html: `${html}<div class="street-map-pill"></div>`,
  });
  return L.marker(at, { icon, zIndexOffset, interactive: false, keyboard: false }).addTo(map);
};

const pillOf = (marker) => marker.getElement().lastElementChild;

const setPill = (marker, ...texts) => {
  const halves = texts
    .filter(Boolean)
    .map((textContent) => Object.assign(document.createElement("span"), { textContent }));
  pillOf(marker).replaceChildren(...halves);
};

const bearing = (from, to) => {
  const { x, y } = L.Projection.SphericalMercator.project(to).subtract(
    L.Projection.SphericalMercator.project(from),
  );
  return (Math.atan2(x, y) * 180) / Math.PI;
};

const createStop = (map, stop) => {
  const className = `street-map-stop ${stop.kind === "dropoff" ? "is-dropoff" : "is-pickup"}`;
  const marker = addMarker(map, stop, className, {});
  return {
    marker,
    update: ({ lat, lng, label, time }) => setPill(marker.setLatLng([lat, lng]), label, time),
    remove: () => marker.remove(),
  };
};

const createTruck = (map, truck, onMove) => {
  const marker = addMarker(map, truck, "street-map-truck", { html: TRUCK, zIndexOffset: -1000 });
  let goal = marker.getLatLng();
  let degrees = 0;
  let frame;

  const glide = () => {
    const [from, startedAt] = [marker.getLatLng(), performance.now()];
    const jumps =
      from.distanceTo(goal) > LONGEST_GLIDE_M || matchMedia("(prefers-reduced-motion)").matches;
    const step = () => {
      const share = jumps ? 1 : Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
      marker.setLatLng(
        ["lat", "lng"].map((axis) => from[axis] + (goal[axis] - from[axis]) * share),
      );
      onMove();
      if (share < 1) frame = requestAnimationFrame(step);
    };
    cancelAnimationFrame(frame);
    step();
  };

  const update = ({ lat, lng, heading, label }) => {
    const [before, now] = [goal, L.latLng(lat, lng)];
    const facing =
      heading ?? (before.distanceTo(now) > TURNS_AFTER_M ? bearing(before, now) : degrees);
    // The short way round: from 350 to 10 degrees is a turn of 20.
    degrees += L.Util.wrapNum(facing - degrees, [-180, 180]);
    marker.getElement().firstElementChild.style.rotate = `${degrees}deg`;
    setPill(marker, label);
    goal = now;
    if (!now.equals(before)) glide();
  };

  const remove = () => {
    cancelAnimationFrame(frame);
    marker.remove();
  };
  return { marker, update, remove };
};

/** Keeps one marker for each key, so that a change moves it and never replaces it. */
const createGroup = (create, keyOf) => {
  const members = new Map();
  const show = (items) => {
    const byKey = new Map(items.map((item, index) => [keyOf(item, index), item]));
    for (const [key, member] of members) {
      if (byKey.has(key)) continue;
      member.remove();
      members.delete(key);
    }
    for (const [key, item] of byKey) {
      if (!members.has(key)) members.set(key, create(item));
      members.get(key).update(item);
    }
  };
  return { show, markers: () => [...members.values()].map(({ marker }) => marker) };
};

export const createMarkers = (map, onTruckMove) => {
  const stops = createGroup(
    (stop) => createStop(map, stop),
    (stop, index) => `${stop.kind} ${index}`,
  );
  const trucks = createGroup(
    (truck) => createTruck(map, truck, onTruckMove),
    (truck, index) => truck.id ?? index,
  );

  /** How far a pill must slide to be read whole: away from a close stop, and off the map's side. */
  const shiftOf = (marker) => {
    const pointOf = (each) => map.latLngToContainerPoint(each.getLatLng());
    const { x, y } = pointOf(marker);
    const half = pillOf(marker).offsetWidth / 2;
    const neighbour = stops
      .markers()
      .filter((other) => other !== marker && stops.markers().includes(marker))
      .map(pointOf)
      .find((other) => Math.abs(other.x - x) < half * 2 && Math.abs(other.y - y) < 75);
    const middle = neighbour ? x + Math.sign(x - neighbour.x) * Math.max(0, half - 16) : x;
    const inView = Math.max(half + EDGE_PX, Math.min(middle, map.getSize().x - half - EDGE_PX));
    return Math.max(-half, Math.min(inView - x, half));
  };

  const arrange = () => {
    map.getContainer().style.setProperty("--scale", markerScale(map));
    const all = [...stops.markers(), ...trucks.markers()];
    all.map(shiftOf).forEach((px, at) => pillOf(all[at]).style.setProperty("--shift", `${px}px`));
  };

  return {
    show: (shown) => {
      stops.show(shown.stops);
      trucks.show(shown.trucks);
    },
    arrange,
    truckPositions: () => trucks.markers().map((marker) => marker.getLatLng()),
    stopPills: () =>
      stops.markers().map((marker) => ({
        at: marker.getLatLng(),
        width: pillOf(marker).offsetWidth,
        shift: shiftOf(marker),
      })),
  };
};
