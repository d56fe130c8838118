import { PALETTE } from "@tow/rules";

const { brand, routeCasing, warning, white } = PALETTE.day;

export const FONT = `-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;

// The drawing's own tints. What the map shares with the screens around it is in the palette.
const DAY = {
  land: PALETTE.day.mapLand,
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
  route: brand,
  routeEdge: routeCasing,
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
  route: brand,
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

/** A flatbed from above, heading north. */
export const TRUCK = `
<svg width="50" height="50" viewBox="0 0 50 50" aria-hidden="true">
  <path d="M14 9.5h22v7H14zM13 33h24v10H13z" fill="#1B2733"/>
  <rect x="12" y="11" width="26" height="2.4" rx="1.2" fill="${routeCasing}"/>
  <path d="M15.5 8c0-4 2.5-6 6-6h7c3.5 0 6 2 6 6v12h-19z" fill="${brand}" stroke="${white}" stroke-width="1.2"/>
  <path d="M17.5 8.5q7.5-3 15 0l-1.2 4q-6.3-1.6-12.6 0z" fill="#0E2A47"/>
  <rect x="18" y="15" width="14" height="3" rx="1.5" fill="${warning}"/>
  <rect x="14.5" y="20.5" width="21" height="27.5" rx="2" fill="${routeCasing}" stroke="${white}" stroke-width="1.2"/>
  <rect x="17" y="23" width="16" height="21" rx="1" fill="#EEF3F7"/>
  <path d="M20.5 25v17M29.5 25v17" stroke="#A9B8C7" stroke-width="2.6"/>
  <path d="M25 23v8" stroke="#1B2733" stroke-width="1.2"/>
  <circle cx="25" cy="32" r="1.5" fill="#1B2733"/>
  <path d="M16.5 46h4M29.5 46h4" stroke="${warning}" stroke-width="1.6"/>
</svg>`;
