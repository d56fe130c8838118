/**
 * The store as one session sees it. Once `isClosed()`, nothing that arrives late has any effect.
 * `dispatch` is for the runtime slices, and the two commits for the persisted ones.
 */
export const scopeStore = ({ store, persistence, isClosed }) => ({
  getState: store.getState,
  subscribe: store.subscribe,
  dispatch: (action) => isClosed() || store.dispatch(action),
  // A tap is kept even if the session ends under it: the storage is still that driver's.
  commit: persistence.commit,
  /** Resolves to whether all that is shown, and could not be fetched again, has been written. */
  flush: () =>
    persistence.commit([]).then(
      () => true,
      () => false,
    ),
  commitBestEffort: (change) => persistence.commitBestEffort(() => !isClosed() && change),
});
