// Keeps the app's own files, and never an API answer. The build puts `self.BUILD` above this.
const CACHE = `app-${self.BUILD.version}`;
const PAGE = self.registration.scope;
const PAGE_WAIT_MS = 3000;

self.addEventListener("install", (event) => {
  self.skipWaiting();
  const requests = [PAGE, ...self.BUILD.files].map((file) => new URL(file, PAGE));
  event.waitUntil(
    caches.open(CACHE).then((cache) => Promise.all(requests.map((url) => keep(cache, url)))),
  );
});

const fetchOurs = async (url, options) => {
  const response = await fetch(url, options);
  // A Wi-Fi sign-in page answers 200 too.
  if (!response.ok || !response.headers.has("Towing-Time")) throw new Error("Not our server");
  return response;
};

const keep = async (cache, url) => cache.put(url, await fetchOurs(url));

const dropOldBuilds = async () => {
  const old = (await caches.keys()).filter((name) => name.startsWith("app-") && name !== CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
};

self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));

const kept = (request) =>
  caches.match(request, { cacheName: CACHE, ignoreSearch: true, ignoreVary: true });

// The page comes from the network when it can, so that a new release shows at once. A script
// has its content's hash in its name, and the cache is replaced with each build.
const freshPage = async () => {
  const slow = new AbortController();
  const timer = setTimeout(() => slow.abort(), PAGE_WAIT_MS);
  const page = await fetchOurs(PAGE, { signal: slow.signal }).catch(() => kept(PAGE));
  clearTimeout(timer);
  return page;
};

const showApp = async () => {
  const [page] = await self.clients.matchAll({ type: "window" });
  await (page ? page.focus() : self.clients.openWindow(PAGE));
};

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (!request.url.startsWith(PAGE)) return;
  event.respondWith(
    request.mode === "navigate"
      ? freshPage()
      : kept(request).then((file) => file ?? fetch(request)),
  );
});
