import { SHORT_SLEEP_MS, correctSpans, offsetWithin, trimCorrections } from "./corrections.js";

const JUMP_MS = 2000;
// No answer and no fresh fix takes this long to come.
const LONGEST_LAG_MS = 90_000;

const UNSET = {
  version: 0,
  offsetMs: 0,
  lastSpanId: 0,
  spans: [],
  corrections: [],
  fixes: { skewMs: null, isCurrent: false },
};

const toIso = (time) => new Date(time).toISOString();

/**
 * The server's time, as the phone's clock plus an offset.
 *
 * `uptime` never jumps but stops in sleep, so a jump of the clock against it is sleep or the clock
 * being set, and only the server's next answer tells which. Each jump begins a span. What is timed
 * in one keeps its id, as `doubt`, and is put right before it is sent, after a restart too.
 */
export const createClock = ({ now, uptime }) => {
  let state = UNSET;
  let bootTime = now() - uptime();
  let stampedSpanId = null;
  let isRestored = false;

  /** A new `version` is what has the state stored. */
  const change = (fields, isWorthStoring) => {
    state = { ...state, ...fields, version: state.version + Number(isWorthStoring) };
  };

  const jump = (jumpMs) => {
    const { spans, fixes } = state;
    const isShort = jumpMs >= 0 && jumpMs < SHORT_SLEEP_MS;
    const last = spans.at(-1);
    // Short sleeps share a span, until a tap is timed in it.
    if (isShort && last?.isShort && last.id !== stampedSpanId) {
      change({ spans: [...spans.slice(0, -1), { ...last, jumpMs: last.jumpMs + jumpMs }] }, false);
      return;
    }
    // Forwards is taken for sleep. Backwards can only be the clock being set.
    const offsetMs = state.offsetMs - Math.min(jumpMs, 0);
    // A fix that is dated within the jump was taken on the side that it is nearer to.
    const startsAt = jumpMs >= 0 ? Math.round(now() + offsetMs - jumpMs / 2) : 0;
    const span = { id: state.lastSpanId + 1, jumpMs, isShort, startsAt };
    const isCurrent = fixes.isCurrent && isShort;
    change(
      { offsetMs, lastSpanId: span.id, spans: [...spans, span], fixes: { ...fixes, isCurrent } },
      !isShort,
    );
  };

  const current = () => {
    const jumpMs = Math.round(now() - uptime() - bootTime);
    bootTime += jumpMs;
    if (Math.abs(jumpMs) >= JUMP_MS) jump(jumpMs);
    return state;
  };

  /** The true offset lies between `least` and `most`. */
  const measure = (least, most) => {
    const { spans, fixes, corrections, offsetMs: assumed } = current();
    const offsetMs = offsetWithin(least, most, assumed, spans);
    const errorMs = offsetMs - assumed;
    if (errorMs === 0 && spans.length === 0) return;
    const madeAt = now() + offsetMs;
    const made = correctSpans(spans, errorMs).map((correction) => ({ ...correction, madeAt }));
    change(
      {
        offsetMs,
        spans: [],
        corrections: trimCorrections([...corrections, ...made]),
        fixes:
          Math.abs(errorMs) < JUMP_MS && spans.every(({ jumpMs }) => jumpMs >= 0)
            ? fixes
            : UNSET.fixes,
      },
      errorMs !== 0 || spans.some(({ id, isShort }) => !isShort || id === stampedSpanId),
    );
  };

  const trueNow = () => current().offsetMs + now();

  return {
    now: trueNow,
    offset: () => current().offsetMs,
    phoneNow: now,
    version: () => current().version,
    snapshot: () => ({ ...current(), bootTime, seenAt: now() }),

    /** Takes over from the last process, unless this one already knows more. */
    restore: ({ seenAt, bootTime: storedBootTime, syncedAt: _syncedAt, ...stored }) => {
      const isNews = seenAt !== null && (!isRestored || stored.version > state.version);
      isRestored = true;
      if (!isNews) return;
      state = { ...UNSET, ...stored };
      stampedSpanId = state.lastSpanId;
      bootTime = now() - uptime();
      // Each is the change of the clock plus some time that passed, so the lesser says more.
      const jumpMs = Math.min(now() - seenAt, bootTime - (storedBootTime ?? -Infinity));
      jump(Math.abs(jumpMs) < JUMP_MS ? 0 : Math.round(jumpMs));
    },

    /** The time of a tap, as `{at, doubt}`. */
    stamp: () => {
      const doubt = current().spans.at(-1)?.id;
      if (doubt && doubt !== stampedSpanId) change({}, true);
      stampedSpanId = doubt;
      return { at: toIso(trueNow()), doubt };
    },
    /** The doubt of a fix. A short sleep gives it none, or every upload would wait on the server. */
    doubtAt: (time) => current().spans.findLast((it) => !it.isShort && it.startsAt < time)?.id,
    /** Whether a fix that only comes now may have been dated on a clock that has since been set. */
    wasSetSince: (time) =>
      state.corrections.some(
        (it) => Math.min(Math.abs(it.errorMs), it.madeAt - time) > SHORT_SLEEP_MS,
      ),
    isInDoubt: (doubt) => state.spans.some(({ id }) => id === doubt),

    /** A stamp's true time. When that cannot be known, the likeliest and the earliest. */
    resolve: ({ at, doubt }) => {
      const time = new Date(at).getTime();
      const correction = state.corrections.find(({ from, to }) => from <= doubt && doubt <= to);
      const { errorMs = 0, leastErrorMs = errorMs, isUncertain = false } = correction ?? {};
      // The server refuses a point that is guessed into the future.
      const likeliest = Math.min(time + errorMs, correction?.madeAt ?? Infinity);
      return { at: toIso(likeliest), earliestAt: toIso(time + leastErrorMs), isUncertain };
    },

    /** How far fixes' dates run ahead of the phone's clock, and whether it may since have changed. */
    fixSkew: () => current().fixes,
    noteFixSkew: (skewMs) => {
      const { spans, fixes } = current();
      if (fixes.isCurrent && Math.abs(skewMs - fixes.skewMs) < JUMP_MS) return;
      // Fixes that the satellites date show a change that another may undo before the server is heard.
      const wasSet = Math.abs(skewMs - (fixes.skewMs ?? skewMs)) > LONGEST_LAG_MS;
      const noted = wasSet ? spans.map((span) => ({ ...span, wasSet })) : spans;
      change({ spans: noted, fixes: { skewMs, isCurrent: true } }, true);
    },

    /** Call before a request, and pass the answer's time to the function it returns. */
    startRoundTrip: () => {
      const [wall, steady] = [now(), uptime()];
      return (serverTime) => {
        const tripMs = now() - wall;
        const wasSetMeanwhile = tripMs < uptime() - steady - JUMP_MS || tripMs >= LONGEST_LAG_MS;
        if (!wasSetMeanwhile) measure(serverTime - now(), serverTime - wall);
      };
    },
  };
};
