import { Refusal } from "../http/refusal.js";
import { keyRoom, sessionRoom } from "../live/rooms.js";

// Each server process counts its own.
const MOST_FOR_A_SESSION = 10;
const MOST_FOR_A_KEY = 200;

const socketsIn = ({ sockets: namespace }, room) =>
  [...(namespace.adapter.rooms.get(room) ?? [])].map((id) => namespace.sockets.get(id));

/**
 * Makes room for one more of this caller's sockets, or refuses. A phone's oldest gives way, since
 * it is most likely one that a lost signal left behind.
 */
export const makeRoomFor = (io, { kind, key, sessionId }) => {
  if (kind === "driver") {
    const sockets = socketsIn(io, sessionRoom(sessionId));
    if (sockets.length >= MOST_FOR_A_SESSION) sockets[0].disconnect(true);
  } else if (socketsIn(io, keyRoom(key.id)).length >= MOST_FOR_A_KEY) {
    throw new Refusal(429, "too_many_sockets", "This key has too many sockets open", {
      details: { limit: MOST_FOR_A_KEY },
    });
  }
};
