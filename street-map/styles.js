import { PALETTE } from "@tow/rules";
import { coloursFor, FONT } from "./look.js";

const { brand, dropoffPin, chip, onChip, warning, onWarning } = PALETTE.day;

// The app's own setting decides whether the map is dark, so these do not come from the page.
const themeOf = ({ panel, text, muted, onAction, action, dropoff, good }, isDark) =>
  `background: ${coloursFor(isDark).land}; --panel: ${panel}; --text: ${text}; --muted: ${muted};
  --label: ${onAction}; --pickup: ${action}; --dropoff: ${dropoff}; --good: ${good};`;

const icon = (path) =>
  `url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='${path}'/%3E%3C/svg%3E")`;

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

.street-map { position: relative; width: 100%; height: 100%; isolation: isolate; font: 700 14px/20px ${FONT}; ${themeOf(PALETTE.day, false)} }
.street-map.is-dark { ${themeOf({ ...PALETTE.night, panel: PALETTE.night.bubble }, true)} }
.street-map.is-picking .leaflet-container { cursor: crosshair; }

.street-map-stop { --pin: ${brand}; --pill: var(--pickup); }
.street-map-stop.is-dropoff { --pin: ${dropoffPin}; --pill: var(--dropoff); }
.street-map-stop::before, .street-map-stop::after { content: ""; position: absolute; box-sizing: border-box; zoom: var(--scale); }
.street-map-stop::before { left: -2px; bottom: -1px; width: 4px; height: 24px; border-radius: 2px; background: var(--pin); box-shadow: 0 0 0 1.5px #fff, 0 2px 4px 1px #0006; }
.street-map-stop::after { left: -14px; bottom: 16px; width: 28px; height: 28px; border: 8px solid var(--pin); border-radius: 50%; background: #fff; box-shadow: 0 1px 4px #0005; }

.street-map-pill { position: absolute; left: 0; bottom: calc(49px * var(--scale, 1)); translate: calc(var(--shift, 0px) - 50%); display: flex; overflow: hidden;
  border-radius: 20px; white-space: nowrap; background: var(--panel); color: var(--text); box-shadow: 0 2px 6px #0004; }
.street-map-pill > span { padding: calc(15px * var(--scale, 1) - 11px) 10px; max-width: 150px; overflow: hidden; text-overflow: ellipsis; }
.street-map-stop .street-map-pill > :last-child { background: var(--pill); color: var(--label); }
:is(.street-map-truck, .street-map-cluster) .street-map-pill { bottom: auto; top: calc(27px * var(--scale, 1)); }
:is(.street-map-truck, .street-map-cluster) .street-map-pill > span { padding: 1px 9px; }
.street-map-truck svg { position: absolute; left: -25px; top: -25px; max-width: none; scale: var(--scale); filter: drop-shadow(0 0 2px #0008); }
.is-animated .street-map-truck svg { transition: rotate 0.5s; }
.street-map-truck:has([data-state="silent"]) svg { opacity: 0.5; }

.street-map-pill[data-state="free"] { --state: var(--good); --on-state: var(--label); --icon: ${icon("M9 16.2 4.8 12l-2.1 2.1L9 20.4l13-13-2.1-2.1z")}; }
.street-map-pill[data-state="busy"] { --state: ${chip}; --on-state: ${onChip}; --icon: ${icon("M7 4v16l13-8z")}; }
.street-map-pill[data-state="silent"] { --state: ${warning}; --on-state: ${onWarning}; --icon: ${icon("M1 21h22L12 2zm12-3h-2v-2h2zm0-4h-2v-4h2z")}; }
.street-map-pill[data-state]:not([data-state=""]) > :last-child { display: flex; align-items: center; gap: 3px; padding-left: 6px; background: var(--state); color: var(--on-state); }
.street-map-pill[data-state]:not([data-state=""]) > :last-child::before { content: ""; width: 14px; height: 14px; background: currentColor; mask: var(--icon) center / contain; }

.street-map-cluster b { position: absolute; translate: -50% -50%; box-sizing: border-box; min-width: 44px; padding: 0 6px; border: 3px solid ${brand}; border-radius: 22px; font-size: 16px; line-height: 38px; text-align: center; white-space: nowrap;
  background: var(--panel); color: var(--text); box-shadow: 0 2px 6px #0004; cursor: zoom-in; }
.street-map:not(.is-picking) .street-map-cluster b { pointer-events: auto; }
.street-map .street-map-cluster .street-map-pill { top: 17px; }

.street-map-zoom { position: absolute; top: 10px; right: 10px; display: grid; gap: 1px; overflow: hidden; border-radius: 7px; background: #8886; box-shadow: 0 2px 6px #0004; }
.street-map .street-map-zoom button { all: unset; width: 48px; height: 48px; text-align: center; font: 500 26px/1 ${FONT}; background: var(--panel); color: var(--pickup); cursor: pointer; }
.street-map .street-map-zoom button:active { background: var(--pickup); color: var(--label); }
.street-map .street-map-zoom button:focus-visible { outline: 3px solid ${brand}; outline-offset: -3px; }
.street-map .street-map-credit { position: absolute; right: 0; padding: 0 6px; border-radius: 5px 0 0 5px; font: 400 12px ${FONT}; background: var(--panel); color: var(--muted); text-decoration: none; }
.street-map-note { position: absolute; left: 50%; bottom: 15px; translate: -50%; box-sizing: border-box; width: max-content; max-width: calc(100% - 30px); margin: 0; padding: 6px 12px; border-radius: 7px; font-weight: 400; background: var(--panel); color: var(--text); }
`;
