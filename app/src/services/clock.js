const TRUSTED_ROUND_TRIP_MS = 2000;
const JITTER_MS = 250;
const JUMP_MS = 2000;

/**
 * The server's time, as the phone's clock plus an offset. `uptime` never jumps, but stops in sleep.
 *
 * After a launch or a jump forwards, the offset is in doubt until the server next answers. What is
 * timed meanwhile keeps the id of that doubt, so that it can be put right before it is sent.
 */
export const createClock = ({ now, uptime }) => {
  const corrections = new Map();
  let offsetMs = 0;
  let isMeasured = false;
  let bootTime = now() - uptime();
  let hasJumped = false;
  const newDoubt = (jumpMs) => ({ id: now().toString(36), jumpMs });
  let doubts = [newDoubt(Infinity)];

  const followJumps = () => {
    const jumpMs = now() - uptime() - bootTime;
    bootTime += jumpMs;
    if (Math.abs(jumpMs) < JUMP_MS) return;
    hasJumped = true;
    // Forwards may only be sleep, but backwards is always the clock being set.
    if (jumpMs < 0) offsetMs -= Math.round(jumpMs);
    else doubts.push(newDoubt(jumpMs));
  };

  const offset = () => {
    followJumps();
    return offsetMs;
  };

  const measure = (measuredMs, tripMs) => {
    const errorMs = measuredMs - offset();
    // A lopsided trip alone can explain half its length.
    if (Math.abs(errorMs) > tripMs / 2 + JITTER_MS) {
      offsetMs = measuredMs;
      // The error dates from the last jump that was large enough to cause it. The rest were sleep.
      const cause = doubts.findLastIndex(({ jumpMs }) => jumpMs > Math.abs(errorMs) - JUMP_MS);
      if (cause !== -1) doubts.slice(cause).forEach(({ id }) => corrections.set(id, errorMs));
    }
    isMeasured = true;
    doubts = [];
  };

  return {
    now: () => now() + offset(),
    offset,

    /** It cannot be earlier than the last sync, whatever a flat battery did to the clock. */
    restore: (stored) => {
      if (!isMeasured) offsetMs = Math.max(stored.offsetMs, (stored.syncedAt ?? -Infinity) - now());
    },

    doubt: () => {
      followJumps();
      return doubts.at(-1)?.id;
    },
    isInDoubt: (id) => doubts.some((doubt) => doubt.id === id),

    /** A time that was read `during` a doubt, put right if the server has since shown it wrong. */
    toTrueIso: (time, during) =>
      new Date(new Date(time).getTime() + (corrections.get(during) ?? 0)).toISOString(),

    /** Whether the phone's clock has jumped since this was last asked. */
    takeJump: () => {
      followJumps();
      const answer = hasJumped;
      hasJumped = false;
      return answer;
    },

    /** Call before a request, and pass the answer's time to the function it returns. */
    startRoundTrip: () => {
      const [wall, steady] = [now(), uptime()];
      return (serverTime) => {
        const tripMs = Math.max(now() - wall, uptime() - steady);
        if (tripMs >= TRUSTED_ROUND_TRIP_MS) return;
        measure(Math.round(serverTime + tripMs / 2 - now()), tripMs);
      };
    },
  };
};
