/** The driver who has the job, or who ended it, with the unit and plate that worked it. */
export const holderOf = (job) => (job.assignedDriverId ? job.assignments.at(-1) : null);

/** A corrected name reaches the drivers' table, and no job. */
export const nameOf = (held, drivers) => drivers[held.driverId]?.displayName ?? held.driverName;

/** The drivers whose phones have not confirmed an edit, a cancellation or a hand-over. */
export const uninformedOf = (job) => job.assignments.filter((held) => held.undeliveredSince);
