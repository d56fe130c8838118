import { Server } from "socket.io";
import { LIMITS } from "@tow/rules";

export const createSocketServer = (httpServer) =>
  new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    // A phone gives up on a silent link after the two together: 12 s.
    pingInterval: 5000,
    pingTimeout: 7000,
  });
