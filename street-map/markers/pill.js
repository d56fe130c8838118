import L from "leaflet";

/** A marker with no size of its own: its drawing and its pill hang from its place. */
export const addMarker = (map, at, className, { html = "", ...options } = {}) => {
  const icon = L.divIcon({
    className,
    iconSize: [0, 0],
    html: `${html}<div class="street-map-pill"></div>`,
  });
  return L.marker(at, { icon, interactive: false, keyboard: false, ...options }).addTo(map);
};

export const pillOf = (marker) => marker.getElement().lastElementChild;

/** Writes the pill's two halves. The second may be a truck's `state`, which gives it an icon. */
export const setPill = (marker, first, second, state = "") => {
  const pill = pillOf(marker);
  const content = JSON.stringify([first, second, state]);
  if (pill.dataset.content === content) return;
  Object.assign(pill.dataset, { content, state });
  const half = (textContent) => Object.assign(document.createElement("span"), { textContent });
  pill.replaceChildren(...[first, second].filter(Boolean).map(half));
};
