const QUICK_TRIP_MS = 2000;
const ANSWER_WITHIN_MS = 15_000;

let offsetMs;

/** The time on the server's clock, since this computer's may be wrong. */
export const serverNow = () => Date.now() + (offsetMs ?? 0);

/**
 * `fetch` that keeps the clock set. An answer without the server's time came from something in
 * between, such as a proxy's error page, and counts as none.
 */
export const fetchFromServer = async (request, withinMs = ANSWER_WITHIN_MS) => {
  const sentAt = Date.now();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), withinMs);
  const response = await fetch(request, { signal: controller.signal });
  const serverTime = Date.parse(response.headers.get("Towing-Time"));
  if (Number.isNaN(serverTime)) throw new Error("The answer is not from the server");
  const tripMs = Date.now() - sentAt;
  if (offsetMs === undefined || tripMs < QUICK_TRIP_MS) offsetMs = serverTime - sentAt - tripMs / 2;
  return response;
};
