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
  const partOf = (name) => saved.get(`${name}.part`) ?? new Uint8Array();
  const files = {
    saved,
    isFull: false,
    onFinish: () => {},
    open: (native) => ({
      partSize: native((name) => partOf(name).length),
      append: native((name, bytes) => {
        const written = files.isFull ? bytes.slice(0, 1) : bytes;
        saved.set(`${name}.part`, new Uint8Array(Buffer.concat([partOf(name), written])));
        if (files.isFull) throw new Error("No space left on device");
      }),
      finish: native((name) => {
        if (!saved.has(`${name}.part`)) throw new Error("No such file");
        saved.set(name, partOf(name)).delete(`${name}.part`);
        files.onFinish(name, saved.get(name));
      }),
      list: native(() => [...saved.keys()]),
      remove: native((name) => saved.delete(name)),
      open: native((name) => saved.get(name) ?? null),
    }),
  };
  return files;
};

/**
 * `answer` is the access that the driver gives when asked. Updates stay on when the app dies, and
 * when the phone restarts, but Android then has no service for them.
 */
export const createFakeLocation = (isInFront) => {
  const location = {
    access: "granted",
    answer: "granted",
    isRunning: false,
    hasService: true,
    language: null,
    open: (native) => ({
      readAccess: native(() => location.access),
      requestAccess: native(() => void (location.access = location.answer)),
      start: native((_onFixes, language) => {
        if (!isInFront()) throw new Error("A foreground service cannot start from the background");
        Object.assign(location, { isRunning: true, hasService: true, language });
      }),
      stop: native(() => void (location.isRunning = false)),
    }),
  };
  return location;
};

/** `sounded` lists every alert so far, and `showing` holds those that are still up. */
export const createFakeAlerts = (timeline) => {
  const held = new Map();
  const sound = (alert) => {
    if (alerts.access !== "granted") return;
    alerts.sounded.push(alert);
    alerts.showing.set(alert.id, alert);
    alerts.onSound(alert);
  };
  const alerts = {
    access: "granted",
    answer: "granted",
    sounded: [],
    showing: new Map(),
    onSound: () => {},
    open: (native) => ({
      readAccess: native(() => alerts.access),
      // A phone asks once. After that only its settings can change the answer.
      requestAccess: native(() => {
        if (alerts.access === "undetermined") alerts.access = alerts.answer;
      }),
      show: native((alert) => {
        timeline.cancel(held.get(alert.id));
        if (!alert.afterSeconds) return sound(alert);
        held.set(
          alert.id,
          timeline.after(alert.afterSeconds * 1000, () => sound(alert)),
        );
      }),
      dismiss: native((id) => {
        timeline.cancel(held.get(id));
        alerts.showing.delete(id);
      }),
    }),
  };
  return alerts;
};

/** `played` lists the kinds of sound that were played once. */
export const createFakeRinger = () => {
  const ringer = {
    isRinging: false,
    played: [],
    onSound: () => {},
    open: (native) => ({
      start: native(() => void (ringer.isRinging = true)),
      stop: native(() => void (ringer.isRinging = false)),
      playOnce: native((kind) => {
        if (ringer.isRinging) return;
        ringer.played.push(kind);
        ringer.onSound({ kind });
      }),
    }),
  };
  return ringer;
};

export const createFakeDisplay = () => {
  const display = {
    isKeptAwake: false,
    open: (native) => ({ keepAwake: native((isWanted) => void (display.isKeptAwake = isWanted)) }),
  };
  return display;
};

export const createFakeBattery = () => {
  const battery = {
    isRestricted: false,
    isCharging: false,
    open: (native) => ({ isRestricted: native(() => battery.isRestricted) }),
  };
  return battery;
};
