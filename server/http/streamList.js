import { Readable } from "node:stream";

async function* jsonList(pages, present, [before, after] = ["", ""]) {
  let opening = `${before}[`;
  for await (const page of pages) {
    yield opening + JSON.stringify(page.map(present)).slice(1, -1);
    opening = ",";
  }
  yield `${opening === "," ? "" : opening}]${after}`;
}

const streamJson = (reply, text) =>
  reply.type("application/json; charset=utf-8").send(Readable.from(text, { objectMode: false }));

/**
 * Answers with one JSON list, a page at a time. No page may be empty. The route's schema does not
 * filter a stream, so `present` must name each field.
 */
export const streamList = (reply, pages, present) => streamJson(reply, jsonList(pages, present));

/** As `streamList`, where the list is the field `name` of an object that also has `fields`. */
export const streamListIn = (reply, fields, name, pages, present) => {
  const before = JSON.stringify({ ...fields, [name]: [] }).slice(0, -"[]}".length);
  return streamJson(reply, jsonList(pages, present, [before, "}"]));
};
