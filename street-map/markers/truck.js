import L from "leaflet";
import { TRUCK } from "../look.js";
import { MAP_WORDS } from "../words/index.js";
import { addMarker, setPill } from "./pill.js";

const GLIDE_MS = 900;
const LONGEST_GLIDE_M = 1000;
const TURNS_AFTER_M = 8;

const bearing = (from, to) => {
  const { x, y } = L.Projection.SphericalMercator.project(to).subtract(
    L.Projection.SphericalMercator.project(from),
  );
  return (Math.atan2(x, y) * 180) / Math.PI;
};

export const createTruck = (map, truck, onGlide) => {
  const marker = addMarker(map, truck, "street-map-truck", { html: TRUCK, zIndexOffset: -1000 });
  let goal = marker.getLatLng();
  let degrees = 0;
  let frame;

  const glide = () => {
    const [from, startedAt] = [marker.getLatLng(), performance.now()];
    const step = () => {
      const share = Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
      marker.setLatLng(
        ["lat", "lng"].map((axis) => from[axis] + (goal[axis] - from[axis]) * share),
      );
      onGlide();
      if (share < 1) frame = requestAnimationFrame(step);
    };
    step();
  };

  const update = ({ lat, lng, heading, label, state }, { language, isAnimated }) => {
    const [before, now] = [goal, L.latLng(lat, lng)];
    const metres = before.distanceTo(now);
    const facing = heading ?? (metres > TURNS_AFTER_M ? bearing(before, now) : degrees);
    // The short way round: from 350 to 10 degrees is a turn of 20.
    degrees += L.Util.wrapNum(facing - degrees, [-180, 180]);
    marker.getElement().firstElementChild.style.rotate = `${degrees}deg`;
    setPill(marker, label, MAP_WORDS[language].truckState[state], state);
    if (metres === 0) return;
    goal = now;
    cancelAnimationFrame(frame);
    if (isAnimated && metres < LONGEST_GLIDE_M) glide();
    else marker.setLatLng(goal);
  };

  const remove = () => {
    cancelAnimationFrame(frame);
    marker.remove();
  };
  return { marker, update, remove };
};
