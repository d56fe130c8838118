// OSM XML, with places in thousandths of a degree.

export const node = (id, lat, lon, pairs = {}) =>
  `<node id="${id}" lat="${lat / 1000}" lon="${lon / 1000}">${tags(pairs)}</node>`;
export const tags = (pairs) =>
  Object.entries(pairs)
    .map(([k, v]) => `<tag k="${k}" v="${v}"/>`)
    .join("");
export const way = (id, refs, pairs = {}) =>
  `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join("")}${tags(pairs)}</way>`;
