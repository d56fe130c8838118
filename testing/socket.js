import { io } from "socket.io-client";

export const PHONE_PATH = "/socket.io-phone/";

export const openSocket = (url, token, path) =>
  new Promise((resolve, reject) => {
    const options = { auth: { token }, transports: ["websocket"], reconnection: false };
    const socket = io(url, { ...options, path, forceNew: true });
    socket.once("connect", () => resolve(socket)).once("connect_error", reject);
  });

/** Resolves to the first truthy result of `look`, which is tried until the time is up. */
export const eventually = async (look, what = look.toString(), withinMs = 20_000) => {
  const deadline = Date.now() + withinMs;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) return found;
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  throw new Error(`Gave up waiting for ${what}`);
};

/** The Socket.IO server at each address that this process serves. */
export const socketServers = new Map();

// On PostgreSQL a position reaches even this server's sockets only once it is published, in its turn.
const sendPendingEvents = (url) =>
  socketServers
    .get(url)
    ?.sockets.adapter.broadcast({ data: [] }, { rooms: new Set(["nobody"]), except: new Set() });

/** The socket of a signed-in driver or of dispatch, which keeps what it hears, "disconnect" too. */
export const listen = async (url, { dataToken, dispatchKey }) => {
  await sendPendingEvents(url);
  const socket = await openSocket(url, dataToken ?? dispatchKey);
  const heard = [];
  const marks = [];
  const keep = (event, payload, mark) => {
    heard.push({ event, payload });
    if (mark) marks.push({ event, ...mark });
  };
  socket.onAny(keep).on("disconnect", (reason) => keep("disconnect", reason));
  return {
    socket,
    /** Each of a driver's numbered events so far, as `{event, epoch, syncVersion}`. */
    marks,
    /** Takes the first such event that has not been taken yet, and waits for one if need be. */
    next: async (event, matches = () => true) => {
      const find = () => heard.find((entry) => entry.event === event && matches(entry.payload));
      const entry = await eventually(find, event);
      heard.splice(heard.indexOf(entry), 1);
      return entry.payload;
    },
    /** Takes the names of all that is left. The round trip lets events under way arrive first. */
    rest: async () => {
      await sendPendingEvents(url);
      await socket.emitWithAck("comment", {});
      return heard.splice(0).map(({ event }) => event);
    },
  };
};
