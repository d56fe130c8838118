import { createPipe } from "./linkPipe.js";
import { sendLocalRequest } from "./localRequest.js";
import { openLocalSocket } from "./localSocket.js";

const HOP_MS = 20;

/** What can become of a request. Fates combine by spreading. */
export const CLEAR = {};
export const NO_SIGNAL = { failsAtOnce: true };
export const REQUEST_LOST = { losesRequest: true };
export const ANSWER_LOST = { losesAnswer: true };
export const PORTAL = {
  forged: { status: 200, headers: { "content-type": "text/html" }, data: "<h1>Free Wi-Fi</h1>" },
};
export const slow = (upMs, downMs = upMs) => ({ upMs, downMs });
/** Everything under way shares the bandwidth, which each direction has in full. */
export const narrow = (bitsPerSecond, roundTripMs = 2 * HOP_MS) => ({
  bitsPerSecond,
  ...slow(roundTripMs / 2),
});
export const duplicated = (copyAfterMs) => ({ copyAfterMs });
/** An answer in the server's name, for what it cannot be made to say on demand. */
export const answered = (status, body = {}, headers = {}) => ({
  forged: { status, headers, data: JSON.stringify(body) },
  isStamped: true,
});
export const cutOff = { alter: (data) => data.slice(0, -5) };

/**
 * The network between one phone and the local server. Every request meets `weather`, a fate or a
 * function that picks one, unless `when(pattern, fate, times)` has singled it out.
 */
export const createLink = (timeline, server) => {
  const rules = [];

  const fateOf = (line) => {
    const rule = rules.find(({ pattern, times }) => times > 0 && pattern.test(line));
    if (rule) rule.times -= 1;
    const fate = rule?.fate ?? link.weather;
    return { upMs: HOP_MS, downMs: HOP_MS, ...(typeof fate === "function" ? fate(line) : fate) };
  };

  const link = {
    weather: CLEAR,
    requests: [],
    /** Every socket that the phone has tried to open. */
    sockets: [],
    onSend: () => {},
    onReceive: () => {},
    up: createPipe(timeline),
    down: createPipe(timeline),
    /** All that has crossed the link, either way, with its packets' headers. */
    get bytes() {
      return Math.round(link.up.bytes + link.down.bytes);
    },
    sent: (pattern) => link.requests.filter(({ line }) => pattern.test(line)),
    when: (pattern, fate, times = Infinity) => void rules.unshift({ pattern, fate, times }),
    mend: () => {
      rules.length = 0;
      link.weather = CLEAR;
    },
    adapter: (config) => sendLocalRequest({ timeline, server, link, fateOf }, config),
    openSocket: (token, timers) => {
      link.sockets.push(openLocalSocket({ timeline, server, link, fateOf, token, timers }));
      return link.sockets.at(-1);
    },
  };
  return link;
};
