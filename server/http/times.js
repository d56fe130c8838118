/** The database holds epoch milliseconds; the API speaks ISO 8601. */
export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());

/** A time that a phone reported, which cannot be later than now. */
export const reportedTime = (iso, now) => (iso ? Math.min(Date.parse(iso), now) : now);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
