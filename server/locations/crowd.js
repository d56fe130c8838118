const WINDOW_MS = 1000;
const CROWD = 20;

/**
 * Returns `canWait(driverId)`, to be asked for each upload. It is true while over 20 drivers a
 * second upload, but not for one who has just done so: that phone is sending a backlog.
 */
export const watchCrowd = () => {
  let [earlier, current, windowStart] = [new Set(), new Set(), 0];
  return (driverId) => {
    const passedMs = performance.now() - windowStart;
    if (passedMs >= WINDOW_MS) {
      earlier = passedMs < 2 * WINDOW_MS ? current : new Set();
      current = new Set();
      windowStart += passedMs;
    }
    const isRepeat = current.has(driverId) || earlier.has(driverId);
    current.add(driverId);
    return earlier.size > CROWD && !isRepeat;
  };
};
