import axios from "axios";
import { NO_ANSWER, outcomeOf } from "./outcomes.js";

const TIMEOUT_MS = 20_000;

// A map tile's numbers would say where the truck is.
const routeOf = (url) => url.split("?")[0].replace(/[^/]*\d[^/]*/g, "*");

/** The one axios instance. `send("GET /jobs", options)` never rejects: it resolves to an outcome. */
export const createHttp = ({ serverUrl, adapter, appVersion, log }, clock) => {
  const instance = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    adapter,
    headers: { "Towing-App-Version": appVersion },
    // An answer that was cut off must fail, and not pass as a string.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });

  return async (line, { token, isCacheable, ...options } = {}) => {
    const [method, url] = line.split(" ");
    const headers = { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const finishRoundTrip = clock.startRoundTrip();
    const response = await instance.request({ method, url, ...options, headers }).catch(() => null);
    // Without our header, the answer came from a Wi-Fi sign-in page or a proxy.
    const serverTime = Date.parse(response?.headers["towing-time"]);
    if (Number.isNaN(serverTime)) {
      log(response ? `An answer that is not our server's: ${response.status}` : "No answer");
      return NO_ANSWER;
    }
    // A token runs out every few minutes as a matter of course.
    if (response.status >= 400 && !(response.status === 401 && token)) {
      log(`${method} ${routeOf(url)}: ${response.status} ${response.data?.code ?? ""}`);
    }
    // An answer from a cache carries the time at which it was first given.
    if (!isCacheable) finishRoundTrip(serverTime);
    if (response.data === "" && [200, 201].includes(response.status)) return NO_ANSWER;
    const { "towing-epoch": epoch, "towing-sync-version": version } = response.headers;
    const syncVersion = Number(version) || undefined;
    return {
      ...outcomeOf(response.status, response.data, response.headers["retry-after"]),
      epoch,
      syncVersion,
      serverTime: isCacheable ? null : serverTime,
    };
  };
};
