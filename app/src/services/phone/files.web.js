const openCache = () => caches.open("waybills");
const addressOf = (name) => `/saved-waybills/${name}`;

export const files = {
  save: async (name, bytes) => (await openCache()).put(addressOf(name), new Response(bytes)),
  list: async () => (await (await openCache()).keys()).map(({ url }) => url.split("/").pop()),
  remove: async (name) => (await openCache()).delete(addressOf(name)),
  open: async (name) => (await (await openCache()).match(addressOf(name)))?.blob() ?? null,
};
