import { ROADS } from "./look.js";

const OVERHANG_PX = 20;

/** The tiles' features that touch the canvas, by kind, with their lines as pixel `{x, y}` lists. */
export const featuresInView = (tiles, { origin, worldPx, size }) => {
  const byKind = {};
  for (const tile of tiles) {
    const tilePx = worldPx / 2 ** tile.z;
    const scale = tilePx / tile.extent;
    const [left, top] = [tile.x * tilePx - origin.x, tile.y * tilePx - origin.y];
    const inPixels = (flat) => {
      const line = [];
      let sidesOutside = 0b1111;
      for (let at = 0; at < flat.length; at += 2) {
        const [x, y] = [left + flat[at] * scale, top + flat[at + 1] * scale];
        sidesOutside &=
          (x < -OVERHANG_PX) |
          ((x > size.x + OVERHANG_PX) << 1) |
          ((y < -OVERHANG_PX) << 2) |
          ((y > size.y + OVERHANG_PX) << 3);
        line.push({ x, y });
      }
      return sidesOutside ? [] : [line];
    };
    for (const { kind, name, lines: flatLines } of tile.features) {
      const lines = flatLines.flatMap(inPixels);
      if (lines.length > 0) (byKind[kind] ??= []).push({ name, lines });
    }
  }
  return (kind) => byKind[kind] ?? [];
};

const trace = (context, lines) => {
  context.beginPath();
  for (const line of lines) {
    line.forEach(({ x, y }, at) => (at === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  }
};

const stroke = (context, features, strokeStyle, lineWidth) => {
  Object.assign(context, { strokeStyle, lineWidth, lineCap: "round", lineJoin: "round" });
  for (const { lines } of features) {
    trace(context, lines);
    context.stroke();
  }
};

export const drawStreets = (context, { featuresOf, zoom, colours }) => {
  const grown = (width) => Math.max(0.7, width * 1.62 ** (zoom - 15));
  for (const kind of ["town", "park", "water"]) {
    context.fillStyle = colours[kind];
    for (const { lines } of featuresOf(kind)) {
      trace(context, lines);
      context.fill("evenodd");
    }
  }
  stroke(context, featuresOf("river"), colours.water, grown(5));

  // Every edge goes under every surface, so that junctions stay open.
  const roads = ROADS.filter(({ from }) => zoom >= from);
  for (const { kind, colour, width } of roads) {
    stroke(
      context,
      featuresOf(kind),
      colours[`${colour}Edge`],
      grown(width) + Math.min(1.8, grown(width) / 3),
    );
  }
  for (const { kind, colour, width } of roads) {
    stroke(context, featuresOf(kind), colours[colour], grown(width));
  }
};

export const drawTracks = (context, lines, colours) => {
  stroke(context, [{ lines }], colours.halo, 7);
  stroke(context, [{ lines }], colours.track, 4.5);
};

export const drawRoute = (context, line, colours) => {
  stroke(context, [{ lines: [line] }], colours.routeEdge, 10);
  stroke(context, [{ lines: [line] }], colours.route, 7);
};
