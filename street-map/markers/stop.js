import { SHARED_WORDS } from "@tow/rules";
import { addMarker, setPill } from "./pill.js";

export const createStop = (map, stop) => {
  const marker = addMarker(map, stop, `street-map-stop is-${stop.kind}`);
  const update = ({ kind, lat, lng, label, time }, { language }) =>
    setPill(marker.setLatLng([lat, lng]), label ?? SHARED_WORDS[language].stop[kind], time);
  return { marker, update, remove: () => marker.remove() };
};
