/**
 * Runs a dispatch request's `work` as one change. With an Idempotency-Key, the answer is stored in
 * that same transaction, and a repeat gets it back.
 */
export const createIdempotent = (inCompanyTx) => (request, work) =>
  inCompanyTx(request.caller, async (ctx) => {
    const given = request.headers["idempotency-key"];
    if (!given) return work(ctx);
    const { tx, companyId, now } = ctx;
    const key = JSON.stringify([request.routeOptions.url, request.params.id, given]);
    const first = await tx
      .selectFrom("firstAnswers")
      .select("answer")
      .where((eb) => eb.and({ companyId, key }))
      .executeTakeFirst();
    if (first) return JSON.parse(first.answer);
    const answer = await work(ctx);
    await tx
      .insertInto("firstAnswers")
      .values({ companyId, key, answer: JSON.stringify(answer), createdAt: now })
      .execute();
    return answer;
  });
