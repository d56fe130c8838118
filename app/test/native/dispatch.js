import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

/** Starts the server, and resolves to its dispatcher, with a driver and a truck to use. */
export const startDispatch = async () => {
  const child = fork(path.join(path.dirname(expect.getState().testPath), "server.js"));
  const waiting = [];
  child.on("message", ({ id, answer }) => waiting[id](answer));
  const asker =
    (name) =>
    (...args) =>
      new Promise((resolve) => child.send({ id: waiting.push(resolve) - 1, name, args }));

  const scene = await asker("scene")();
  process.env.EXPO_PUBLIC_SERVER_URL = scene.url;
  return {
    ...scene,
    ...Object.fromEntries(
      ["offer", "get", "post", "waybill", "passTime"].map((name) => [name, asker(name)]),
    ),
    stop: () => {
      child.disconnect();
      return once(child, "exit");
    },
  };
};
