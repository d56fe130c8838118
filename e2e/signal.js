// Some Chromiums cut the requests of a page that is loaded offline, yet tell it that it is online.
const reportOffline = () => {
  if (!navigator.onLine) return;
  Object.defineProperty(navigator, "onLine", { value: false, configurable: true });
};

const reportOnline = () => {
  if (!Object.hasOwn(navigator, "onLine")) return;
  delete navigator.onLine;
  window.dispatchEvent(new Event("online"));
};

const scripts = new WeakMap();

/** Takes every page of a browser context off the network, through reloads too. */
export const loseSignal = async (context) => {
  if (!scripts.has(context)) scripts.set(context, await context.addInitScript(reportOffline));
  await context.setOffline(true);
};

export const regainSignal = async (context) => {
  await scripts.get(context)?.dispose();
  scripts.delete(context);
  await context.setOffline(false);
  await Promise.all(context.pages().map((page) => page.evaluate(reportOnline)));
};
