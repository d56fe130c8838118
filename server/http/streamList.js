import { Readable } from "node:stream";

async function* jsonList(pages, present) {
  let opening = "[";
  for await (const page of pages) {
    yield opening + JSON.stringify(page.map(present)).slice(1, -1);
    opening = ",";
  }
  yield opening === "[" ? "[]" : "]";
}

/**
 * Answers with one JSON list, a page at a time. No page may be empty. The route's schema does not
 * filter a stream, so `present` must name each field.
 */
export const streamList = (reply, pages, present) =>
  reply
    .type("application/json; charset=utf-8")
    .send(Readable.from(jsonList(pages, present), { objectMode: false }));
