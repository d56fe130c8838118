import { isSuccess } from "../../api/outcomes.js";

/** Fetches what the web build's street map asks for, when nothing else needs the link. */
export const fetchMapData = ({ api, wantedMapData }) => ({
  isDue: () => wantedMapData.next() !== undefined,
  run: async () => {
    const path = wantedMapData.next();
    const outcome = await api.request(`GET ${path}`, { isCacheable: true });
    wantedMapData.answer(path, isSuccess(outcome) ? outcome.data : null);
    // The map asks again by itself, so a failure needs no backoff here.
    return true;
  },
});
