import { fetchFromServer } from "../clock.js";
import { refusal } from "../refusal.js";

const FILE_WITHIN_MS = 5 * 60_000;

const read = (response) =>
  response.headers.get("Content-Type")?.includes("json") ? response.json() : response.blob();

const addressOf = (path, query = {}) => {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== "");
  return `/dispatch/${path}${given.length > 0 ? `?${new URLSearchParams(given)}` : ""}`;
};

/** One call to the dispatch API. `body` is JSON or a file. A failure throws a `refusal`. */
export const callDispatch = async (dispatchKey, call) => {
  const { path, method, query, body, idempotencyKey, movesFile } = call;
  // Anything else cannot be a key, and would not fit in a header.
  if (!/^[!-~]+$/.test(dispatchKey)) throw refusal("unauthorized");
  const request = new Request(addressOf(path, query), {
    method,
    body: movesFile ? body : JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${dispatchKey}`,
      ...(body && !movesFile && { "Content-Type": "application/json" }),
      ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
    },
  });
  let response, answer;
  try {
    response = await fetchFromServer(request, movesFile && FILE_WITHIN_MS);
    answer = response.status === 204 ? null : await read(response);
  } catch {
    throw refusal("no_answer");
  }
  if (response.ok) return answer;
  const { code, message, ...details } = answer;
  throw refusal(code, details);
};
