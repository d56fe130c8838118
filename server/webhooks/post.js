import { Webhook } from "standardwebhooks";
import { VERSION } from "../version.js";

export const POST_TIMEOUT_MS = 10_000;

/** Posts one event, as Standard Webhooks says. Resolves to what went wrong, or null. */
export const postEvent = async ({ url, secret }, event, { now, signal }) => {
  const body = JSON.stringify(event);
  // AbortSignal.any lets a timeout's own signal be collected before it fires.
  const patience = new AbortController();
  const giveUp = () => patience.abort(new Error(`No answer in ${POST_TIMEOUT_MS / 1000} s`));
  const timer = setTimeout(giveUp, POST_TIMEOUT_MS);
  signal.addEventListener("abort", giveUp);
  try {
    const response = await fetch(url, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        "user-agent": `towing/${VERSION}`,
        "webhook-id": event.id,
        "webhook-timestamp": Math.floor(now / 1000),
        "webhook-signature": new Webhook(secret).sign(event.id, new Date(now), body),
      },
      body,
      // Only the operator chooses where the server posts.
      redirect: "manual",
      signal: patience.signal,
    });
    await response.body?.cancel();
    return response.ok ? null : `HTTP ${response.status}`;
  } catch (error) {
    return error.cause?.code ?? (error.cause ?? error).message;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", giveUp);
  }
};
