import { routesFor } from "../http/route.js";
import { integer, listOf, orNull, record, string, time } from "../http/schemas.js";
import { KEPT_DAYS, readFeed } from "./feed.js";

const Place = record(
  {},
  {
    after: {
      ...string,
      pattern: "^(|0|latest|\\d{12}-[0-9a-f]{8})$",
      description:
        "An earlier answer's `next`, or an event's `id`. `latest` skips all events so far. " +
        "Left out, the feed starts at the oldest event kept",
    },
    limit: { ...integer, minimum: 1, maximum: 1000, default: 100 },
  },
);

const FeedEvent = record({
  id: { ...string, description: "Unique, and also a cursor" },
  type: {
    ...string,
    description:
      "The socket's event name: `job:updated`, `job:cancelled`, `comment`, `comment:updated`, " +
      "`waybill:issued`, `waybill:updated`, `driver:updated`, `truck:updated`, " +
      "`company:updated` or `links:revoked`. Pass over any that you do not know",
  },
  at: time,
  jobId: orNull(string),
  driverId: orNull(string),
  truckId: orNull(string),
});

export default async (app, { readCtx }) => {
  routesFor(app, "dispatch", "Dispatch: events")(
    "GET /dispatch/events",
    {
      summary: `Every change of the last ${KEPT_DAYS} days but positions, oldest first`,
      query: Place,
      answer: record({
        events: listOf(FeedEvent),
        next: { ...string, description: "The next call's `after`, also when there are no events" },
      }),
      refusals: { 410: "cursor_expired" },
    },
    ({ caller, query }) => readFeed(readCtx(caller), query),
  );
};
