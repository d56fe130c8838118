import { SHARED_WORDS } from "@tow/rules";
import L from "leaflet";
import { createCluster } from "./cluster.js";
import { clusterTrucks } from "./clusterTrucks.js";
import { addMarker, pillOf, setPill } from "./pill.js";
import { createTruck } from "./truck.js";

const EDGE_PX = 6;
const SHORT_MAP_PX = 320;
const BEYOND_VIEW = 0.25;

/** In a short map, markers at full size would hide the route between them. */
export const markerScale = (map) => (map.getSize().y < SHORT_MAP_PX ? 0.8 : 1);

const boxOf = (element) => {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return L.bounds([left, top], [right, bottom]);
};

const createStop = (map, stop) => {
  const marker = addMarker(map, stop, `street-map-stop is-${stop.kind}`);
  const update = ({ kind, lat, lng, label, time }, { language }) =>
    setPill(marker.setLatLng([lat, lng]), label ?? SHARED_WORDS[language].stop[kind], time);
  return { marker, update, remove: () => marker.remove() };
};

/** Keeps one marker for each key, so that a change moves it and never replaces it. */
const createGroup = (create, keyOf = ({ id }) => id) => {
  const members = new Map();
  const show = (items, options) => {
    const byKey = new Map(items.map((item, index) => [keyOf(item, index), item]));
    for (const [key, member] of members) {
      if (byKey.has(key)) continue;
      member.remove();
      members.delete(key);
    }
    for (const [key, item] of byKey) {
      if (!members.has(key)) members.set(key, create(item));
      members.get(key).update(item, options);
    }
  };
  return { show, markers: () => [...members.values()].map(({ marker }) => marker) };
};

export const createMarkers = (map, onTruckGlide) => {
  const stops = createGroup(
    (stop) => createStop(map, stop),
    (stop, index) => `${stop.kind} ${index}`,
  );
  const trucks = createGroup((truck) => createTruck(map, truck, onTruckGlide));
  const clusters = createGroup((cluster) => createCluster(map, cluster));

  const showTrucks = (all, language) => {
    const box = map.getBounds().pad(BEYOND_VIEW).toBBoxString().split(",").map(Number);
    const isFleet = all.length > 1;
    const drawn = isFleet ? clusterTrucks(all, box, map.getZoom()) : { alone: all, clusters: [] };
    // A fleet that glided would have the browser draw every frame, all day.
    const isAnimated = !isFleet && !matchMedia("(prefers-reduced-motion)").matches;
    map.getContainer().classList.toggle("is-animated", isAnimated);
    trucks.show(drawn.alone, { language, isAnimated });
    clusters.show(drawn.clusters, { language });
  };

  const namedStops = () => stops.markers().filter((marker) => pillOf(marker).hasChildNodes());

  /** How far a pill must slide to be read whole: away from a close stop, and off the map's side. */
  const shiftOf = (marker) => {
    const pointOf = (each) => map.latLngToContainerPoint(each.getLatLng());
    const { x, y } = pointOf(marker);
    const half = pillOf(marker).offsetWidth / 2;
    const neighbour = namedStops()
      .filter((other, _index, named) => other !== marker && named.includes(marker))
      .map(pointOf)
      .find((other) => Math.abs(other.x - x) < half * 2 && Math.abs(other.y - y) < 75);
    const middle = neighbour ? x + Math.sign(x - neighbour.x) * Math.max(0, half - 16) : x;
    const inView = Math.max(half + EDGE_PX, Math.min(middle, map.getSize().x - half - EDGE_PX));
    return Math.max(-half, Math.min(inView - x, half));
  };

  /** Among many stops, a name that would cover an earlier one, or a truck's, waits for a closer zoom. */
  const thinOut = (pills) => {
    const isCrowded = pills.length > 2;
    const fleet = isCrowded ? [...trucks.markers(), ...clusters.markers()] : [];
    const kept = fleet.map(pillOf).map(boxOf);
    pills.map(boxOf).forEach((box, at) => {
      const isCovering = isCrowded && kept.some((other) => other.overlaps(box));
      if (!isCovering) kept.push(box);
      pills[at].style.visibility = isCovering ? "hidden" : "";
    });
  };

  const arrange = () => {
    map.getContainer().style.setProperty("--scale", markerScale(map));
    const all = [...namedStops(), ...trucks.markers(), ...clusters.markers()];
    all.map(shiftOf).forEach((px, at) => pillOf(all[at]).style.setProperty("--shift", `${px}px`));
    thinOut(namedStops().map(pillOf));
  };

  return {
    /** Call it again when the view has changed, since what piles up depends on the zoom. */
    show: (shown) => {
      stops.show(shown.stops, shown);
      showTrucks(shown.trucks, shown.language);
    },
    arrange,
    truckPosition: () => trucks.markers()[0]?.getLatLng(),
    stopPills: () =>
      namedStops().map((marker) => ({
        at: marker.getLatLng(),
        width: pillOf(marker).offsetWidth,
        shift: shiftOf(marker),
      })),
  };
};
