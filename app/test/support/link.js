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
export const duplicated = (copyAfterMs) => ({ copyAfterMs });
/** An answer in the server's name, for what it cannot be made to say on demand. */
export const answered = (status, body = {}) => ({
  forged: { status, data: JSON.stringify(body) },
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

  const serve = async ({ method, url, data, headers, responseType }) => {
    if (server.isDown) return { status: 502, headers: {}, data: "Bad Gateway" };
    const sent = Object.fromEntries(Object.entries(headers.toJSON()).filter(([, value]) => value));
    const answer = await server.app().inject({ method, url, payload: data, headers: sent });
    const body =
      responseType === "arraybuffer" ? new Uint8Array(answer.rawPayload).buffer : answer.body;
    return { status: answer.statusCode, headers: answer.headers, data: body };
  };

  const adapter = (config) =>
    new Promise((resolve, reject) => {
      const line = `${config.method.toUpperCase()} ${config.url}`;
      link.requests.push({ line, body: config.data, token: config.headers.Authorization });
      const fate = fateOf(line);
      const fail = () => reject(new Error("Network Error"));
      const deadline = timeline.after(fate.failsAtOnce ? 1 : config.timeout || Infinity, fail);
      config.signal?.addEventListener("abort", fail);
      if (fate.failsAtOnce || fate.losesRequest) return;

      // A request that has left the phone arrives, whatever the phone does next.
      timeline.after(fate.upMs, async () => {
        const stamp = fate.isStamped && { "towing-time": new Date(timeline.now()).toISOString() };
        const answer = fate.forged ? { headers: stamp, ...fate.forged } : await serve(config);
        if (fate.copyAfterMs >= 0) timeline.after(fate.copyAfterMs, () => serve(config));
        if (fate.losesAnswer) return;
        timeline.after(fate.downMs, () => {
          timeline.cancel(deadline);
          resolve({ ...answer, data: fate.alter?.(answer.data) ?? answer.data, config });
        });
      });
    });

  const link = {
    weather: CLEAR,
    requests: [],
    sent: (pattern) => link.requests.filter(({ line }) => pattern.test(line)),
    when: (pattern, fate, times = Infinity) => void rules.unshift({ pattern, fate, times }),
    mend: () => {
      rules.length = 0;
      link.weather = CLEAR;
    },
    adapter,
    openSocket: (token) => openLocalSocket({ timeline, server, fateOf, token }),
  };
  return link;
};
