import { setTimeout as sleep } from "node:timers/promises";
import { findCompany } from "../fleet/company.js";
import { DAY_MS, MINUTE_MS } from "../http/times.js";

const POINTS_A_COMMIT = 500;
const JOBS_A_COMMIT = 50;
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

const erasePlacesOfTaps = async (tx, jobIds) => {
  if (jobIds.length === 0) return;
  await tx.updateTable("jobs").set({ trackErased: 1 }).where("id", "in", jobIds).execute();
  await tx
    .updateTable("events")
    .set({ lat: null, lng: null })
    .where("jobId", "in", jobIds)
    .execute();
};

/** For jobs that have no points, whose taps still say where the driver was. */
const eraseOldTaps = async ({ tx, companyId }, cutOff) => {
  const jobs = await tx
    .selectFrom("jobs")
    .select("id")
    .where("companyId", "=", companyId)
    .where((eb) => eb("trackErased", "=", eb.lit(0)))
    .where("endedAt", "<", cutOff)
    .where("measures", "is not", null)
    .limit(JOBS_A_COMMIT)
    .execute();
  await erasePlacesOfTaps(
    tx,
    jobs.map(({ id }) => id),
  );
  return jobs.length === JOBS_A_COMMIT;
};

/** A job's points, and the places of its taps, stay until its report has been stored. */
const deleteOldest = async ({ tx }, driverId, cutOff) => {
  const isOld = (eb) => eb("driverId", "=", driverId).and("recordedAt", "<", cutOff);
  const oldest = tx
    .selectFrom("points")
    .leftJoin("jobs", "jobs.id", "jobId")
    .select("points.id")
    .where(isOld)
    .where((eb) => eb("jobs.id", "is", null).or("measures", "is not", null))
    .orderBy("recordedAt")
    .limit(POINTS_A_COMMIT);
  const deleted = await tx
    .deleteFrom("points")
    .where("driverId", "=", driverId)
    .where("id", "in", oldest)
    .returning("jobId")
    .execute();
  const jobIds = [...new Set(deleted.flatMap(({ jobId }) => jobId ?? []))];
  await erasePlacesOfTaps(tx, jobIds);
  await tx.deleteFrom("positions").where(isOld).execute();
  return deleted.length === POINTS_A_COMMIT;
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
    const whileMore = async (deleteSome) => {
      for (let hasMore = true; hasMore && !signal.aborted; await sleep(1)) {
        hasMore = await inCompanyTx({ companyId }, async (ctx) => {
          const isStillMeant = (await findCompany(ctx)).keepPositionsDays === keepPositionsDays;
          return isStillMeant && deleteSome(ctx);
        });
      }
    };
    await estimator.forgetBefore(companyId, cutOff);
    for (const { id } of await driversWithPointsBefore(db, companyId, cutOff)) {
      await whileMore((ctx) => deleteOldest(ctx, id, cutOff));
    }
    await whileMore((ctx) => eraseOldTaps(ctx, cutOff));
  }
};
