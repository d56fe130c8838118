import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { api } from "./api.js";
import { connectionSlice } from "./connection.js";
import { draftsSlice, keepDrafts } from "./drafts.js";
import { followServer } from "./live.js";
import { driversSlice, jobsSlice, positionsSlice, trucksSlice } from "./records.js";
import { shareLinksSlice } from "./shareLinks.js";
import { createTracks } from "./tracks.js";

const reducer = combineSlices(
  api,
  jobsSlice,
  driversSlice,
  trucksSlice,
  positionsSlice,
  draftsSlice,
  shareLinksSlice,
  connectionSlice,
);

/** One company's store. `follow()` keeps it up to date, and returns a function that stops that. */
export const createDeskStore = ({ dispatchKey, onRefused }) => {
  const session = { dispatchKey, onRefused, tracks: createTracks() };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: session } }).concat(api.middleware),
    devTools: false,
  });
  keepDrafts(store);
  return { store, follow: () => followServer(store, session) };
};
