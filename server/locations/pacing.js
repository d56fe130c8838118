const WINDOW_MS = 1000;
const CROWD = 20;
// The phone has already held its points for seconds.
const LONGEST_WAIT_MS = 200;
const MOST_WAITING = 20;

/** True while over 20 phones a second upload, but not for one that just has: it has a backlog. */
const watchCrowd = () => {
  let [earlier, current, windowStart] = [new Set(), new Set(), 0];
  return (phone) => {
    const passedMs = performance.now() - windowStart;
    if (passedMs >= WINDOW_MS) {
      earlier = passedMs < 2 * WINDOW_MS ? current : new Set();
      current = new Set();
      windowStart += passedMs;
    }
    const isRepeat = current.has(phone) || earlier.has(phone);
    current.add(phone);
    return earlier.size > CROWD && !isRepeat;
  };
};

/**
 * Returns `pace(phone)`, which resolves when that phone's upload may be read. A large fleet's are
 * let in together, so that they share a sync to disk, and the processor's caches.
 */
export const createPacing = () => {
  const canWait = watchCrowd();
  const waiting = [];
  let timer = null;

  const release = () => {
    clearTimeout(timer);
    timer = null;
    for (const resolve of waiting.splice(0)) resolve();
  };

  return (phone) =>
    new Promise((resolve) => {
      waiting.push(resolve);
      if (canWait(phone) && waiting.length < MOST_WAITING) {
        timer ??= setTimeout(release, LONGEST_WAIT_MS);
      } else release();
    });
};
