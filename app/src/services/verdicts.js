/**
 * What an answer from our server means, for every lane and for socket acks alike:
 * "done", "later" (keep it and retry), "unauthorized", "disabled" or "refused" (drop it and tell).
 */
export const verdictOf = (status, code) => {
  if (status >= 200 && status < 300) return "done";
  if (status === 401) return "unauthorized";
  if (status === 403 && code === "account_disabled") return "disabled";
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? "refused" : "later";
};

export const outcomeOf = (status, data) => ({
  verdict: verdictOf(status, data?.code),
  isAnswered: true,
  code: data?.code,
  data,
});

/** The server may or may not have acted. */
export const NO_ANSWER = { verdict: "later", isAnswered: false };

export const isDone = ({ verdict }) => verdict === "done";

/** Whether the server has had its last word on the request. */
export const isFinal = ({ verdict }) => verdict === "done" || verdict === "refused";
