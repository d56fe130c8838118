import { noteIfOldApp } from "../auth/appVersions.js";
import { Refusal } from "../http/refusal.js";
import { dispatchRoom, driverRoom, keyRoom, sessionRoom } from "../live/rooms.js";
import { PHONE_HEARTBEAT } from "../live/socketServer.js";
import { explain, identify } from "./callers.js";
import { createCommentTaker } from "./comments.js";
import { makeRoomFor } from "./limits.js";

const KEY_CHECK_MS = 1000;

/**
 * Admits drivers and dispatch to their rooms, and takes drivers' comments.
 * Returns `catchUp`, for when events or revocations may not have reached this process.
 */
export const serveSockets = (app, services) => {
  const { db, io, limits, log } = services;
  const takeComments = createCommentTaker(services);
  const desks = new Set();

  const dropIfRevoked = (socket) =>
    identify(services, socket).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      socket.disconnect(true);
    });

  const admit = async (socket) => {
    socket.data = await identify(services, socket);
    await limits.spendCall(socket.data);
    if (socket.handshake.url.startsWith(PHONE_HEARTBEAT.path)) await noteIfOldApp(db, socket.data);
    makeRoomFor(io, socket.data);
  };

  io.use((socket, next) =>
    admit(socket).then(next, (error) => {
      const data = explain(error, log);
      next(Object.assign(new Error(data.message), { data }));
    }),
  );

  io.on("connection", (socket) => {
    const { kind, companyId, driverId, sessionId, key } = socket.data;
    if (kind === "driver") socket.join([driverRoom(driverId), sessionRoom(sessionId)]);
    if (kind === "dispatch") {
      socket.join([dispatchRoom(companyId), keyRoom(key.id)]);
      desks.add(socket);
      socket.on("disconnect", () => desks.delete(socket));
    }
    // A revocation between the check and the join would have found nobody in the room.
    dropIfRevoked(socket).catch(() => socket.conn.close());
    takeComments(socket);
  });

  // A key can be revoked by the command line, which has no way to reach this process.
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
