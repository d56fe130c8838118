export const LIMITS = {
  jsonBytes: 64 * 1024,
  waybillBytes: 20 * 1024 * 1024,
  messageCharacters: 500,
  pointsPerBatch: 50,
  pointsWaiting: 5000,
  worstAccuracyM: 100,
  pointFutureMs: 2 * 60_000,
  offerSeconds: 90,
  historyDays: 30,
};
