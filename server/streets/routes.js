import { promisify } from "node:util";
import { gunzip, gzipSync } from "node:zlib";
import { openStreets } from "./openStreets.js";

const EMPTY_TILE = gzipSync("[]");

const tileNumber = { type: "string", pattern: "^\\d{1,8}$" };

/** The streets that browser maps draw. They are public, because the share page has no sign-in. */
export default async (app, { dataDir }) => {
  const streets = openStreets(dataDir, (fault) => app.log.error(fault));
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
