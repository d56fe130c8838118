import { inPages } from "../db/pages.js";

const ORDER = ["recordedAt", "driverId", "id"];

const pointsOf = (tx, scope, { from = 0, to = Number.MAX_SAFE_INTEGER }) =>
  tx
    .selectFrom("points")
    .where((eb) => eb.and(scope))
    .where("recordedAt", ">=", from)
    .where("recordedAt", "<=", to);

/** The points of `{jobId}` or `{driverId}` within `{from?, to?}`, oldest first, in pages. */
export const trackPages = (tx, scope, span = {}) =>
  inPages((last) =>
    pointsOf(tx, scope, { ...span, from: last?.recordedAt ?? span.from })
      .selectAll()
      .$if(Boolean(last), (query) =>
        query.where((eb) =>
          eb(eb.refTuple(...ORDER), ">", eb.tuple(...ORDER.map((key) => last[key]))),
        ),
      )
      .$call((query) => ORDER.reduce((ordered, key) => ordered.orderBy(key), query)),
  );

export const isTrackLongerThan = async (tx, scope, span, count) =>
  Boolean(
    await pointsOf(tx, scope, span).select("recordedAt").limit(1).offset(count).executeTakeFirst(),
  );

export const driverTrack = async (tx, driverId, from, to, limit) => {
  const points = [];
  for await (const page of trackPages(tx, { driverId }, { from, to })) {
    if (points.push(...page) >= limit) break;
  }
  return points.slice(0, limit);
};
