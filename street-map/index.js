import { createElement as h, useCallback, useEffect, useState } from "react";
import { createMap } from "./createMap.js";
import { STYLES } from "./look.js";

// No JSX here: the file is read as it is by two bundlers with different rules for it.

const onGlobe = (places) =>
  (places ?? []).filter((place) => Number.isFinite(place?.lat) && Number.isFinite(place.lng));

/**
 * A street map that fills its parent, drawn from our own server's tiles.
 *
 * - `stops`: `{kind: "pickup" | "dropoff", lat, lng, label, time?}`
 * - `trucks`: `{id, lat, lng, heading?, label?}`
 * - `route`, the road ahead, and `track`, the way driven: `{lat, lng}`
 * - `padding`: `{top, right, bottom, left}`, the pixels that something else covers
 * - `fitKey`: when it changes, the view is fitted to everything shown, or to the whole map
 */
const StreetMap = ({ label = "Map", zoomButtons, onPick, ...props }) => {
  const [map, setMap] = useState(null);
  const [about, setAbout] = useState(null);

  const attach = useCallback((element) => {
    const created = createMap(element, setAbout);
    setMap(created);
    return created.remove;
  }, []);

  useEffect(() => {
    map?.show({
      dark: Boolean(props.dark),
      stops: onGlobe(props.stops),
      trucks: onGlobe(props.trucks),
      route: onGlobe(props.route),
      track: onGlobe(props.track),
      padding: props.padding ?? {},
      fitKey: props.fitKey,
      onPick,
    });
  });

  const zoomButton = (name, sign, levels) =>
    h("button", { type: "button", "aria-label": name, onClick: () => map?.zoomBy(levels) }, sign);

  const credit = {
    className: "street-map-credit",
    style: { bottom: props.padding?.bottom ?? 0 },
    href: "https://www.openstreetmap.org/copyright",
    target: "_blank",
    rel: "noreferrer",
  };

  const className = ["street-map", props.dark && "is-dark", onPick && "is-picking"];
  return h(
    "div",
    { className: className.filter(Boolean).join(" ") },
    h("style", { href: "street-map", precedence: "default" }, STYLES),
    h("div", { ref: attach, role: "group", "aria-roledescription": "map", "aria-label": label }),
    zoomButtons &&
      h(
        "div",
        { className: "street-map-zoom" },
        zoomButton("Zoom in", "+", 1),
        zoomButton("Zoom out", "−", -1),
      ),
    about?.fromOpenStreetMap && h("a", credit, "© OpenStreetMap contributors"),
  );
};

export default StreetMap;
