import { fetchFromServer } from "../clock.js";

export const KEY_REFUSED = "The dispatch key was refused. Check it and sign in again.";
const NO_ANSWER = "No answer from the server. Check the connection and try again.";
const FILE_WITHIN_MS = 5 * 60_000;

const failure = (message, status) => Object.assign(new Error(message), { status });

const read = (response) =>
  response.headers.get("Content-Type")?.includes("json") ? response.json() : response.blob();

/**
 * One call to the dispatch API. `body` is JSON or a file. A failure throws words to show, with
 * the `status` when the server answered.
 */
export const callDispatch = async (dispatchKey, call) => {
  const { path, method, query, body, idempotencyKey, movesFile } = call;
  // Anything else cannot be a key, and would not fit in a header.
  if (!/^[!-~]+$/.test(dispatchKey)) throw failure(KEY_REFUSED, 401);
  const request = new Request(`/dispatch/${path}${query ? `?${new URLSearchParams(query)}` : ""}`, {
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
    throw failure(NO_ANSWER);
  }
  if (response.ok) return answer;
  throw failure(response.status === 401 ? KEY_REFUSED : answer.message, response.status);
};
