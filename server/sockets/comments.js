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

  return (socket) => {
    let refused = 0;
    // A refusal waits its turn too, since a burst's acknowledgements would add up.
    const take = async (payload) => {
      const refusal = await limits.spendCall(socket.data).then(
        () => null,
        (error) => error,
      );
      if (refusal && ++refused > MOST_REFUSED) socket.conn.close();
      return inTurn(socket.handshake.auth.token, () =>
        refusal ? Promise.reject(refusal) : store(socket, payload),
      );
    };

    socket.on("comment", async (...given) => {
      const acknowledge = given.at(-1);
      const answer = await take(given[0]).catch((error) => ({ error: explain(error, log) }));
      if (typeof acknowledge === "function") acknowledge({ epoch: socket.data.epoch, ...answer });
    });
  };
};
