import { createFakeTimers } from "./fakeTimers.js";

const never = () => new Promise(() => {});

/**
 * One life of the app. It can be killed before and after each thing that it asks of the phone or
 * the network. From then on none of its calls takes effect or returns, which covers a kill at any
 * await. `atEachAwait` is called at each of those moments, and may kill it.
 */
export const createFakeProcess = ({ timeline, link, nativeMs, atEachAwait }) => {
  const timers = createFakeTimers(timeline);
  const sockets = [];
  let isAlive = true;

  const survives = () => {
    if (isAlive) atEachAwait();
    return isAlive;
  };

  const mortal =
    (work) =>
    async (...args) => {
      if (!survives()) return never();
      return (async () => work(...args))().finally(() => survives() || never());
    };

  return {
    timers,
    adapter: mortal(link.adapter),

    /** Wraps each thing that the phone does in one go. */
    native: (work) => {
      const act = mortal(work);
      return (...args) => {
        const ms = nativeMs();
        return ms > 0 ? timeline.wait(ms).then(() => act(...args)) : act(...args);
      };
    },

    openSocket: (token) => {
      const socket = link.openSocket(token, timers);
      if (isAlive) sockets.push(socket);
      else socket.disconnect();
      return socket;
    },

    kill: () => {
      isAlive = false;
      timers.setRunning(false);
      sockets.forEach((socket) => socket.removeAllListeners().disconnect());
    },
  };
};
