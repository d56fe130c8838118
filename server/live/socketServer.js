import { Server } from "socket.io";
import { LIMITS } from "@tow/rules";

// Either end gives up on a silent link after the interval and the timeout together.
const QUICK_HEARTBEAT = { path: "/socket.io", pingInterval: 5000, pingTimeout: 7000 };

// A locked phone pays for each ping, and on a weak link its pong queues behind other traffic.
export const PHONE_HEARTBEAT = {
  path: "/socket.io-phone",
  pingInterval: 25_000,
  pingTimeout: 60_000,
};

/** One Socket.IO server, reached at a path for each heartbeat. It can `announce` a commit's event. */
export const createSocketServer = (app) => {
  const io = new Server({
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  });
  const engines = [PHONE_HEARTBEAT, QUICK_HEARTBEAT].map(
    (heartbeat) => io.attach(app.server, { ...heartbeat }).engine,
  );
  // Closing the transport, unlike a disconnect, tells clients to come back by themselves.
  app.addHook("preClose", async () => engines.forEach((engine) => engine.close()));
  io.announce = ({ name, payload, to }) => {
    for (const { room, except, more } of to) {
      io.local
        .to(room)
        .except(except ?? [])
        .emit(name, payload, ...more);
    }
  };
  return io;
};
