import Fastify, { LogController } from "fastify";
import { LIMITS } from "@tow/rules";
import accountRoutes from "./auth/accountRoutes.js";
import { guardRoutes } from "./auth/guard.js";
import keyRoutes from "./auth/keyRoutes.js";
import { createRateLimits } from "./auth/rateLimits.js";
import authRoutes from "./auth/routes.js";
import { createCompanyTx } from "./db/companyTx.js";
import { openDatabase } from "./db/open.js";
import { createPriority } from "./db/priority.js";
import feedRoutes from "./feed/routes.js";
import fleetDispatchRoutes from "./fleet/dispatchRoutes.js";
import fleetRoutes from "./fleet/routes.js";
import { applyConventions } from "./http/conventions.js";
import { answerError } from "./http/errors.js";
import { registerHealth } from "./http/health.js";
import { createIdempotent } from "./http/idempotency.js";
import { leadRootToDesk, registerPages } from "./http/pages.js";
import { registerReference } from "./http/reference.js";
import { invalid } from "./http/refusal.js";
import { registerPublic } from "./http/route.js";
import { createStamp } from "./http/stamp.js";
import { MINUTE_MS } from "./http/times.js";
import { paceStreams } from "./http/turns.js";
import { describeFault } from "./http/validation.js";
import { createJobListeners } from "./jobs/listeners.js";
import jobRoutes from "./jobs/routes.js";
import { beginEpoch } from "./live/epoch.js";
import { joinServers } from "./live/fanOut.js";
import { createSocketServer } from "./live/socketServer.js";
import { watchClock } from "./locations/clockWatch.js";
import locationRoutes from "./locations/routes.js";
import placeRoutes from "./places/routes.js";
import receiptRoutes from "./receipts/routes.js";
import reportRoutes from "./reports/routes.js";
import { createEstimator } from "./routing/estimator.js";
import { openRoads } from "./routing/roads.js";
import routingRoutes from "./routing/routes.js";
import shareRoutes from "./share/routes.js";
import { serveSockets } from "./sockets/serveSockets.js";
import streetRoutes from "./streets/routes.js";
import { createSweep } from "./sweep/sweep.js";
import { createWaybillFiles } from "./waybills/files.js";
import waybillRoutes from "./waybills/routes.js";
import { createDeliveries } from "./webhooks/delivery.js";

const ACCESS_SECONDS = 15 * 60;

const SUBJECTS = [
  authRoutes,
  fleetRoutes,
  jobRoutes,
  locationRoutes,
  waybillRoutes,
  receiptRoutes,
  routingRoutes,
  accountRoutes,
  fleetDispatchRoutes,
  reportRoutes,
  placeRoutes,
  shareRoutes,
  feedRoutes,
  keyRoutes,
];

const createServices = async (app, { databaseUrl, ...settings }) => {
  const { dataDir, now } = settings;
  const { log } = app;
  const { db, lock, ...disk } = await openDatabase({ dataDir, databaseUrl, log, isServer: true });
  app.addHook("onClose", () => db.destroy());
  await beginEpoch(db);
  const io = createSocketServer(app);
  const { urgent, giveWay } = createPriority();
  // Filled by subjects that follow changes made below them.
  const hooks = {};
  const inCompanyTx = urgent(createCompanyTx({ db, lock, io, now, hooks }));
  const services = {
    accessSeconds: ACCESS_SECONDS,
    ...settings,
    ...disk,
    db,
    giveWay,
    hooks,
    io,
    log,
    inCompanyTx,
    limits: createRateLimits({ ...settings, log }),
    idempotent: createIdempotent(inCompanyTx),
    /** The context for queries that only read, and so need no transaction. */
    readCtx: ({ companyId }) => ({ tx: db, companyId, now: now() }),
    waybillFiles: createWaybillFiles({ ...disk, db, now, giveWay }),
    roads: await openRoads({ dataDir, log }),
    jobs: createJobListeners(log),
  };
  services.estimator = createEstimator(services);
  services.webhooks = createDeliveries(services);
  services.clock = await watchClock(services);
  services.sweep = createSweep(services);
  return services;
};

/**
 * The whole server, not yet listening. `plugins` add routes, which are public. The `settings` are
 * `dataDir`, `accessSeconds`, `rateLimitFactor` and, for tests that issue many passwords, `hashCost`.
 */
export const buildApp = async ({
  databaseUrl,
  trustProxy = false,
  logger = false,
  now = Date.now,
  plugins = [],
  isSweeping = true,
  ...settings
}) => {
  const stamp = createStamp(now);
  const app = Fastify({
    logger,
    trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE_MS,
    // The database stays open until the last request is answered.
    return503OnClosing: false,
    schemaErrorFormatter: describeFault,
    frameworkErrors: (_error, request, reply) =>
      answerError(invalid("The address is malformed"), request, stamp(reply)),
  });
  const services = await createServices(app, { ...settings, databaseUrl, now });
  app.decorate("services", services);

  await applyConventions(app, stamp);
  guardRoutes(app, services);
  paceStreams(app, services);
  await registerReference(app);
  registerHealth(app, services);
  registerPages(app);
  const catchUp = serveSockets(app, services);
  if (databaseUrl) app.register(joinServers, { io: services.io, databaseUrl, catchUp });
  for (const subject of SUBJECTS) app.register(subject, services);
  for (const plugin of [streetRoutes, ...plugins]) {
    registerPublic(app, (scope) => scope.register(plugin, services));
  }
  registerPublic(app, leadRootToDesk);

  for (const { start, stop } of [services.sweep, services.webhooks]) {
    if (isSweeping) app.addHook("onListen", start);
    app.addHook("preClose", stop);
  }
  return app;
};
