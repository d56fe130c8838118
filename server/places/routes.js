import { routesFor } from "../http/route.js";
import { boolean, listOf, number, oneOf, orNull, record, string, text } from "../http/schemas.js";
import { readMapState } from "./mapState.js";
import { createSearchThread } from "./searchThread.js";

const RECENT_JOBS = 300;

const MapState = record({
  bounds: orNull(record({ west: number, south: number, east: number, north: number })),
  search: oneOf(["ready", "needs_import", "no_map"]),
});

const Place = record({
  label: string,
  lat: number,
  lng: number,
  kind: oneOf(["address", "street", "crossing", "milestone", "place", "recent", "pin"]),
  guess: { ...boolean, description: "The pin may not be the place asked for, so check it" },
  address: {
    ...string,
    description: "The label if it says all that was typed, or else the text as typed",
  },
});

/** Newest first. An address that was used again has the pin that it was last given. */
const recentDropoffs = async (db, companyId) => {
  const dropoffs = await db
    .selectFrom("jobs")
    .select(["dropAddress as name", "dropLat as lat", "dropLng as lng"])
    .where("companyId", "=", companyId)
    .where("dropAddress", "is not", null)
    .orderBy("seq", "desc")
    .limit(RECENT_JOBS)
    .execute();
  const names = new Set();
  return dropoffs.filter(({ name }) => !names.has(name) && names.add(name));
};

const centreOf = ({ west, south, east, north }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

export default async (app, { db, dataDir }) => {
  const route = routesFor(app, "dispatch", "Dispatch: places");
  const { file, bounds, search } = readMapState(dataDir);
  const thread = createSearchThread({ file, log: app.log });
  app.addHook("onClose", async () => thread.stop());

  route(
    "GET /dispatch/map",
    { summary: "What the imported map covers, and whether it can be searched", answer: MapState },
    () => ({ bounds, search }),
  );

  route(
    "GET /dispatch/places",
    {
      summary:
        "Up to 8 addresses, streets, crossings, named places or recent drop-offs, best first",
      query: record({
        q: { ...text(2000, 0), description: "An address, coordinates, a map link or a Plus Code" },
      }),
      answer: listOf(Place),
      refusals: { 503: "search_unavailable" },
    },
    async ({ caller, query }) =>
      thread.search(caller.companyId, {
        text: query.q,
        recents: await recentDropoffs(db, caller.companyId),
        centre: bounds && centreOf(bounds),
      }),
  );
};
