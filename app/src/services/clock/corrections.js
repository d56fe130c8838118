// Works out where among the clock's jumps an error began. A span is `{id, jumpMs, isShort, offsetMs,
// skewMs}`: the jump that began it, the offset assumed in it, and the skew of its fixes if it had any.

const JITTER_MS = 250;
const TOLERANCE_MS = 2000;
// Less than this is drift, and not worth a warning to dispatch.
const HARMLESS_MS = 5000;
// A phone sleeps this long between two runs of the location task as a matter of course.
export const SHORT_SLEEP_MS = 90_000;

const sumForwards = (spans) => spans.reduce((sum, { jumpMs }) => sum + Math.max(jumpMs, 0), 0);

/** A slow round trip only bounds the offset, so one that the jumps explain exactly is preferred. */
export const offsetWithin = (least, most, assumed, spans) => {
  const explained = [0, ...spans.map((span) => sumForwards([span])), sumForwards(spans)];
  const fits = (offset) => least - JITTER_MS <= offset && offset <= most + JITTER_MS;
  return explained.map((ms) => assumed - ms).find(fits) ?? Math.round((least + most) / 2);
};

/** Each span's error as its fixes show it, where they are not dated by the phone's own clock. */
const witnessedErrors = (spans, errorMs, biasMs, boundsOf) => {
  const areIndependent = spans.some(({ skewMs }) => Math.abs(skewMs) > HARMLESS_MS);
  const errors = [];
  for (const [index, { skewMs, offsetMs, isShort }] of spans.entries()) {
    const shown = areIndependent ? skewMs - (biasMs ?? 0) - offsetMs : NaN;
    const [least, most] = boundsOf(index);
    const isNear = (ms) => Math.abs(ms - shown) <= HARMLESS_MS;
    const isTrusted =
      biasMs !== null && skewMs !== 0 && isNear(Math.min(most, Math.max(least, shown)));
    if (isShort) errors.push(errors.at(-1));
    else errors.push([errorMs, 0].find(isNear) ?? (isTrusted ? Math.round(shown) : undefined));
  }
  // Fixes that the server contradicts were dated by a clock that has since been changed.
  return (errors.at(-1) ?? errorMs) === errorMs ? errors : [];
};

/** The jumps at which one change of the clock would explain the whole error. */
const possibleCauses = (spans, errorMs, tripMs) => {
  const where = (isCause) => [...spans.keys()].filter((index) => isCause(spans[index]));
  const firstOf = (...choices) => choices.find((indexes) => indexes.length > 0) ?? [];
  const fitsIn = ({ isShort }) => !isShort || Math.abs(errorMs) < SHORT_SLEEP_MS;
  if (errorMs < 0) {
    // A sleep that happens to last just as long as the error is too unlikely to allow for.
    const isExact = ({ jumpMs }) => Math.abs(jumpMs + errorMs) <= tripMs + 2 * JITTER_MS;
    const exact = where((span) => fitsIn(span) && isExact(span));
    const longEnough = where((span) => fitsIn(span) && span.jumpMs + errorMs > -TOLERANCE_MS);
    return { causes: firstOf(exact, longEnough), isExact: exact.length > 0 };
  }
  // Set back, which a sleep at the same time hides in part or in whole.
  const backwards = where(({ jumpMs }) => jumpMs < 0);
  return { causes: firstOf(backwards, [...spans.keys()]), isExact: false };
};

const correctEach = ({ spans, errorMs, tripMs, biasMs }) => {
  const toleranceMs = TOLERANCE_MS + tripMs / 2;
  const sleptMs = errorMs + sumForwards(spans);
  const boundsOf = (index) => {
    const least = -sumForwards(spans.slice(0, index + 1));
    return [least, least + sleptMs];
  };
  const witnessed = witnessedErrors(spans, errorMs, biasMs, boundsOf);
  const possible = possibleCauses(spans, errorMs, tripMs);
  const errorIf = (cause, index) => (index >= cause ? errorMs : 0);
  const causes = possible.causes.filter((cause) =>
    witnessed.every((ms, index) => ![0, errorMs].includes(ms) || ms === errorIf(cause, index)),
  );
  const likeliestCause =
    causes.findLast((index) => !spans[index].isShort) ?? causes.at(-1) ?? spans.length - 1;
  const backwards = [...spans.keys()].filter((index) => spans[index].jumpMs < 0);
  const suspects = possible.isExact ? causes : [...causes, ...backwards];

  return spans.map((_span, index) => {
    const [least, most] = boundsOf(index);
    const isLast = index === spans.length - 1;
    if (errorMs === 0) return { errorMs: witnessed[index] ?? 0 };
    if (sleptMs <= toleranceMs) return { errorMs: isLast ? errorMs : least };
    if (witnessed[index] !== undefined) return { errorMs: witnessed[index] };
    const likeliest = errorIf(likeliestCause, index);
    const isBetween = Math.min(...suspects) <= index && index < Math.max(...suspects);
    const isUnsure = isBetween || (causes.length === 0 && !isLast);
    if (!isUnsure || Math.abs(errorMs) <= HARMLESS_MS) return { errorMs: likeliest };
    const guess = Math.min(most, Math.max(least, likeliest));
    return { errorMs: guess, leastErrorMs: least, isUncertain: true };
  });
};

/**
 * What to add to the times of each span, now that the last has proved `errorMs` out, as runs of
 * spans: `{from, to, errorMs, leastErrorMs?, isUncertain?}`. Spans that were right are left out.
 */
export const correctSpans = (measurement) => {
  const runs = [];
  for (const [index, correction] of correctEach(measurement).entries()) {
    const { id } = measurement.spans[index];
    const last = runs.at(-1);
    const isSame = ["errorMs", "isUncertain"].every((name) => last?.[name] === correction[name]);
    if (isSame) Object.assign(last, correction, { to: id });
    else runs.push({ from: id, to: id, ...correction });
  }
  return runs.filter(({ errorMs, isUncertain }) => errorMs !== 0 || isUncertain);
};
