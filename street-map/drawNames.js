import { FONT, ROADS } from "./look.js";

const CELL_PX = 8;
const TRY_EVERY_PX = 24;
const REPEAT_AFTER_PX = 420;
const LARGEST_BEND_PX = 3;

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const between = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** A line's length, and the point at any distance along it. */
const measured = (line) => {
  const marks = [0];
  for (let at = 1; at < line.length; at += 1)
    marks.push(marks[at - 1] + apart(line[at - 1], line[at]));
  const pointAt = (distance) => {
    const end = marks.findIndex((mark) => mark > distance);
    if (end < 1) return line.at(end);
    return between(
      line[end - 1],
      line[end],
      (distance - marks[end - 1]) / (marks[end] - marks[end - 1]),
    );
  };
  return { length: marks.at(-1), pointAt };
};

/** Which parts of the view are taken, on a coarse grid. Everything outside the view is. */
const createSpace = ({ min, max }) => {
  const taken = new Set();
  const isInView = ({ x, y }) => x > min.x + 8 && x < max.x - 8 && y > min.y + 8 && y < max.y - 8;
  const cellOf = ({ x, y }) => Math.round(x / CELL_PX) * 4096 + Math.round(y / CELL_PX);
  const along = (a, b) => {
    const steps = Math.ceil(apart(a, b) / CELL_PX) || 1;
    return Array.from({ length: steps + 1 }, (_, step) => between(a, b, step / steps));
  };
  return {
    isInView,
    isFree: (a, b) => along(a, b).every((point) => isInView(point) && !taken.has(cellOf(point))),
    take: (a, b, cells) => {
      for (const cell of along(a, b).filter(isInView).map(cellOf)) {
        for (let x = -cells; x <= cells; x += 1) {
          for (let y = -cells; y <= cells; y += 1) taken.add(cell + x * 4096 + y);
        }
      }
    },
  };
};

/** The straight stretches of a line that are `width` long, from its middle outward. */
const stretchesOf = function* (line, width, space) {
  const { length, pointAt } = measured(line);
  for (let turn = 0; Math.ceil(turn / 2) * TRY_EVERY_PX <= (length - width) / 2; turn += 1) {
    const start = (length - width) / 2 + (-1) ** turn * Math.ceil(turn / 2) * TRY_EVERY_PX;
    const a = pointAt(start);
    if (!space.isInView(a)) continue;
    const b = pointAt(start + width);
    const bendAt = (share) => apart(pointAt(start + width * share), between(a, b, share));
    if ([0.25, 0.5, 0.75].every((share) => bendAt(share) < LARGEST_BEND_PX)) yield [a, b];
  }
};

/** Level places for the name of a point: on it, or just below or above. */
const spotsAt = ([{ x, y }], width) =>
  [0, 16, -16].map((nudge) => [-1, 1].map((side) => ({ x: x + (side * width) / 2, y: y + nudge })));

/** Most important first, since a name that would touch an earlier one is left out. */
const NAMES = [
  { kind: "city", font: "700 15px", from: 0, to: 13.5, places: spotsAt },
  { kind: "district", font: "700 11px", from: 12.3, to: 15.5, places: spotsAt, capitals: true },
  { kind: "river", font: "italic 500 12px", from: 12.5, colour: "waterName" },
  { kind: "parkName", font: "500 12px", from: 13.5, colour: "parkName", places: spotsAt },
  ...ROADS.toReversed().map(({ kind, namedFrom }) => ({
    kind,
    font: kind === "street" || kind === "lane" ? "400 11px" : "500 12px",
    from: namedFrom,
  })),
];

const write = (context, text, a, b) => {
  const { x, y } = between(a, b, 0.5);
  context.save();
  context.translate(x, y);
  context.rotate(Math.atan((b.y - a.y) / (b.x - a.x)));
  context.strokeText(text, 0, 0.5);
  context.fillText(text, 0, 0.5);
  context.restore();
};

/** Writes the names that fit in `view` without touching each other or the `keepClear` lines. */
export const drawNames = (context, { featuresOf, zoom, colours, view, keepClear }) => {
  const space = createSpace(view);
  for (const line of keepClear) line.slice(1).forEach((end, at) => space.take(line[at], end, 1));
  const written = new Map();
  Object.assign(context, { textAlign: "center", textBaseline: "middle", lineJoin: "round" });
  Object.assign(context, { strokeStyle: colours.halo, lineWidth: 3 });

  for (const { kind, font, from, to = Infinity, colour = "name", capitals, places } of NAMES) {
    if (zoom < from || zoom > to) continue;
    context.font = `${font} ${FONT}`;
    context.fillStyle = colours[colour];
    context.letterSpacing = capitals ? "1.5px" : "0.2px";
    for (const { name, lines } of featuresOf(kind).filter((feature) => feature.name)) {
      const text = capitals ? name.toUpperCase() : name;
      const { width } = context.measureText(text);
      const others = written.get(name) ?? written.set(name, []).get(name);
      for (const line of lines) {
        for (const [a, b] of (places ?? stretchesOf)(line, width, space)) {
          if (others.some((other) => apart(other, a) < REPEAT_AFTER_PX)) continue;
          if (!space.isFree(a, b)) continue;
          write(context, text, a, b);
          space.take(a, b, 2);
          others.push(a);
        }
      }
    }
  }
};
