import { randomBytes, randomUUID } from "node:crypto";
import { sql } from "kysely";
import { eventAfter } from "../feed/feed.js";
import { toIso } from "../http/times.js";
import { lastFeedSeq } from "../live/tellDispatch.js";

/** It gets the events that follow. The secret is stored as it is, because each post is signed with it. */
export const addWebhook = async (db, companyId, url) => {
  const webhook = { id: randomUUID(), url, secret: `whsec_${randomBytes(32).toString("base64")}` };
  await db
    .insertInto("webhooks")
    .values({ ...webhook, companyId, afterSeq: lastFeedSeq(companyId) })
    .execute();
  return webhook;
};

export const removeWebhook = (db, id) => db.deleteFrom("webhooks").where("id", "=", id).execute();

const presentWebhook = (webhook, oldestWaiting) => ({
  id: webhook.id,
  companyId: webhook.companyId,
  url: webhook.url,
  behind: webhook.lastSeq - webhook.afterSeq,
  behindSince: toIso(oldestWaiting?.at ?? null),
  failingSince: toIso(webhook.failingSince),
  lastError: webhook.lastError,
  skipped: webhook.skipped,
});

/** One company's, or with no `companyId` all. */
export const listWebhooks = async (db, companyId) => {
  const webhooks = await db
    .selectFrom("webhooks")
    .selectAll()
    .select(lastFeedSeq(sql.ref("webhooks.companyId")).as("lastSeq"))
    .$if(Boolean(companyId), (query) => query.where("companyId", "=", companyId))
    .orderBy("url")
    .execute();
  return Promise.all(
    webhooks.map(async (webhook) =>
      presentWebhook(webhook, await eventAfter(db, webhook.companyId, webhook.afterSeq)),
    ),
  );
};
