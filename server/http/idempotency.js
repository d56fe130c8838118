import { hash } from "node:crypto";
import { Refusal } from "./refusal.js";

const withSortedFields = (_name, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const fingerprintOf = (content) =>
  hash("sha256", JSON.stringify(content, withSortedFields), "base64url");

const mismatch = (id) =>
  new Refusal(422, "idempotency_mismatch", "This Idempotency-Key was used with another body", {
    details: { id },
  });

/**
 * Runs a dispatch request's `work` as one change. With an Idempotency-Key, the answer is stored in
 * that same transaction, and a repeat with the same `content` gets it back.
 */
export const createIdempotent =
  (inCompanyTx) =>
  (request, work, content = request.body) =>
    inCompanyTx(request.caller, async (ctx) => {
      const given = request.headers["idempotency-key"];
      if (!given) return work(ctx);
      const { tx, companyId, now } = ctx;
      const key = JSON.stringify([request.routeOptions.url, request.params.id, given]);
      const fingerprint = fingerprintOf(content);
      const first = await tx
        .selectFrom("firstAnswers")
        .selectAll()
        .where((eb) => eb.and({ companyId, key }))
        .executeTakeFirst();
      // An answer that was kept before release 3.0.0 has no fingerprint.
      if (first?.fingerprint && first.fingerprint !== fingerprint) throw mismatch(first.recordId);
      if (first) return JSON.parse(first.answer);
      const answer = await work(ctx);
      const kept = { fingerprint, recordId: answer.id, answer: JSON.stringify(answer) };
      await tx
        .insertInto("firstAnswers")
        .values({ companyId, key, ...kept, createdAt: now })
        .execute();
      return answer;
    });

/** Overwrites these fields, at any depth, in every answer that is kept about these records. */
export const amendFirstAnswers = async ({ tx, companyId }, recordIds, fields) => {
  if (recordIds.length === 0) return;
  const amend = (name, value) => (Object.hasOwn(fields, name) ? fields[name] : value);
  const kept = tx.selectFrom("firstAnswers").selectAll().where("recordId", "in", recordIds);
  for (const { key, answer } of await kept.execute()) {
    await tx
      .updateTable("firstAnswers")
      .set({ answer: JSON.stringify(JSON.parse(answer), amend) })
      .where((eb) => eb.and({ companyId, key }))
      .execute();
  }
};
