import { RateLimiterMemory } from "rate-limiter-flexible";
import { Refusal } from "../http/refusal.js";

// A phone's fullest backlog is 100 calls, and a desk's reconnect about 15.
export const SESSION_CALLS = { most: 500, seconds: 10 };
const KEY_CALLS = { most: 2000, seconds: 10 };
const KEY_UPLOAD_BYTES = { most: 600 * 1024 * 1024, seconds: 600 };

const tooManyRequests = (retryAfterSeconds) =>
  new Refusal(429, "too_many_requests", "Too many requests, try again later", {
    details: { retryAfterSeconds },
    headers: { "Retry-After": retryAfterSeconds },
  });

/** What each session and key may ask of this process. Spending past a limit throws the 429. */
export const createRateLimits = ({ log, now, rateLimitFactor = 1 }) => {
  const budgetOf = ({ most, seconds }) => {
    const points = Math.ceil(most * rateLimitFactor);
    const limiter = new RateLimiterMemory({ points, duration: seconds });
    return ({ companyId, driverId, sessionId, key }, cost = 1) => {
      // The library reads the system's clock. Naming the period keeps it to the server's.
      const second = Math.floor(now() / 1000);
      const counter = `${sessionId ?? key.id} ${Math.floor(second / seconds)}`;
      return limiter.consume(counter, cost).catch(({ consumedPoints }) => {
        const isFirstRefusal = consumedPoints - cost <= points;
        const who = { companyId, driverId, keyId: key?.id };
        if (isFirstRefusal) log.warn(who, "A caller has passed its rate limit");
        throw tooManyRequests(seconds - (second % seconds));
      });
    };
  };
  const calls = { driver: budgetOf(SESSION_CALLS), dispatch: budgetOf(KEY_CALLS) };
  return {
    spendCall: (caller) => calls[caller.kind](caller),
    spendUpload: budgetOf(KEY_UPLOAD_BYTES),
  };
};
