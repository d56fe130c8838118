// Each webhook has its own place in the feed, and one post under way at most. A server takes a lease
// on it by moving `dueAt` ahead, so no other posts meanwhile, and any takes over from one that died.
import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { eventAfter, presentEvent } from "../feed/feed.js";
import { DAY_MS, MINUTE_MS } from "../http/times.js";
import { lastFeedSeq } from "../live/tellDispatch.js";
import { POST_TIMEOUT_MS, postEvent } from "./post.js";

const LOOK_EVERY_MS = 1000;
const LEASE_MS = 2 * POST_TIMEOUT_MS;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

// No wait is twice the longest, unless the clock has been set back.
const isDue = (now) => (eb) => eb("dueAt", "<=", now).or("dueAt", ">", now + 2 * LONGEST_WAIT_MS);

const dueWebhooks = (db, now) =>
  db
    .selectFrom("webhooks")
    .select("id")
    .where(isDue(now))
    .where((eb) => eb("afterSeq", "<", lastFeedSeq(eb.ref("webhooks.companyId"))))
    .execute();

/** What a try changes. An event is given up once it has waited for a day in which every try failed. */
const afterTry = (webhook, { seq, at }, lastError, now) => {
  // Any events before this one expired while they waited.
  const skipped = webhook.skipped + (seq - webhook.afterSeq - 1);
  const onward = { afterSeq: seq, lastError, dueAt: now + LEASE_MS };
  if (!lastError) return { ...onward, skipped, failures: 0, failingSince: null };
  const failingSince = webhook.failingSince ?? now;
  if (now - Math.max(failingSince, at) >= DAY_MS) return { ...onward, skipped: skipped + 1 };
  const dueAt = now + Math.min(FIRST_WAIT_MS * 2 ** webhook.failures, LONGEST_WAIT_MS);
  return { lastError, failingSince, failures: webhook.failures + 1, dueAt, lease: null };
};

/** Posts a webhook's events in order, until none is left or one must wait. */
const deliver = async ({ db, log, now }, id, signal) => {
  const lease = randomUUID();
  const update = (changes, condition = (eb) => eb("lease", "=", lease)) =>
    db
      .updateTable("webhooks")
      .set(changes)
      .where("id", "=", id)
      .where(condition)
      .returningAll()
      .executeTakeFirst();

  let webhook = await update({ lease, dueAt: now() + LEASE_MS }, isDue(now()));
  while (webhook?.lease) {
    const event = await eventAfter(db, webhook.companyId, webhook.afterSeq);
    if (!event || signal.aborted) break;
    const fault = await postEvent(webhook, presentEvent(event), { now: now(), signal });
    if (fault && signal.aborted) break;
    if (fault) log.warn({ webhookId: id, fault }, "A webhook's receiver did not take an event");
    webhook = await update(afterTry(webhook, event, fault, now()));
  }
  if (webhook?.lease) await update({ lease: null, dueAt: now() });
};

/** `run()` starts the deliveries that are due, and resolves when those have ended. */
export const createDeliveries = (services) => {
  const { db, log, now } = services;
  const underWay = new Set();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let timer;

  const report = (error) => log.error({ err: error }, "Webhooks could not be delivered");
  const deliverAll = (due) =>
    Promise.all(due.map(({ id }) => deliver(services, id, stopping.signal).catch(report)));
  const run = () => {
    const running = dueWebhooks(db, now()).then(deliverAll, report);
    underWay.add(running);
    return running.finally(() => underWay.delete(running));
  };

  return {
    run,
    start: async () => {
      timer = setInterval(run, LOOK_EVERY_MS).unref();
    },
    stop: async () => {
      clearInterval(timer);
      stopping.abort();
      await Promise.all(underWay);
    },
  };
};
