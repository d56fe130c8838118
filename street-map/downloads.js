const RETRY_MS = 4000;
const TIMEOUT_MS = 60_000;
const DIRECT_AT_ONCE = 4;
// More than a view can need, so that no tile in view is dropped and asked for again.
const ANSWERS_KEPT = 128;

const fetchDirectly = async (path) => {
  const response = await fetch(path, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
};

/**
 * Downloads what is wanted now, in order, and keeps the answers. A caller that gives `fetchJson`
 * shares a weak link with things that matter more, so it is asked for one at a time.
 */
export const createDownloads = ({ fetchJson, onArrival }) => {
  const answers = new Map();
  const loading = new Set();
  const failed = new Set();
  let wanted = [];
  let retryTimer;
  let isStopped = false;

  const retry = () => {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failed.clear();
    loadNext();
  };

  const load = async (path) => {
    loading.add(path);
    const answer = await (fetchJson ?? fetchDirectly)(path).catch(() => null);
    loading.delete(path);
    if (isStopped) return;
    if (answer) {
      answers.set(path, answer);
      if (answers.size > ANSWERS_KEPT) answers.delete(answers.keys().next().value);
      onArrival();
    } else {
      failed.add(path);
      retryTimer ??= setTimeout(retry, RETRY_MS);
    }
    loadNext();
  };

  const loadNext = () => {
    const due = wanted.filter((path) => ![answers, loading, failed].some((of) => of.has(path)));
    due.slice(0, (fetchJson ? 1 : DIRECT_AT_ONCE) - loading.size).forEach(load);
  };

  window.addEventListener("online", retry);
  return {
    answerTo: (path) => answers.get(path),
    /** Replaces what was wanted before: a tile that has left the view is never asked for. */
    want: (paths) => {
      wanted = paths;
      // A Map keeps its order of insertion, so its first key is the one unused for longest.
      for (const path of paths) {
        const answer = answers.get(path);
        if (answers.delete(path)) answers.set(path, answer);
      }
      loadNext();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      window.removeEventListener("online", retry);
    },
  };
};
