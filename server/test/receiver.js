import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/**
 * A webhook's receiver on loopback, for the length of test `t`. It keeps its `posts`, each
 * `{headers, body}`, and gives each to `answer(response)`, which a test may replace.
 */
export const startReceiver = async (t, answer = (response) => response.end()) => {
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    receiver.posts.push({ headers: request.headers, body });
    receiver.answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  const receiver = {
    url: `http://127.0.0.1:${server.address().port}/towing`,
    posts: [],
    events: () => receiver.posts.map(({ body }) => JSON.parse(body)),
    answer,
  };
  return receiver;
};
