import { setTimeout as sleep } from "node:timers/promises";
import { findCompany } from "../fleet/company.js";
import { DAY_MS, MINUTE_MS } from "../http/times.js";

const POINTS_A_DELETE = 500;
// The cut-off moves in steps, so that each driver's points go some at a time.
const STEP_MS = 10 * MINUTE_MS;

const driversWithPointsBefore = (db, companyId, cutOff) =>
  db
    .selectFrom("drivers")
    .select("id")
    .where("companyId", "=", companyId)
    .where(
      (eb) =>
        eb
          .selectFrom("points")
          .select((inner) => inner.fn.min("recordedAt").as("first"))
          .whereRef("driverId", "=", "drivers.id"),
      "<",
      cutOff,
    )
    .execute();

/** A job's points, and the places of its taps, stay until its report has been stored. Resolves to how many went. */
const deleteOldest = async ({ tx }, driverId, cutOff) => {
  const isOld = (eb) => eb("driverId", "=", driverId).and("recordedAt", "<", cutOff);
  const oldest = tx
    .selectFrom("points")
    .leftJoin("jobs", "jobs.id", "jobId")
    .select("points.id")
    .where(isOld)
    .where((eb) => eb("jobs.id", "is", null).or("measures", "is not", null))
    .orderBy("recordedAt")
    .limit(POINTS_A_DELETE);
  const deleted = await tx
    .deleteFrom("points")
    .where("driverId", "=", driverId)
    .where("id", "in", oldest)
    .returning("jobId")
    .execute();
  const jobIds = [...new Set(deleted.flatMap(({ jobId }) => jobId ?? []))];
  if (jobIds.length > 0) {
    await tx.updateTable("jobs").set({ trackErased: 1 }).where("id", "in", jobIds).execute();
    await tx
      .updateTable("events")
      .set({ lat: null, lng: null })
      .where("jobId", "in", jobIds)
      .execute();
  }
  await tx.deleteFrom("positions").where(isOld).execute();
  return deleted.length;
};

/** Deletes where drivers were, for the companies that keep that only so long. */
export const deleteOldPositions = async ({ db, inCompanyTx, estimator, now }, signal) => {
  const companies = await db
    .selectFrom("companies")
    .select(["id as companyId", "keepPositionsDays"])
    .where("keepPositionsDays", "is not", null)
    .execute();
  for (const { companyId, keepPositionsDays } of companies) {
    const cutOff = Math.floor(now() / STEP_MS) * STEP_MS - keepPositionsDays * DAY_MS;
    // A year of points takes long, and a period that was mistyped may be put right meanwhile.
    const deleteSome = (driverId) =>
      inCompanyTx({ companyId }, async (ctx) => {
        const isStillMeant = (await findCompany(ctx)).keepPositionsDays === keepPositionsDays;
        return isStillMeant && (await deleteOldest(ctx, driverId, cutOff)) === POINTS_A_DELETE;
      });
    await estimator.forgetBefore(companyId, cutOff);
    for (const { id } of await driversWithPointsBefore(db, companyId, cutOff)) {
      for (let hasMore = true; hasMore && !signal.aborted; await sleep(1)) {
        hasMore = await deleteSome(id);
      }
    }
  }
};
