import { finished } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { createQueues, createTurns } from "../db/turns.js";

// After this long, an answer that waits for a slow link no longer holds up the next.
const PATIENCE_MS = 2000;
// Long enough for the calls that arrived during a read to begin.
const REST_MS = 2;

const untilSent = ({ raw, request }) =>
  new Promise((resolve) => {
    const end = () => resolve(clearInterval(timer));
    // A pipelined answer is never told that its connection has closed.
    const isStuck = () => raw.writableNeedDrain || request.socket.destroyed;
    const timer = setInterval(() => isStuck() && end(), PATIENCE_MS);
    finished(raw, end);
  });

/**
 * Returns `awaitTurn(token, reply)`, which keeps a caller's burst on one route from holding up any
 * other call. Writes begin one in each turn of the event loop. Reads, which may be long lists, are
 * answered one at a time, with the changes that are under way in between.
 */
export const createCallerTurns = ({ giveWay }) => {
  const [inTurn, inQueue] = [createTurns(), createQueues(1)];
  return (token, reply) => {
    const { method, routeOptions } = reply.request;
    const name = `${token} ${routeOptions.url}`;
    if (method !== "GET" && method !== "HEAD") return inTurn(name);
    return new Promise((begin) => {
      inQueue(name, async (hasWaited) => {
        if (hasWaited) await sleep(REST_MS).then(giveWay);
        begin();
        await untilSent(reply);
      });
    });
  };
};
