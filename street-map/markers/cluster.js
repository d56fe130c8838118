import { MAP_WORDS } from "../words/index.js";
import { addMarker, setPill } from "./pill.js";

const ZOOM_LEVELS = 2;

/** Several trucks as their number, with how many are free. A click zooms in on them. */
export const createCluster = (map, cluster) => {
  const options = { html: "<b></b>", zIndexOffset: -1000, interactive: true };
  const marker = addMarker(map, cluster, "street-map-cluster", options);
  const element = marker.getElement();
  element.setAttribute("role", "img");
  let shown = cluster;
  marker.on("click", () => map.setView(shown.middle, map.getZoom() + ZOOM_LEVELS));

  const update = (latest, { language }) => {
    shown = latest;
    const { lat, lng, count, free } = latest;
    const words = MAP_WORDS[language];
    element.setAttribute("aria-label", words.cluster({ count, free }));
    element.firstElementChild.textContent = count;
    setPill(marker.setLatLng([lat, lng]), null, free > 0 && words.freeTrucks(free), "free");
  };
  return { marker, update, remove: () => marker.remove() };
};
