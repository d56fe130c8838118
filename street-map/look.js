export const BRAND = "#0089FF";
export const FONT = `-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;

const DAY = {
  land: "#E7ECF0",
  town: "#DFE6EC",
  park: "#C9E0D2",
  water: "#B3D0E8",
  street: "#FFFFFF",
  streetEdge: "#D0D9E2",
  avenue: "#FFFFFF",
  avenueEdge: "#A9B8C8",
  highway: "#BFCDDC",
  highwayEdge: "#9BADC1",
  name: "#46545F",
  parkName: "#2C5C43",
  waterName: "#27567F",
  halo: "#F7F9FB",
  routeEdge: "#0059A6",
  track: "#6D8299",
};

const NIGHT = {
  land: "#14181D",
  town: "#1A2027",
  park: "#182A24",
  water: "#12304A",
  street: "#2F3945",
  streetEdge: "#1A2027",
  avenue: "#44515F",
  avenueEdge: "#14181D",
  highway: "#566677",
  highwayEdge: "#14181D",
  name: "#B7C3CE",
  parkName: "#8FC2A6",
  waterName: "#8DB9E0",
  halo: "#14181D",
  routeEdge: "#003A6D",
  track: "#8497AB",
};

export const coloursFor = (dark) => (dark ? NIGHT : DAY);

/** Lowest first. `width` is in pixels at zoom 15, and a name is written from zoom `namedFrom`. */
export const ROADS = [
  { kind: "lane", colour: "street", width: 2, from: 15, namedFrom: 17 },
  { kind: "street", colour: "street", width: 4.2, from: 11.75, namedFrom: 14.4 },
  { kind: "road", colour: "avenue", width: 5.6, from: 10, namedFrom: 13.5 },
  { kind: "avenue", colour: "avenue", width: 7.5, from: 0, namedFrom: 12 },
  { kind: "highway", colour: "highway", width: 8.5, from: 0, namedFrom: 11 },
];

// Leaflet's own sheet refers to images, which would need set-up in each bundler. The first block
// is the part of it that this map uses.
export const STYLES = `
.street-map .leaflet-pane, .street-map .leaflet-pane > * { position: absolute; left: 0; top: 0; }
.street-map .leaflet-container { position: absolute; inset: 0; overflow: hidden; touch-action: none; user-select: none; outline-offset: -3px; -webkit-tap-highlight-color: transparent; }
.street-map .leaflet-zoom-animated { transform-origin: 0 0; }
.street-map .leaflet-pane { pointer-events: none; }
.street-map .leaflet-map-pane, .street-map .leaflet-overlay-pane { z-index: 0; }
.street-map .leaflet-marker-pane { z-index: 1; }
.street-map .leaflet-grab { cursor: grab; }

.street-map { position: relative; width: 100%; height: 100%; isolation: isolate; font: 700 14px/20px ${FONT};
  background: ${DAY.land}; --panel: #fff; --text: #000; --muted: ${DAY.name}; --label: #fff; --pickup: #006DCB; --dropoff: #D90050; }
.street-map.is-dark { background: ${NIGHT.land}; --panel: #2A2A2A; --text: #F0F0F0; --muted: #B7B7B7; --label: #000; --pickup: ${BRAND}; --dropoff: #FF005E; }
.street-map.is-picking .leaflet-container { cursor: crosshair; }

.street-map-stop { --pin: ${BRAND}; --pill: var(--pickup); }
.street-map-stop.is-dropoff { --pin: #FF005E; --pill: var(--dropoff); }
.street-map-stop::before, .street-map-stop::after { content: ""; position: absolute; box-sizing: border-box; zoom: var(--scale); }
.street-map-stop::before { left: -2px; bottom: -1px; width: 4px; height: 24px; border-radius: 2px; background: var(--pin); box-shadow: 0 0 0 1.5px #fff, 0 2px 4px 1px #0006; }
.street-map-stop::after { left: -14px; bottom: 16px; width: 28px; height: 28px; border: 8px solid var(--pin); border-radius: 50%; background: #fff; box-shadow: 0 1px 4px #0005; }

.street-map-pill { position: absolute; left: 0; bottom: calc(49px * var(--scale, 1)); translate: calc(var(--shift, 0px) - 50%); display: flex; overflow: hidden;
  border-radius: 20px; white-space: nowrap; background: var(--panel); color: var(--text); box-shadow: 0 2px 6px #0004; }
.street-map-pill > span { padding: calc(15px * var(--scale, 1) - 11px) 10px; max-width: 150px; overflow: hidden; text-overflow: ellipsis; }
.street-map-stop .street-map-pill > :last-child { background: var(--pill); color: var(--label); }
.street-map-truck .street-map-pill { bottom: auto; top: calc(27px * var(--scale, 1)); }
.street-map-truck .street-map-pill > span { padding: 1px 9px; }
.street-map-truck svg { position: absolute; left: -25px; top: -25px; max-width: none; scale: var(--scale); transition: rotate 0.5s; filter: drop-shadow(0 0 2px #0008); }

.street-map-zoom { position: absolute; top: 10px; right: 10px; display: grid; gap: 1px; overflow: hidden; border-radius: 7px; background: #8886; box-shadow: 0 2px 6px #0004; }
.street-map .street-map-zoom button { all: unset; width: 48px; height: 48px; text-align: center; font: 500 26px/1 ${FONT}; background: var(--panel); color: var(--pickup); cursor: pointer; }
.street-map .street-map-zoom button:active { background: var(--pickup); color: var(--label); }
.street-map .street-map-zoom button:focus-visible { outline: 3px solid ${BRAND}; outline-offset: -3px; }
.street-map .street-map-credit { position: absolute; right: 0; padding: 0 6px; border-radius: 5px 0 0 5px; font: 400 12px/18px ${FONT}; background: var(--panel); color: var(--muted); text-decoration: none; }
@media (prefers-reduced-motion: reduce) { .street-map-truck svg { transition: none; } }
`;

/** A flatbed from above, heading north. */
export const TRUCK = `
<svg width="50" height="50" viewBox="0 0 50 50" aria-hidden="true">
  <path d="M14 9.5h22v7H14zM13 33h24v10H13z" fill="#1B2733"/>
  <rect x="12" y="11" width="26" height="2.4" rx="1.2" fill="#0059A6"/>
  <path d="M15.5 8c0-4 2.5-6 6-6h7c3.5 0 6 2 6 6v12h-19z" fill="${BRAND}" stroke="#fff" stroke-width="1.2"/>
  <path d="M17.5 8.5q7.5-3 15 0l-1.2 4q-6.3-1.6-12.6 0z" fill="#0E2A47"/>
  <rect x="18" y="15" width="14" height="3" rx="1.5" fill="#FFC400"/>
  <rect x="14.5" y="20.5" width="21" height="27.5" rx="2" fill="#0059A6" stroke="#fff" stroke-width="1.2"/>
  <rect x="17" y="23" width="16" height="21" rx="1" fill="#EEF3F7"/>
  <path d="M20.5 25v17M29.5 25v17" stroke="#A9B8C7" stroke-width="2.6"/>
  <path d="M25 23v8" stroke="#1B2733" stroke-width="1.2"/>
  <circle cx="25" cy="32" r="1.5" fill="#1B2733"/>
  <path d="M16.5 46h4M29.5 46h4" stroke="#FFC400" stroke-width="1.6"/>
</svg>`;
