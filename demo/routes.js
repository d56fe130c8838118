import fs from "node:fs/promises";
import fastifyStatic from "@fastify/static";
import { DIST } from "../server/http/pages.js";
import { Refusal } from "../server/http/refusal.js";
import { id, latitude, longitude, record } from "../server/http/schemas.js";

const LOOPBACK_NAMES = ["127.0.0.1", "localhost", "[::1]"];
const Place = record({ lat: latitude, lng: longitude });

/** The demo page, and what it needs beyond the dispatch API. `setup` holds the credentials. */
export const demoRoutes = async (app, { roads, estimator }, setup) => {
  // Any web page can point a name of its own at 127.0.0.1, and would then be handed the key.
  app.addHook("onRequest", async ({ hostname }) => {
    if (LOOPBACK_NAMES.includes(hostname.toLowerCase())) return;
    throw new Refusal(403, "wrong_host", "Open the demo as 127.0.0.1 or localhost");
  });
  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, hide: true };
  });

  await app.register(fastifyStatic, {
    root: `${DIST}demo`,
    prefix: "/demo/",
    suppressWarning: true,
  });
  app.get("/", (_request, reply) => reply.sendFile("index.html"));
  app.get("/demo/setup", async () => setup);

  // The app itself, unchanged but for the script that stands in for the phone around it.
  app.get("/demo/phone", async (_request, reply) => {
    const html = await fs.readFile(`${DIST}app/index.html`, "utf8").catch(() => {
      throw new Refusal(
        503,
        "not_built",
        "The app is not built yet: start the demo with npm start",
      );
    });
    const script = `<script src="/demo/handset.js"></script>`;
    return reply.type("text/html; charset=utf-8").send(html.replace("<head>", `<head>${script}`));
  });

  // The simulated truck is far quicker than a real one, so estimates must not learn from its jobs.
  const simulatedJobs = new Set();
  estimator.ignoreJobs(({ id: jobId }) => simulatedJobs.has(jobId));

  const Leg = record({ jobId: id, from: Place, to: Place });
  app.post("/demo/route", { schema: { body: Leg } }, ({ body: { jobId, from, to } }) => {
    simulatedJobs.add(jobId);
    return roads.route({ stops: [from, to] }).then(
      ({ points }) => [...points, to],
      // With no engine, or off the map, the truck drives straight.
      () => [to],
    );
  });
};
