const openCache = () => caches.open("waybills");
const addressOf = (name) => `/saved-waybills/${name}`;

// A cached answer cannot grow, so each piece of a download is its own, named by where it ends.
const ALL_PIECES = { ignoreSearch: true };
const partOf = (name) => addressOf(`${name}.part`);

const partSize = async (name) => {
  const last = (await (await openCache()).keys(partOf(name), ALL_PIECES)).at(-1);
  return last ? Number(new URL(last.url).searchParams.get("end")) : 0;
};

export const files = {
  partSize,
  append: async (name, bytes) => {
    const end = (await partSize(name)) + bytes.length;
    await (await openCache()).put(`${partOf(name)}?end=${end}`, new Response(bytes));
  },
  finish: async (name) => {
    const cache = await openCache();
    const pieces = await cache.matchAll(partOf(name), ALL_PIECES);
    const whole = new Blob(await Promise.all(pieces.map((piece) => piece.blob())));
    await cache.put(addressOf(name), new Response(whole));
    await cache.delete(partOf(name), ALL_PIECES);
  },
  list: async () => {
    const requests = await (await openCache()).keys();
    return [...new Set(requests.map(({ url }) => new URL(url).pathname.split("/").pop()))];
  },
  remove: async (name) => (await openCache()).delete(addressOf(name), ALL_PIECES),
  open: async (name) => (await (await openCache()).match(addressOf(name)))?.blob() ?? null,
};
