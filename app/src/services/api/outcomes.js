/**
 * What an answer from our server means, for every lane and for socket acks alike:
 * "success", "later" (keep it and retry), "unauthorized", "disabled" or "refused" (drop it and tell).
 */
export const kindOf = (status, code) => {
  if (status >= 200 && status < 300) return "success";
  if (status === 401) return "unauthorized";
  if (status === 403 && code === "account_disabled") return "disabled";
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? "refused" : "later";
};

export const outcomeOf = (status, data, retryAfterSeconds = data?.retryAfterSeconds) => ({
  kind: kindOf(status, data?.code),
  isAnswered: true,
  code: data?.code,
  data,
  ...(status === 429 && { retryAfterMs: 1000 * (Number(retryAfterSeconds) || 1) }),
});

/** The server may or may not have acted. */
export const NO_ANSWER = { kind: "later", isAnswered: false };

export const isSuccess = ({ kind }) => kind === "success";

/** Whether the server has had its last word on the request. */
export const isFinal = ({ kind }) => kind === "success" || kind === "refused";
