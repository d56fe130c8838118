import { EventEmitter } from "node:events";
import { randomUUID } from "node:crypto";
import { createFakeSocket } from "../fakes/fakeSocket.js";

const PING_MS = 5000;
const NOTICED_AFTER_MS = 7000;
const [CONNECT, EVENT, ACK] = ["0", "2", "3"];

/**
 * Joins the in-memory emitter to the local server's own Socket.IO, through the link, as the line
 * "SOCKET". Packets keep their order. One that the link would lose silences the socket for good.
 */
export const openLocalSocket = ({ timeline, server, fateOf, token }) => {
  const acknowledgements = [];
  const lastArrival = { upMs: 0, downMs: 0 };
  let isCut = false;

  const carry = (way, arrive) => {
    if (isCut) return;
    const fate = fateOf("SOCKET");
    isCut = fate.failsAtOnce || fate.losesRequest || fate.forged;
    isCut ||= way === "downMs" && fate.losesAnswer;
    if (isCut) {
      timeline.after(fate.failsAtOnce ? 1 : NOTICED_AFTER_MS, () => {
        socket.close();
        connection.close();
      });
      return;
    }
    lastArrival[way] = Math.max(lastArrival[way], timeline.now() + fate[way]);
    timeline.after(lastArrival[way] - timeline.now(), arrive);
  };

  const receive = (packet) => {
    const [, type, id, json] = packet.match(/^(\d)(\d*)(.*)$/s);
    if (type === CONNECT) socket.open();
    else if (type === EVENT) socket.emit(...JSON.parse(json));
    else if (type === ACK) acknowledgements[id](...JSON.parse(json));
    else socket.close();
  };

  // As much of an Engine.IO connection as Socket.IO uses.
  const connection = Object.assign(new EventEmitter(), {
    id: randomUUID(),
    protocol: 4,
    readyState: "open",
    request: { headers: {}, connection: {}, socket: {} },
    transport: { writable: true },
    write: (packet) => carry("downMs", () => receive(packet)),
    close: () => {
      if (connection.readyState === "closed") return;
      connection.readyState = "closed";
      server.connections.delete(connection);
      connection.emit("close", "transport close");
      carry("downMs", socket.close);
    },
  });

  const socket = createFakeSocket({
    timeline,
    onSend: (event, payload, acknowledge) => {
      const id = acknowledgements.push(acknowledge) - 1;
      const packet = `${EVENT}${id}${JSON.stringify([event, payload])}`;
      carry("upMs", () => void connection.emit("data", packet));
    },
    onHangUp: () => carry("upMs", connection.close),
  });

  const ping = () => {
    if (isCut || connection.readyState === "closed") return;
    carry("downMs", () => {});
    timeline.after(PING_MS, ping);
  };

  carry("upMs", () => {
    if (server.isDown) return connection.close();
    server.connections.add(connection);
    server.app().services.io.engine.emit("connection", connection);
    connection.emit("data", `${CONNECT}${JSON.stringify({ token })}`);
    timeline.after(PING_MS, ping);
  });
  return socket;
};
