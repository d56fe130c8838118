import { EventEmitter } from "node:events";

/**
 * An in-memory emitter with the socket's event names. The far end calls `open`, `close` and `emit`,
 * and is given `onSend(event, payload, acknowledge)` and `onHangUp()`.
 */
export const createFakeSocket = ({ timers, onSend = () => {}, onHangUp = () => {} }) => {
  const unacknowledged = new Set();
  let isOver = false;

  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    /** The library's manager, which tells of each "ping" from the server. */
    io: new EventEmitter(),

    open: () => {
      if (isOver) return;
      socket.connected = true;
      socket.emit("connect");
    },

    close: () => {
      if (isOver) return;
      const event = socket.connected ? "disconnect" : "connect_error";
      isOver = true;
      socket.connected = false;
      unacknowledged.forEach((fail) => fail());
      socket.emit(event);
    },

    disconnect: () => {
      if (!isOver) onHangUp();
      socket.close();
    },

    timeout: (ms) => ({
      emitWithAck: (event, payload) =>
        new Promise((resolve, reject) => {
          const fail = () => reject(new Error("No acknowledgement"));
          unacknowledged.add(fail);
          timers.setTimeout(fail, ms);
          onSend(event, payload, resolve);
        }),
    }),
  });
  return socket;
};
