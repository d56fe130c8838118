import { shareRun } from "./turns.js";
import { NO_ANSWER, isDone } from "./verdicts.js";

const asLater = (outcome) => ({ ...outcome, verdict: "later" });

/**
 * Returns `call`, which sends with one session's token and resolves to "done", "refused" or "later".
 * Only the server's own refusal ends the session; a refresh that gets no answer never does.
 */
export const authorize = ({ send, tokens: first, isOver, onRefreshed, onRefused }) => {
  let tokens = first;

  const refresh = shareRun(async () => {
    const outcome = await send("POST /auth/refresh", {
      data: { refreshToken: tokens.refreshToken },
    });
    if (isOver()) return NO_ANSWER;
    if (isDone(outcome)) {
      tokens = { ...tokens, ...outcome.data };
      await onRefreshed(tokens);
    }
    if (outcome.verdict === "unauthorized") await onRefused("expired");
    return outcome;
  });

  const attempt = async (line, options) => {
    const token = tokens.accessToken;
    const outcome = await send(line, { ...options, token });
    if (outcome.verdict !== "unauthorized" || isOver()) return outcome;
    // Another call may have refreshed while this one was on its way.
    if (token === tokens.accessToken) {
      const refreshed = await refresh();
      if (!isDone(refreshed))
        return refreshed.verdict === "disabled" ? refreshed : asLater(refreshed);
    }
    return isOver() ? NO_ANSWER : send(line, { ...options, token: tokens.accessToken });
  };

  return async (line, options) => {
    const outcome = isOver() ? NO_ANSWER : await attempt(line, options);
    if (isOver()) return NO_ANSWER;
    if (outcome.verdict === "disabled") await onRefused("disabled");
    return ["disabled", "unauthorized"].includes(outcome.verdict) ? asLater(outcome) : outcome;
  };
};
