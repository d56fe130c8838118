import { io } from "socket.io-client";

/** One attempt. The library's own reconnection gives up after a refusal, so sync does that. */
export const connectSocket = (serverUrl, token) =>
  io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
    timeout: 10_000,
  });
