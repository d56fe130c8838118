// Runs in the phone's frame before the app, and stands in for a phone's receiver and radio.
// Their state is the demo page's, so it outlasts a reload of the frame.
(() => {
  const phone = window.parent.demoPhone;
  if (!phone) return location.replace("/");

  const alive = new AbortController();
  window.addEventListener("pagehide", () => alive.abort());
  const onPhone = (name, listener) =>
    phone.addEventListener(name, listener, { signal: alive.signal });
  const define = (name, get) => Object.defineProperty(navigator, name, { get });

  const fix = () => ({ coords: { ...phone.coords }, timestamp: Date.now() });
  const watchers = new Map();
  let lastWatch = 0;
  const geolocation = {
    getCurrentPosition: (deliver) => {
      phone.allowLocation();
      setTimeout(() => deliver(fix()));
    },
    watchPosition: (deliver) => {
      const id = (lastWatch += 1);
      watchers.set(id, deliver);
      setTimeout(() => watchers.get(id)?.(fix()));
      return id;
    },
    clearWatch: (id) => watchers.delete(id),
  };
  define("geolocation", () => geolocation);
  onPhone("fix", () => watchers.forEach((deliver) => deliver(fix())));

  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (asked) =>
    asked.name === "geolocation"
      ? Object.assign(new EventTarget(), { state: phone.isLocationAllowed ? "granted" : "prompt" })
      : query(asked);

  // The simulated phone has allowed notifications, so the real browser is never asked to.
  window.Notification = { permission: "granted", requestPermission: async () => "granted" };
  if (navigator.serviceWorker)
    ServiceWorkerRegistration.prototype.showNotification = async () => {};

  // The app's own files are on a real phone already, so they need no signal.
  const isCutOff = (address) => {
    const { protocol, pathname } = new URL(address, location.href);
    return !phone.hasSignal && protocol.startsWith("http") && !pathname.startsWith("/app/");
  };

  const realFetch = window.fetch;
  window.fetch = (input, options) =>
    isCutOff(input.url ?? input)
      ? Promise.reject(new TypeError("Failed to fetch"))
      : realFetch(input, options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, address, ...rest) {
      this.address = address;
      super.open(method, address, ...rest);
    }

    send(body) {
      if (isCutOff(this.address)) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent("error")));
        return;
      }
      super.send(body);
    }
  };

  const sockets = new Set();
  window.WebSocket = class extends WebSocket {
    constructor(...options) {
      super(...options);
      sockets.add(this);
      this.addEventListener("close", () => sockets.delete(this));
      if (!phone.hasSignal) this.close();
    }
  };

  define("onLine", () => phone.hasSignal);
  onPhone("signal", () => {
    if (!phone.hasSignal) sockets.forEach((socket) => socket.close());
    window.dispatchEvent(new Event(phone.hasSignal ? "online" : "offline"));
  });
})();
