import { EventEmitter } from "node:events";
import { randomUUID } from "node:crypto";
import { PHONE_HEARTBEAT } from "../../../server/live/socketServer.js";
import { CONNECT_TIMEOUT_MS } from "../../src/services/api/socket.js";
import { createFakeSocket } from "../fakes/fakeSocket.js";

const [CONNECT, EVENT, ACK] = ["0", "2", "3"];
const FRAME_BYTES = 7;
// TCP, TLS with its certificates, and the upgrade to a WebSocket.
const HANDSHAKE = { roundTrips: 3, upBytes: 900, downBytes: 4500 };

const isLost = (fate, way) =>
  fate.failsAtOnce || fate.losesRequest || fate.forged || (way === "down" && fate.losesAnswer);

/**
 * Joins the in-memory emitter to the local server's own Socket.IO, through the link, as the line
 * "SOCKET". Packets keep their order. One that the link would lose silences the socket for good:
 * the server notices by its heartbeat, and the phone only when its own `timers` run.
 */
export const openLocalSocket = ({ timeline, server, link, fateOf, token, timers }) => {
  const { pingInterval, pingTimeout } = PHONE_HEARTBEAT;
  const acknowledgements = [];
  const lanes = { up: { waiting: [], arrivesAt: 0 }, down: { waiting: [], arrivesAt: 0 } };
  let isCut = false;
  let silence = null;
  let pongDeadline = null;

  const sendNext = (way) => {
    const lane = lanes[way];
    const [{ bytes, fate, arrive }] = lane.waiting;
    const onSent = () => {
      lane.arrivesAt = Math.max(lane.arrivesAt, timeline.now() + fate[`${way}Ms`]);
      timeline.after(lane.arrivesAt - timeline.now(), arrive);
      lane.waiting.shift();
      if (lane.waiting.length > 0) sendNext(way);
    };
    link[way].send(bytes + FRAME_BYTES, { bitsPerSecond: fate.bitsPerSecond, onSent });
  };

  const carry = (way, bytes, arrive, fate = isCut || fateOf("SOCKET")) => {
    if (isCut) return;
    isCut = isLost(fate, way);
    // With no network at all, the system closes the socket.
    if (fate.failsAtOnce) timeline.after(1, socket.close);
    if (!isCut && lanes[way].waiting.push({ bytes, fate, arrive }) === 1) sendNext(way);
  };

  const expectWordWithin = (ms) => {
    timers.clearTimeout(silence);
    silence = timers.setTimeout(socket.disconnect, ms);
  };

  const receive = (packet) => {
    const [, type, id, json] = packet.match(/^(\d)(\d*)(.*)$/s);
    link.onReceive(packet);
    expectWordWithin(pingInterval + pingTimeout);
    if (type === CONNECT) socket.open();
    else if (type === EVENT) socket.emit(...JSON.parse(json));
    else if (type === ACK) acknowledgements[id](...JSON.parse(json));
    else socket.close();
  };

  const toServer = (packet, fate) =>
    carry("up", Buffer.byteLength(packet), () => void connection.emit("data", packet), fate);

  // As much of an Engine.IO connection as Socket.IO uses.
  const connection = Object.assign(new EventEmitter(), {
    id: randomUUID(),
    protocol: 4,
    readyState: "open",
    request: { url: PHONE_HEARTBEAT.path, headers: {}, connection: {}, socket: {} },
    transport: { writable: true },
    write: (packet) => carry("down", Buffer.byteLength(packet), () => receive(packet)),
    close: () => {
      if (connection.readyState === "closed") return;
      connection.readyState = "closed";
      server.connections.delete(connection);
      connection.emit("close", "transport close");
      carry("down", 0, socket.close);
    },
  });

  const socket = createFakeSocket({
    timers,
    onSend: (event, payload, acknowledge) => {
      const id = acknowledgements.push(acknowledge) - 1;
      toServer(`${EVENT}${id}${JSON.stringify([event, payload])}`);
    },
    onHangUp: () => carry("up", 0, connection.close),
  });

  const pong = () => {
    timeline.cancel(pongDeadline);
    timeline.after(pingInterval, ping);
  };

  const ping = () => {
    if (connection.readyState === "closed") return;
    pongDeadline = timeline.after(pingTimeout, connection.close);
    const fate = fateOf("SOCKET");
    const answer = () => {
      expectWordWithin(pingInterval + pingTimeout);
      carry("up", 0, pong, fate);
      if (socket.connected) socket.io.emit("ping");
    };
    carry("down", 0, answer, fate);
  };

  const fate = fateOf("SOCKET");
  const accept = () => {
    if (server.isDown || connection.readyState === "closed") return connection.close();
    server.connections.add(connection);
    server.app().services.io.engine.emit("connection", connection);
    timeline.after(pingInterval, ping);
    const join = () => {
      expectWordWithin(pingInterval + pingTimeout);
      toServer(`${CONNECT}${JSON.stringify({ token })}`, fate);
    };
    carry("down", 0, join, fate);
  };
  const earlierTripsMs = (HANDSHAKE.roundTrips - 1) * (fate.upMs + fate.downMs);
  const upgrade = () =>
    carry("up", HANDSHAKE.upBytes, accept, { ...fate, upMs: fate.upMs + earlierTripsMs });
  carry("down", HANDSHAKE.downBytes, upgrade, { ...fate, downMs: 0 });
  expectWordWithin(CONNECT_TIMEOUT_MS);
  return Object.assign(socket, { isCut: () => isCut });
};
