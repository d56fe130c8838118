import { createSlice } from "@reduxjs/toolkit";
import { connected } from "./connection.js";

/** By job, the last thing that happened to its customer's links: `{news, link?}`. */
export const shareLinksSlice = createSlice({
  name: "shareLinks",
  initialState: {},
  reducers: {
    linkMade: (links, { payload: { jobId, link, isCopied } }) => {
      links[jobId] = { link, news: isCopied ? "copied" : "notCopied" };
    },
    linksRevoked: (links, { payload: { jobId } }) => {
      links[jobId] = { news: "revoked" };
    },
  },
  // A colleague may have revoked them while this desk was cut off.
  extraReducers: (builder) => builder.addCase(connected, () => ({})),
});

export const { linkMade, linksRevoked } = shareLinksSlice.actions;
