const trackPointOf = ({ driverId, lat, lng, recordedAt }) => ({
  driverId,
  lat,
  lng,
  at: Date.parse(recordedAt),
});

/** Fetches each job's way driven once, and after that only the part that may have changed. */
export const createTracks = () => {
  // By job, the time from which the points in hand may be incomplete.
  const staleFrom = new Map();
  const markStale = (jobId, from) => {
    if (staleFrom.has(jobId)) staleFrom.set(jobId, Math.min(staleFrom.get(jobId), from));
  };

  return {
    markStale,
    forget: () => staleFrom.clear(),
    /** `held` is the last result, if any, and `fetchFrom(time)` resolves to `{data}` or `{error}`. */
    extend: async (jobId, held, fetchFrom) => {
      const from = (held && staleFrom.get(jobId)) ?? 0;
      staleFrom.set(jobId, Infinity);
      const { data, error } = await fetchFrom(new Date(from).toISOString());
      if (error) {
        markStale(jobId, from);
        return { error };
      }
      const fresh = data.map(trackPointOf);
      const track = [...(held ?? []).filter(({ at }) => at < from), ...fresh];
      markStale(jobId, track.at(-1)?.at ?? 0);
      return { data: track };
    },
  };
};
