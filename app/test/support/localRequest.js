import { gunzipSync } from "node:zlib";

// What a phone's own HTTP client adds to every request.
const NATIVE_HEADERS = {
  host: "dispatch.example.com",
  connection: "Keep-Alive",
  "user-agent": "okhttp/4.12.0",
};

const headBytes = (firstLine, headers) =>
  Object.entries(headers).reduce(
    (total, [name, value]) => total + `${name}: ${value}\r\n`.length,
    `${firstLine}\r\n\r\n`.length,
  );

const requestOf = ({ method, url, params, data, headers }) => {
  const given = Object.fromEntries(Object.entries(headers.toJSON()).filter(([, value]) => value));
  return {
    method: method.toUpperCase(),
    url: params ? `${url}?${new URLSearchParams(params)}` : url,
    payload: data,
    // Phones ask for gzip by themselves, but never for part of a file.
    headers: { ...NATIVE_HEADERS, ...(!given.Range && { "accept-encoding": "gzip" }), ...given },
  };
};

const serve = async (server, request) => {
  if (server.isDown) return { status: 502, headers: {}, data: "Bad Gateway" };
  const { statusCode, headers, rawPayload } = await server.app().inject(request);
  return { status: statusCode, headers, data: rawPayload };
};

const bodyOf = ({ headers, data }, { responseType }) => {
  const bytes = headers["content-encoding"] === "gzip" ? gunzipSync(data) : Buffer.from(data);
  return responseType === "arraybuffer" ? new Uint8Array(bytes).buffer : bytes.toString();
};

/**
 * Carries one of axios's requests to the local server and back. Its timeout covers the whole call.
 * Only the answer shows progress: a phone counts a small body as sent once its own buffers have it.
 */
export const sendLocalRequest = ({ timeline, server, link, fateOf }, config) =>
  new Promise((resolve, reject) => {
    const request = requestOf(config);
    const line = `${request.method} ${request.url}`;
    const { Authorization: token, Range: range } = request.headers;
    const record = { line, body: config.data, token, range, at: timeline.now(), bytes: 0 };
    link.requests.push(record);
    link.onSend(record);
    const fate = fateOf(line);
    const { bitsPerSecond } = fate;
    let isOver = false;
    let stopTransfer = () => {};

    const fail = () => {
      isOver = true;
      stopTransfer();
      reject(new Error("Network Error"));
    };
    const deadline = timeline.after(fate.failsAtOnce ? 1 : config.timeout || Infinity, fail);
    config.signal?.addEventListener("abort", fail);
    if (fate.failsAtOnce) return;

    const download = (answer) => {
      const total = Buffer.byteLength(answer.data);
      const bytes = headBytes("HTTP/1.1 200 OK", answer.headers) + total;
      const arrive = (work) => timeline.after(fate.downMs, () => void (isOver || work()));
      const onProgress = (share) =>
        arrive(() => config.onDownloadProgress({ loaded: Math.floor(total * share), total }));
      const onSent = () =>
        arrive(() => {
          timeline.cancel(deadline);
          const data = bodyOf(answer, config);
          const tellsTime = answer.headers["towing-time"] && !fate.alter;
          if (tellsTime) record.tripMs = timeline.now() - record.at;
          link.onReceive(data);
          resolve({ ...answer, data: fate.alter?.(data) ?? data, config });
        });
      record.bytes += bytes;
      stopTransfer = link.down.send(bytes, {
        bitsPerSecond,
        onSent,
        onProgress: config.onDownloadProgress && onProgress,
      });
    };

    // A request that has left the phone arrives, whatever the phone does next.
    const answer = async () => {
      const stamp = fate.isStamped && { "towing-time": new Date(server.now()).toISOString() };
      const given = fate.forged
        ? { ...fate.forged, headers: { ...stamp, ...fate.forged.headers } }
        : await serve(server, request);
      record.status = given.status;
      if (fate.copyAfterMs >= 0) timeline.after(fate.copyAfterMs, () => serve(server, request));
      if (!fate.losesAnswer && !isOver) download(given);
    };

    record.bytes =
      headBytes(`${line} HTTP/1.1`, request.headers) + Buffer.byteLength(config.data ?? "");
    stopTransfer = link.up.send(record.bytes, {
      bitsPerSecond,
      onSent: () => fate.losesRequest || timeline.after(fate.upMs, answer),
    });
  });
