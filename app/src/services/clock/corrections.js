// Shares an error of the clock out among its jumps. A span is `{id, jumpMs}`: the jump that began it.

const JITTER_MS = 250;
const TOLERANCE_MS = 2000;
// Less than this is drift, and not worth a warning to dispatch.
const HARMLESS_MS = 5000;
const CORRECTIONS_KEPT = 200;
// Twice as long as a phone sleeps between two runs of the location task.
export const SHORT_SLEEP_MS = 30_000;

const sumForwards = (spans) => spans.reduce((sum, { jumpMs }) => sum + Math.max(jumpMs, 0), 0);

/** A slow round trip only bounds the offset, so one that the jumps explain exactly is preferred. */
export const offsetWithin = (least, most, assumed, spans) => {
  const explained = [0, ...spans.map((span) => sumForwards([span])), sumForwards(spans)];
  const fits = (offset) => least - JITTER_MS <= offset && offset <= most + JITTER_MS;
  return explained.map((ms) => assumed - ms).find(fits) ?? Math.round((least + most) / 2);
};

/**
 * What to add to the times of each span, now that the last has proved `errorMs` out. Each jump
 * forwards was taken for sleep and may have been none, which bounds a span's error from both sides.
 * Where the bounds leave room it is uncertain, and the guess blames the least jump that could do it.
 */
export const correctSpans = (spans, errorMs) => {
  const wasSet = Math.abs(errorMs) > HARMLESS_MS || spans.some((span) => span.wasSet);
  if (!wasSet && Math.abs(errorMs) < TOLERANCE_MS) return [];
  // Points share the span before a short sleep, so to blame one could date them in the future.
  const suspects = spans.filter(({ isShort }) => !isShort || errorMs > -SHORT_SLEEP_MS);
  const bySize = [...suspects].sort((a, b) => a.jumpMs - b.jumpMs);
  const canBeCause = ({ jumpMs }) => (errorMs > 0 ? jumpMs < 0 : jumpMs + errorMs > -TOLERANCE_MS);
  const cause = bySize.find(canBeCause) ?? spans.at(-1);
  const roomMs = errorMs + sumForwards(spans);
  // More than every jump together: it is the server's clock that has gone back.
  const isUnexplained = roomMs < -HARMLESS_MS;

  return spans.map(({ id }, index) => {
    if (index === spans.length - 1)
      return { from: id, to: id, errorMs, isUncertain: isUnexplained };
    const leastErrorMs = -sumForwards(spans.slice(0, index + 1));
    const mostErrorMs = errorMs + sumForwards(suspects.filter((span) => span.id > id));
    const guess = Math.max(leastErrorMs, Math.min(mostErrorMs, id < cause.id ? 0 : errorMs));
    const isUncertain = wasSet && Math.abs(roomMs) > TOLERANCE_MS;
    const bounded =
      Math.abs(roomMs) > JITTER_MS ? Math.min(leastErrorMs + roomMs, guess) : leastErrorMs;
    return { from: id, to: id, errorMs: bounded, leastErrorMs, isUncertain };
  });
};

/** The oldest become one guess, since what was timed in their spans may still be waiting. */
export const trimCorrections = (all) => {
  if (all.length <= CORRECTIONS_KEPT) return all;
  const [oldest, ...rest] = all.slice(-CORRECTIONS_KEPT);
  return [{ ...oldest, from: all[0].from, isUncertain: true }, ...rest];
};
