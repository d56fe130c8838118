import { io } from "socket.io-client";

// Opening takes four round trips: TCP, TLS, the upgrade and the token.
export const CONNECT_TIMEOUT_MS = 20_000;

/** One attempt. The library's own reconnection gives up after a refusal, so sync does that. */
export const connectSocket = (serverUrl, token) =>
  io(serverUrl, {
    // The path whose heartbeat is slow enough for a weak link and a locked phone.
    path: "/socket.io-phone/",
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
  });
