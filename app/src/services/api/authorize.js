import { singleFlight } from "../concurrency.js";
import { NO_ANSWER, isSuccess } from "./outcomes.js";

const asLater = (outcome) => ({ ...outcome, kind: "later" });

/**
 * Returns a function that sends with one session's token. Its outcome is "success", "refused" or "later".
 * Only the server's own refusal ends the session; a refresh that gets no answer never does.
 */
export const authorize = ({ send, tokens: first, isClosed, onRefreshed, onRefused }) => {
  let tokens = first;

  const refresh = singleFlight(async () => {
    const outcome = await send("POST /auth/refresh", {
      data: { refreshToken: tokens.refreshToken },
    });
    if (isClosed()) return NO_ANSWER;
    if (isSuccess(outcome)) {
      tokens = { ...tokens, ...outcome.data };
      await onRefreshed(tokens);
    }
    if (outcome.kind === "unauthorized") await onRefused("expired");
    return outcome;
  });

  const attempt = async (line, options) => {
    const token = tokens.accessToken;
    const outcome = await send(line, { ...options, token });
    if (outcome.kind !== "unauthorized" || isClosed()) return outcome;
    // Another call may have refreshed while this one was on its way.
    if (token === tokens.accessToken) {
      const refreshed = await refresh();
      if (!isSuccess(refreshed))
        return refreshed.kind === "disabled" ? refreshed : asLater(refreshed);
    }
    return isClosed() ? NO_ANSWER : send(line, { ...options, token: tokens.accessToken });
  };

  return async (line, options) => {
    const outcome = isClosed() ? NO_ANSWER : await attempt(line, options);
    if (isClosed()) return NO_ANSWER;
    if (outcome.kind === "disabled") await onRefused("disabled");
    return ["disabled", "unauthorized"].includes(outcome.kind) ? asLater(outcome) : outcome;
  };
};
