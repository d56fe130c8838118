const TRUSTED_ROUND_TRIP_MS = 2000;
const JITTER_MS = 250;
const JUMP_MS = 2000;

/** The server's time, as the phone's clock plus an offset. `uptime` never jumps, but stops in sleep. */
export const createClock = ({ now, uptime }) => {
  let offsetMs = 0;
  let isMeasured = false;
  let bootTime = now() - uptime();
  let hasJumped = false;

  const followJumps = () => {
    const jumpMs = now() - uptime() - bootTime;
    bootTime += jumpMs;
    if (Math.abs(jumpMs) < JUMP_MS) return;
    hasJumped = true;
    // Forwards may only be sleep, but backwards is always the clock being set.
    if (jumpMs < 0) offsetMs -= Math.round(jumpMs);
  };

  const offset = () => {
    followJumps();
    return offsetMs;
  };

  return {
    now: () => now() + offset(),
    offset,
    restore: (storedMs) => {
      if (!isMeasured) offsetMs = storedMs;
    },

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
        const measured = Math.round(serverTime + tripMs / 2 - now());
        if (Math.abs(measured - offset()) > Math.max(JITTER_MS, tripMs / 2)) offsetMs = measured;
        isMeasured = true;
      };
    },
  };
};
