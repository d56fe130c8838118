import { Readable, Transform, finished, pipeline } from "node:stream";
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
 * other call. All but the first give way to the changes that are under way. Writes then begin one in
 * each turn of the event loop, and reads, which may be long lists, are answered one at a time.
 */
export const createCallerTurns = ({ giveWay }) => {
  const inTurn = createTurns();
  const reads = {
    inQueue: createQueues(1),
    wait: (_name, isBurst) => isBurst && sleep(REST_MS).then(giveWay),
  };
  const writes = {
    inQueue: createQueues(Infinity),
    wait: (name, isBurst) => inTurn(name, async () => isBurst && giveWay()),
  };
  return (token, reply) => {
    const { method, routeOptions } = reply.request;
    const { inQueue, wait } = method === "GET" || method === "HEAD" ? reads : writes;
    const name = `${token} ${routeOptions.url}`;
    return new Promise((begin) => {
      inQueue(name, async (othersAhead) => {
        await wait(name, othersAhead > 0);
        begin();
        await untilSent(reply);
      });
    });
  };
};

/** Has a long answer to a caller give way between its pieces. */
export const paceStreams = (app, { giveWay }) => {
  const transform = (piece, _encoding, done) => giveWay().then(() => done(null, piece));
  app.addHook("onSend", ({ caller }, _reply, payload, done) => {
    const isLong = caller && payload instanceof Readable;
    // A failure reaches Fastify through the stream that it is given.
    done(null, isLong ? pipeline(payload, new Transform({ transform }), () => {}) : payload);
  });
};
