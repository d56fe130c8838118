/** Answers and events arrive in any order, so an older copy of a job never replaces a newer one. */
export const isOlderRevision = (job, than) => job?.revision < than?.revision;
