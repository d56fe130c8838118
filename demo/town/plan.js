import { encloses } from "../../server/streets/rings.js";
import { beside, curve, loop, range, strip } from "./shapes.js";

/** Points written as "east,north east,north ...", in metres from the centre. */
const points = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));

export const RIVER = curve(
  points(
    "-9000,500 -6500,1500 -4200,500 -2700,650 -1500,-150 -600,-420 250,-60 950,120 1650,-420 2600,-820 4200,-450 6500,-1500 9000,-900",
  ),
);
const bank = (side, inland) =>
  beside(RIVER, ([x]) => side * (62 + 16 * Math.sin(x / 430) + inland));
const inTown = ([x]) => Math.abs(x) < 3000;
const [northQuay, southQuay] = [bank(1, 75).filter(inTown), bank(-1, 75).filter(inTown)];

export const RING = loop(
  points(
    "-2500,100 -2600,1300 -1750,1800 -600,1720 500,2050 1900,1900 2250,1000 2700,250 2500,-900 2350,-1750 1100,-1850 0,-2000 -1000,-1750 -2350,-1700 -2600,-900",
  ),
);
const millRoad = curve(
  points("-2600,-6000 -1300,-3000 -1150,-1400 -900,-300 -850,700 -1250,1900 -1100,3200 -2200,6000"),
);
const foundryRoad = curve(
  points("2300,-6000 1500,-3000 1000,-1400 1150,-500 1050,500 1150,1700 2000,3200 2400,6000"),
);

const isInsideRing = (point) => encloses(RING, point);

/** A road is cut at its junctions, and a stretch is built only where `allows` all of it. */
export const MAIN_ROADS = [
  { name: "Alder Parkway", highway: "trunk", line: RING },
  { name: "Mill Road", highway: "primary", line: millRoad },
  { name: "Foundry Road", highway: "primary", line: foundryRoad },
  {
    name: "Grand Avenue",
    highway: "primary",
    line: curve(
      points("-8000,2900 -3600,1500 -1700,800 -600,640 900,900 2200,650 4000,1100 8000,700"),
    ),
  },
  {
    name: "Orchard Avenue",
    highway: "secondary",
    line: curve(
      points(
        "-8000,-1900 -3500,-700 -1900,-950 -400,-1180 900,-950 2000,-1250 3600,-2300 7000,-3200",
      ),
    ),
  },
  ...[
    [
      "Station Avenue",
      "secondary",
      curve(points("330,-2300 260,-1100 130,-100 -20,800 -130,2300")),
    ],
    ["Union Boulevard", "secondary", points("-2000,2100 -1000,1150 100,105")],
    ["Beacon Hill Road", "tertiary", curve(points("-1170,1460 100,1400 1100,1450 2500,1300"))],
    ["Cannery Road", "tertiary", curve(points("1700,-250 1850,500 1750,1100 2000,1900"))],
    ["North Quay", "tertiary", northQuay],
    ["Riverside Drive", "tertiary", southQuay],
  ].map(([name, highway, line]) => ({ name, highway, line, allows: isInsideRing })),
];

export const WATERS = [
  strip(bank(1, 0), bank(-1, 0)),
  loop(points("-1830,-620 -1700,-500 -1540,-560 -1600,-680 -1740,-720")),
  loop(points("480,1080 560,1210 730,1220 760,1110 620,1100")),
];

export const RIVERSIDE = strip(bank(1, 68), bank(-1, 68));

export const PARKS = [
  ["Heron Park", "-2000,-640 -1800,-330 -1420,-430 -1380,-800 -1800,-900"],
  ["Beacon Park", "300,880 270,1130 240,1400 700,1410 990,1400 1000,1150 900,900 600,900"],
  [
    "Fairground",
    "-520,-1230 -640,-1500 -600,-1720 -250,-1790 120,-1830 200,-1500 170,-1150 -150,-1190",
  ],
  ["Quarry Wood", "1950,620 2330,660 2500,250 2500,-350 2250,-420 2120,-50 1900,150"],
  [null, "-3900,1900 -3000,3000 -1500,2900 -1700,2100 -2600,1450"],
  [null, "2900,400 4300,750 4700,-150 3500,-350 2850,-350"],
  [null, "-900,-2150 -900,-3200 900,-3400 1200,-2300 300,-2150"],
  [null, "-4400,-1300 -3200,-950 -2450,-1250 -2100,-2300 -3600,-2600"],
  [null, "-700,2200 -500,3100 1300,3200 1200,2150"],
].map(([name, outline]) => ({ name, outline: loop(points(outline)) }));

const toward = (line, far) => [...line, ...points(far)];
const northBank = toward(RIVER, "9000,9000 -9000,9000");
const westSide = toward(millRoad, "-9000,6000 -9000,-6000");
const eastSide = toward(foundryRoad, "9000,6000 9000,-6000");
const unbuilt = [RIVERSIDE, ...PARKS.map((park) => park.outline)];

/** The name of the district that a point lies in, or null where no street may run. */
export const districtAt = (point) => {
  if (!isInsideRing(point) || unbuilt.some((outline) => encloses(outline, point))) return null;
  const row = encloses(northBank, point) ? 0 : 3;
  const column = encloses(westSide, point) ? 0 : encloses(eastSide, point) ? 2 : 1;
  return DISTRICTS[row + column].name;
};

/** Two families of streets at right angles, turned by `degrees` and bent by `sway` metres. */
const blocks = ({ centre: [x, y], degrees, block: [width, depth], sway }) => {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const place = (u, v) => {
    const [east, north] = [u + sway * Math.sin(v / 310), v + sway * Math.sin(u / 260 + 1)];
    return [x + east * cos - north * sin, y + east * sin + north * cos];
  };
  const family = (spacing, at) =>
    range(2 * Math.floor(1250 / spacing) + 1, (index) => {
      const offset = (index - Math.floor(1250 / spacing) + 0.14 * Math.sin(index * 2.4)) * spacing;
      return range(71, (step) => at(offset, (step - 35) * 40));
    });
  return [family(width, place), family(depth, (offset, along) => place(along, offset))];
};

/** Crescents around a centre, and the spokes between them. */
const crescents = ({ centre: [x, y] }) => {
  const place = (radius, turn) => [
    x + radius * Math.cos(turn * 2 * Math.PI),
    y + radius * Math.sin(turn * 2 * Math.PI) * 0.9,
  ];
  return [
    range(18, (spoke) => range(30, (step) => place(200 + step * 40, (spoke + 0.3) / 18))),
    range(8, (ring) => range(97, (step) => place(380 + ring * 125, 0.13 + step / 96))),
  ];
};

/** North bank, then south, each from west to east. `gaps` is the share of stretches left out. */
export const DISTRICTS = [
  {
    name: "Westwood",
    centre: [-1700, 1000],
    streets: blocks({ centre: [-1700, 900], degrees: -24, block: [215, 125], sway: 55 }),
    suffixes: ["Way", "Drive"],
    gaps: 0.09,
  },
  {
    name: "Old Town",
    centre: [400, 480],
    streets: blocks({ centre: [60, 800], degrees: 9, block: [135, 125], sway: 5 }),
    suffixes: ["Street", "Street"],
    gaps: 0.03,
    hasOneWays: true,
  },
  {
    name: "Eastgate",
    centre: [1500, 1100],
    streets: blocks({ centre: [1800, 600], degrees: -14, block: [125, 200], sway: 22 }),
    suffixes: ["Street", "Lane"],
    gaps: 0.06,
  },
  {
    name: "Heron Hill",
    centre: [-1600, -1250],
    streets: crescents({ centre: [-1690, -620] }),
    suffixes: ["Rise", "Crescent"],
    gaps: 0.1,
  },
  {
    name: "Southbank",
    centre: [550, -650],
    streets: blocks({ centre: [100, -1000], degrees: 20, block: [125, 190], sway: 28 }),
    suffixes: ["Street", "Terrace"],
    gaps: 0.06,
  },
  {
    name: "Ironworks",
    centre: [1600, -1400],
    streets: blocks({ centre: [1800, -1100], degrees: -27, block: [230, 170], sway: 0 }),
    suffixes: ["Road", "Row"],
    gaps: 0.14,
  },
];

export const STREET_NAMES = `Maple Cedar Willow Birch Aspen Laurel Juniper Hazel Linden Poplar Rowan
  Spruce Holly Magnolia Chestnut Walnut Sycamore Hawthorn Market Church Bank Court Chapel Castle
  Garden College Harbor Bell King Queen Baker Mason Cooper Weaver Tanner Fletcher Carter Glover
  Porter Sawyer Finch Robin Lark Wren Swift Falcon Osprey Plover Raven Sparrow Meadow Brook Spring
  Summit Valley Ridge Prospect Sunset Clover Heather Ivy Violet Aster Fern Amber Copper Flint Slate
  Granite Cobalt Anchor Ferry Canal Lock Depot Signal Albany Camden Dover Exeter Fulton Hudson
  Jasper Kendal Lincoln Milton Newton Oxford Preston Quincy Russell Salem Trenton Vernon Warren
  York Abbey Barley Cherry Dale Elm Forge Grove Hope Iris Jubilee Kiln Liberty Manor Nelson Oak
  Pine Quince Rose School Temple Unity Vine Wharf Yew Acorn Bramble Cypress Dune Ember Fox Glen
  Harvest Indigo Jade Kestrel Lilac Myrtle Nutmeg Olive Pearl Reed Sage Thistle Upland Vista`.split(
  /\s+/,
);
