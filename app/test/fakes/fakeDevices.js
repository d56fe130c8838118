// The parts of a phone that outlive the app. Each has `open(native)`, which gives the app its calls.

/** The keychain, which throws while the phone is locked. */
export const createFakeTokenStore = () => {
  const unlocked =
    (work) =>
    (...args) => {
      if (tokenStore.isLocked) throw new Error("User interaction is not allowed");
      return work(...args);
    };
  const tokenStore = {
    text: null,
    isLocked: false,
    tokens: () => JSON.parse(tokenStore.text),
    open: (native) => ({
      read: native(unlocked(tokenStore.tokens)),
      write: native(unlocked((tokens) => void (tokenStore.text = JSON.stringify(tokens)))),
      clear: native(unlocked(() => void (tokenStore.text = null))),
    }),
  };
  return tokenStore;
};

export const createFakeFiles = () => {
  const saved = new Map();
  const files = {
    saved,
    isFull: false,
    open: (native) => ({
      save: async (name, bytes) => {
        await native(() => {
          saved.set(`${name}.part`, files.isFull ? bytes.slice(0, 1) : bytes);
          if (files.isFull) throw new Error("No space left on device");
        })();
        await native(() => saved.delete(`${name}.part`) && saved.set(name, bytes))();
      },
      list: native(() => [...saved.keys()]),
      remove: native((name) => saved.delete(name)),
      open: native((name) => saved.get(name) ?? null),
    }),
  };
  return files;
};

/** `answer` is the access that the driver gives when asked. Updates stay on when the app dies. */
export const createFakeLocation = (isInFront) => {
  const location = {
    access: "granted",
    answer: "granted",
    isRunning: false,
    open: (native) => ({
      readAccess: native(() => location.access),
      requestAccess: native(() => void (location.access = location.answer)),
      start: native(() => {
        if (!isInFront()) throw new Error("A foreground service cannot start from the background");
        location.isRunning = true;
      }),
      stop: native(() => void (location.isRunning = false)),
    }),
  };
  return location;
};

/** `sounded` lists every alert so far, and `showing` holds those that are still up. */
export const createFakeAlerts = () => {
  const sounded = [];
  const showing = new Map();
  return {
    sounded,
    showing,
    open: (native) => ({
      requestAccess: native(() => {}),
      show: native((alert) => sounded.push(alert) && showing.set(alert.id, alert)),
      dismiss: native((id) => showing.delete(id)),
    }),
  };
};
