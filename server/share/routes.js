import fastifyStatic from "@fastify/static";
import { SERVICES } from "@tow/rules";
import { bearerOf } from "../auth/guard.js";
import { deriveSecret, newSecret } from "../auth/secrets.js";
import { CompanyContact } from "../fleet/schemas.js";
import { DIST } from "../http/pages.js";
import { routesFor } from "../http/route.js";
import { boolean, listOf, number, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { status } from "../jobs/schemas.js";
import { estimateFields } from "../jobs/views/schemas.js";
import { addLink, findSharedJob, revokeLinks } from "./links.js";
import { sharedState } from "./state.js";

const SharedState = record({
  status,
  service: oneOf(SERVICES),
  company: CompanyContact,
  calls: {
    ...listOf(record({ label: string, url: string })),
    description: "The numbers in its `phone`, to dial",
  },
  pickup: { ...orNull(record({ lat: number, lng: number })), description: "Until On scene" },
  isBooked: {
    ...boolean,
    description: "It has no driver yet, and its `holdUntil` is still to come",
  },
  isReplacingTruck: { ...boolean, description: "From a hand-over until the next truck arrives" },
  ...estimateFields,
  position: orNull(record({ lat: number, lng: number, recordedAt: time })),
  truck: orNull(record({ unitNumber: string, plate: string })),
});

// A repeat must get the same token, and storing the first answer would store the token itself.
const tokenFor = (request) => {
  const key = request.headers["idempotency-key"];
  return key ? deriveSecret(bearerOf(request), `share ${request.params.id} ${key}`) : newSecret();
};

export default async (app, services) => {
  const { db, inCompanyTx, now } = services;
  const dispatchRoute = routesFor(app, "dispatch", "Sharing");
  const publicRoute = routesFor(app, "public", "Sharing");
  app.register(fastifyStatic, { root: `${DIST}desk`, serve: false, suppressWarning: true });

  dispatchRoute(
    "POST /dispatch/jobs/:id/share",
    {
      summary: "Make a link for whoever waits for the truck. It lasts until an hour after the job",
      schema: { description: "A job has at most 50. Only its hash is stored, so keep the path" },
      creates: true,
      answer: record({ token: string, path: string }),
      refusals: { 409: "too_many_links" },
    },
    (request) =>
      inCompanyTx(request.caller, (ctx) => addLink(ctx, request.params.id, tokenFor(request))),
  );

  dispatchRoute(
    "DELETE /dispatch/jobs/:id/share",
    { summary: "Revoke all of the job's links" },
    ({ caller, params }) => inCompanyTx(caller, (ctx) => revokeLinks(ctx, params.id)),
  );

  publicRoute(
    "GET /share/:token",
    { summary: "The link's page", answer: string, schema: { produces: ["text/html"] } },
    async ({ params }, reply) => {
      // A dead link still gets the page, which says so in words.
      if (!(await findSharedJob(db, params.token, now()))) reply.code(404);
      const uncached = { cacheControl: false, etag: false, lastModified: false };
      return reply.header("X-Robots-Tag", "noindex").sendFile("share.html", uncached);
    },
  );

  // A link is often passed on with a final slash.
  publicRoute("GET /share/:token/", { schema: { hide: true } }, ({ params }, reply) =>
    reply.redirect(`/share/${encodeURIComponent(params.token)}`, 302),
  );

  publicRoute(
    "GET /share/:token/state",
    {
      summary: "What the link's page shows",
      schema: {
        description:
          "It has a position and an estimate only while the job is active and its driver on duty",
      },
      answer: SharedState,
    },
    ({ params }) => sharedState(services, params.token),
  );
};
