/** JavaScript's timers. Those that fall due while they are paused fire in a burst afterwards. */
export const createFakeTimers = (timeline) => {
  const overdue = new Set();
  let areRunning = true;

  const schedule = (timer, ms) => {
    timer.event = timeline.after(ms, () => void (areRunning ? timer.fire() : overdue.add(timer)));
    return timer;
  };

  return {
    setTimeout: (fire, ms = 0) => schedule({ fire }, ms),
    clearTimeout: (timer) => {
      timeline.cancel(timer?.event);
      overdue.delete(timer);
    },
    setRunning: (isWanted) => {
      areRunning = isWanted;
      if (!areRunning) return;
      overdue.forEach((timer) => schedule(timer, 0));
      overdue.clear();
    },
  };
};
