import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { gunzip, gzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { mapFolder } from "./mapFolder.js";
import { STREETS_FILE } from "./kinds.js";

const EMPTY_TILE = gzipSync("[]");
const NO_MAP = { about: { bounds: null }, tileAt: () => undefined, close: () => {} };

/** The file stays open, so an import that replaces it changes nothing until the next start. */
const openStreets = (file) => {
  const db = new Database(file, { readonly: true });
  const about = JSON.parse(db.prepare("select json from about").pluck().get());
  const tile = db.prepare("select gzipped from tile where (z, x, y) = (:z, :x, :y)").pluck();
  return { about, tileAt: ({ z, x, y }) => tile.get({ z, x, y }), close: () => db.close() };
};

const openOrNone = (file, log) => {
  try {
    return fs.existsSync(file) ? openStreets(file) : NO_MAP;
  } catch (error) {
    log.error(`Maps will show no streets: ${file} is damaged (${error.message}). Import it again.`);
    return NO_MAP;
  }
};

const tileNumber = { type: "string", pattern: "^\\d{1,8}$" };

/** The streets that browser maps draw. They are public, because the share page has no sign-in. */
export default async (app, { dataDir }) => {
  const streets = openOrNone(path.join(mapFolder(dataDir), STREETS_FILE), app.log);
  app.addHook("onClose", async () => streets.close());

  app.get("/map/about", { schema: { hide: true } }, (_request, reply) =>
    reply.header("cache-control", "no-cache").send(streets.about),
  );

  app.get(
    "/map/tiles/:z/:x/:y",
    {
      schema: {
        hide: true,
        params: { type: "object", properties: { z: tileNumber, x: tileNumber, y: tileNumber } },
      },
    },
    async ({ params, query, headers }, reply) => {
      const gzipped = streets.tileAt(params) ?? EMPTY_TILE;
      const isCurrent = query.version !== undefined && query.version === streets.about.version;
      reply.type("application/json").headers({
        "cache-control": isCurrent ? "public, max-age=31536000, immutable" : "no-cache",
        vary: "accept-encoding",
      });
      if (!headers["accept-encoding"]?.includes("gzip")) return promisify(gunzip)(gzipped);
      return reply.header("content-encoding", "gzip").send(gzipped);
    },
  );
};
