import { announceDriver, updateDriver } from "../fleet/roster.js";

/** Null if the header is missing or is no version, which is no reason to refuse a driver's work. */
export const appVersionOf = ({ headers }) =>
  headers["towing-app-version"]?.match(/^[\w.+ ()-]{1,40}$/)?.[0] ?? null;

/** A session keeps its phone's version, and the driver the last that any of their phones gave. */
export const noteAppVersion = async (ctx, { driverId, sessionId }, appVersion) => {
  await ctx.tx
    .updateTable("sessions")
    .set({ appVersion, isOldApp: 0 })
    .where("id", "=", sessionId)
    .execute();
  await updateDriver(ctx, driverId, { appVersion });
  await announceDriver(ctx, driverId);
};

/** Writes only when the app has been updated. The call goes on even if that fails. */
export const followAppVersion = async ({ inCompanyTx }, request) => {
  const { caller, log } = request;
  const appVersion = appVersionOf(request);
  if (!appVersion || appVersion === caller.appVersion) return;
  await inCompanyTx(caller, (ctx) => noteAppVersion(ctx, caller, appVersion)).catch((error) =>
    log.error({ err: error }, "A phone's app version could not be stored"),
  );
};

/**
 * For a socket at the app's own path. Before 3.0.0 the app gave a device key and no version, and it
 * cannot complete a roadside job. Other programs need give neither.
 */
export const noteIfOldApp = async (db, { driverId, sessionId, appVersion }) => {
  if (!driverId || appVersion) return;
  const devices = db.selectFrom("knownDevices").select("keyHash").where("driverId", "=", driverId);
  await db
    .updateTable("sessions")
    .set({ isOldApp: 1 })
    .where((eb) => eb.and({ id: sessionId, appVersion: null, isOldApp: 0 }))
    .where((eb) => eb.exists(devices))
    .execute();
};
