import { createTurns } from "../db/turns.js";
import { unauthorized } from "../http/refusal.js";
import { parserFor } from "../http/validation.js";
import { SocketComment } from "../jobs/comments/schemas.js";
import { commentAsDriver } from "../jobs/comments/thread.js";
import { withMark } from "../live/tellDrivers.js";
import { explain, identify } from "./callers.js";

// Unlike a caller over HTTP, a socket can send on without waiting, and even refusals take time.
const MOST_REFUSED = 2000;

const parseComment = parserFor(SocketComment);

/** Returns `takeComments(socket)`, which stores and acknowledges them in the order sent. */
export const createCommentTaker = (services) => {
  const { inCompanyTx, limits, log } = services;
  const inTurn = createTurns();

  const store = async (socket, payload) => {
    const caller = (socket.data = await identify(services, socket));
    if (caller.kind !== "driver") throw unauthorized();
    const comment = parseComment(payload);
    const write = withMark((ctx) => commentAsDriver(ctx, caller, comment));
    const { answer, mark } = await inCompanyTx(caller, write);
    return { comment: answer, ...mark };
  };

  const take = async (socket, payload) => {
    await limits.spendCall(socket.data);
    return inTurn(socket.handshake.auth.token, () => store(socket, payload));
  };

  return (socket) => {
    let refused = 0;
    socket.on("comment", async (...given) => {
      const acknowledge = given.at(-1);
      const answer = await take(socket, given[0]).catch((error) => ({
        error: explain(error, log),
      }));
      if (typeof acknowledge === "function") acknowledge({ epoch: socket.data.epoch, ...answer });
      if (answer.error?.status === 429) refused += 1;
      if (refused > MOST_REFUSED) socket.conn.close();
    });
  };
};
