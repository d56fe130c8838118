// The phone was switched on this long before the test began.
const UP_FOR_MS = 3_600_000;

/** A phone's two clocks. `now` can be wrong. `uptime` counts from the boot, and stops in sleep. */
export const createFakeClock = (timeline) => {
  let errorMs = 0;
  let uptimeMs = UP_FOR_MS;
  let awakeSince = timeline.now();

  const uptime = () => uptimeMs + (awakeSince === null ? 0 : timeline.now() - awakeSince);

  return {
    now: () => timeline.now() + errorMs,
    setError: (ms) => void (errorMs = ms),
    uptime,
    setAwake: (isAwake) => {
      uptimeMs = uptime();
      awakeSince = isAwake ? timeline.now() : null;
    },
    boot: (takesMs) => {
      uptimeMs += takesMs - uptime();
    },
  };
};
