import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { Refusal } from "../http/refusal.js";

const MOST_WAITING = 100;

const unavailable = (message) => new Refusal(503, "search_unavailable", message);

/** Runs searches in order on a thread of their own. `file` holds the map's places, if any. */
export const createSearchThread = ({ file, log }) => {
  const waiting = [];
  const turnsOf = {};
  let worker;

  const start = () => {
    worker = new Worker(new URL("search/worker.js", import.meta.url), { workerData: { file } });
    worker.on("message", (places) => waiting.shift().resolve(places));
    worker.on("error", (error) => log.error(error));
    worker.on("exit", () => {
      worker = undefined;
      for (const { reject } of waiting.splice(0)) reject(unavailable("The search has stopped"));
    });
  };
  // A map is indexed ahead of the first call. With none, most servers never need the thread.
  if (file) start();

  const ask = (query) =>
    new Promise((resolve, reject) => {
      if (!worker) start();
      waiting.push({ resolve, reject });
      worker.postMessage(query);
    });

  return {
    /** Each company has one search on the thread at a time, so that none waits behind another's many. */
    search: async (companyId, query) => {
      const turns = (turnsOf[companyId] ??= pLimit(1));
      if (turns.pendingCount >= MOST_WAITING) throw unavailable("Too many searches are waiting");
      return turns(ask, query);
    },
    stop: () => worker?.terminate(),
  };
};
