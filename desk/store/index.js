import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { api } from "./api.js";
import { draftsSlice, jobsSlice, linkSlice, positionsSlice, unreadSlice } from "./records.js";

/** `session` is `{dispatchKey, onRefused}`. */
export const createDeskStore = (session) =>
  configureStore({
    reducer: combineSlices(api, jobsSlice, positionsSlice, draftsSlice, unreadSlice, linkSlice),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: session } }).concat(api.middleware),
    devTools: false,
  });
