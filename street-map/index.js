import { createElement as h, useCallback, useEffect, useMemo, useState } from "react";
import { createMap } from "./createMap.js";
import { STYLES } from "./styles.js";
import { MAP_WORDS } from "./words/index.js";

// No JSX here: the file is read as it is by two bundlers with different rules for it.

const CREDIT_PX = 18;

/** Real places, on the same side of the 180th meridian as the longitude `near`, if one is given. */
const useOnGlobe = (places, near) =>
  useMemo(() => {
    const turns = (lng) => Math.round(((near ?? lng) - lng) / 360);
    return (places ?? [])
      .filter((at) => Number.isFinite(at?.lat) && Number.isFinite(at.lng))
      .map((at) => (turns(at.lng) ? { ...at, lng: at.lng + 360 * turns(at.lng) } : at));
  }, [places, near]);

/**
 * A street map that fills its parent, drawn from our own server's tiles.
 *
 * - `stops`: `{kind: "pickup" | "dropoff", lat, lng, label?, time?}`
 * - `trucks`: `{id, lat, lng, heading?, label?, state?: "free" | "busy" | "silent", isPinned?}`.
 *   Those that would pile up are drawn as one, unless they are pinned
 * - `route`, the road ahead, and `track`, the way driven: `{lat, lng}`. A track is one line for
 *   each `driverId` among its points, broken where their times, `at`, show that some are missing
 * - `padding`: `{top, right, bottom, left}`, the pixels that something else covers
 * - `fitKey`: when it changes, the view is fitted to everything shown, or to the whole map
 * - `onPick({lat, lng})`: a click, which counts only where a map has been imported
 * - `blankNote`: what to say when none has
 * - `fetchJson(path)`: loads tiles in place of `fetch`. It must not change between renders
 */
const StreetMap = ({ label, language = "en", zoomButtons, blankNote, fetchJson, ...props }) => {
  const [map, setMap] = useState(null);
  const [about, setAbout] = useState(null);
  const words = MAP_WORDS[language];
  const coveredPx = props.padding?.bottom ?? 0;
  const creditPx = about?.fromOpenStreetMap ? CREDIT_PX : 0;
  // A fleet is grouped by a library that knows only one turn of the globe.
  const near = props.trucks?.length > 1 ? null : props.stops?.[0]?.lng;
  const shown = {
    language,
    dark: Boolean(props.dark),
    stops: useOnGlobe(props.stops, near),
    trucks: useOnGlobe(props.trucks, near),
    route: useOnGlobe(props.route, near),
    track: useOnGlobe(props.track, near),
    padding: { ...props.padding, bottom: coveredPx + creditPx },
    fitKey: props.fitKey,
    onPick: about?.bounds ? props.onPick : undefined,
  };

  const attach = useCallback(
    (element) => {
      const created = createMap(element, { fetchJson, onAbout: setAbout });
      setMap(created);
      return created.remove;
    },
    [fetchJson],
  );

  useEffect(() => map?.show(shown));

  const zoomButton = (name, sign, levels) =>
    h("button", { type: "button", "aria-label": name, onClick: () => map?.zoomBy(levels) }, sign);

  const credit = {
    className: "street-map-credit",
    style: { bottom: coveredPx, lineHeight: `${CREDIT_PX}px` },
    href: "https://www.openstreetmap.org/copyright",
    target: "_blank",
    rel: "noreferrer",
  };

  const className = ["street-map", shown.dark && "is-dark", shown.onPick && "is-picking"];
  return h(
    "div",
    { className: className.filter(Boolean).join(" ") },
    h("style", { href: "street-map", precedence: "default" }, STYLES),
    h("div", {
      ref: attach,
      role: "group",
      "aria-roledescription": words.map,
      "aria-label": label,
    }),
    zoomButtons &&
      h(
        "div",
        { className: "street-map-zoom" },
        zoomButton(words.zoomIn, "+", 1),
        zoomButton(words.zoomOut, "−", -1),
      ),
    blankNote && about?.bounds === null && h("p", { className: "street-map-note" }, blankNote),
    about?.fromOpenStreetMap && h("a", credit, words.credit),
  );
};

export default StreetMap;
