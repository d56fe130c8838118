import { companyByKey, driverByDataToken } from "../auth/callers.js";
import { SocketComment } from "../jobs/comments/schemas.js";
import { commentAsDriver } from "../jobs/comments/thread.js";
import { toRefusal } from "../http/errors.js";
import { Refusal, unauthorized } from "../http/refusal.js";
import { parserFor } from "../http/validation.js";
import { dispatchRoom, driverRoom, sessionRoom } from "../live/rooms.js";
import { withMark } from "../live/tellDrivers.js";
import { makeRoomFor } from "./limits.js";

const KEY_CHECK_MS = 1000;
const parseComment = parserFor(SocketComment);

/**
 * Admits drivers and dispatch to their rooms, and takes drivers' comments.
 * Returns `catchUp`, for when events or revocations may not have reached this process.
 */
export const serveSockets = (app, { io, db, inCompanyTx, now }) => {
  const desks = new Set();

  const identify = async ({ handshake: { auth } }) => {
    if (typeof auth.token !== "string") throw unauthorized();
    return driverByDataToken(db, auth.token, now()).catch((error) => {
      if (error.status === 401) return companyByKey(db, auth.token);
      throw error;
    });
  };

  const explain = (error) => {
    const { status, body } = toRefusal(error, app.log);
    return { status, ...body };
  };

  const dropIfRevoked = (socket) =>
    identify(socket).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      socket.disconnect(true);
    });

  const takeComment = async (socket, payload) => {
    const caller = (socket.data = await identify(socket));
    if (caller.kind !== "driver") throw unauthorized();
    const comment = parseComment(payload);
    const write = withMark((ctx) => commentAsDriver(ctx, caller, comment));
    const { answer, mark } = await inCompanyTx(caller, write);
    return { comment: answer, ...mark };
  };

  const admit = async (socket) => {
    socket.data = await identify(socket);
    makeRoomFor(io, socket.data);
  };

  io.use((socket, next) =>
    admit(socket).then(next, (error) => {
      const data = explain(error);
      next(Object.assign(new Error(data.message), { data }));
    }),
  );

  io.on("connection", (socket) => {
    const { kind, companyId, driverId, sessionId } = socket.data;
    if (kind === "driver") socket.join([driverRoom(driverId), sessionRoom(sessionId)]);
    if (kind === "dispatch") {
      socket.join(dispatchRoom(companyId));
      desks.add(socket);
      socket.on("disconnect", () => desks.delete(socket));
    }
    // A revocation between the check and the join would have found nobody in the room.
    dropIfRevoked(socket).catch(() => socket.conn.close());

    socket.on("comment", async (...given) => {
      const acknowledge = given.at(-1);
      const answer = await takeComment(socket, given[0]).catch((error) => ({
        error: explain(error),
      }));
      if (typeof acknowledge === "function") acknowledge({ epoch: socket.data.epoch, ...answer });
    });
  });

  // A key is rotated by the command line, which has no way to reach this process.
  const checkKeys = () => Promise.allSettled([...desks].map(dropIfRevoked));
  const keyCheck = setInterval(checkKeys, KEY_CHECK_MS).unref();

  app.addHook("preClose", async () => clearInterval(keyCheck));

  return async () => {
    for (const socket of [...io.sockets.sockets.values()]) {
      await dropIfRevoked(socket);
      socket.emit("resync");
    }
  };
};
