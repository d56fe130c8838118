const points = (tx) => tx.selectFrom("points").selectAll();

export const jobTrack = (tx, jobId) =>
  points(tx).where("jobId", "=", jobId).orderBy("recordedAt").execute();

export const lastJobPoint = (tx, jobId) =>
  points(tx).where("jobId", "=", jobId).orderBy("recordedAt", "desc").limit(1).executeTakeFirst();

export const driverTrack = (tx, driverId, from, to, limit) =>
  points(tx)
    .where("driverId", "=", driverId)
    .where("recordedAt", ">=", from)
    .where("recordedAt", "<=", to)
    .orderBy("recordedAt")
    .limit(limit)
    .execute();
