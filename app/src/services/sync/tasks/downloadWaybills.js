import { waybillFiled } from "../../../store/persisted/waybills.js";
import { downloadChanged } from "../../../store/runtime/live.js";
import { selectActiveJob, selectDownload, selectWaybills } from "../../../store/selectors/index.js";
import { createPieceSizer, fetchPiece, fileNameOf } from "../waybillFiles.js";

const selectNewestUnsaved = (state) => {
  const [newest] = selectWaybills(state, selectActiveJob(state)?.id);
  return newest && !newest.localPath ? newest : undefined;
};

/**
 * Fetches the waybills that the driver asks for, and the newest unasked, for a roadside check with no
 * signal. A run is one piece, so that it gives way often and carries on after a break or a restart.
 */
export const downloadWaybills = ({ api, store, clock, files, wantedWaybills }) => {
  const next = () => wantedWaybills.next() ?? selectNewestUnsaved(store.getState());
  let pieces = createPieceSizer();
  let unfinishedId = null;

  const run = async () => {
    const waybill = next();
    const { id, sizeBytes } = waybill;
    // One that a newer or a wanted one has overtaken no longer counts as running.
    if (unfinishedId && unfinishedId !== id) {
      store.dispatch(downloadChanged({ id: unfinishedId, progress: null }));
    }
    unfinishedId = null;
    const show = (progress) => store.dispatch(downloadChanged({ id, progress }));
    const share = selectDownload(store.getState(), id)?.share ?? 0;
    show({ state: "running", share });

    const startedAt = clock.now();
    const piece = await fetchPiece({ api, files }, waybill, pieces.next(sizeBytes)).catch(
      () => null,
    );
    if (!piece) {
      pieces.lost();
      show({ state: "failed", share });
      wantedWaybills.answer(id, null);
      return false;
    }
    const { heldBytes, wasInterrupted } = piece;
    if (heldBytes < sizeBytes) {
      // The app itself cuts a call when the link changes. That is no failure for the driver to see.
      if (wasInterrupted) pieces.lost();
      else pieces.arrived(clock.now() - startedAt);
      unfinishedId = id;
      show({ state: "running", share: heldBytes / sizeBytes });
      return true;
    }
    pieces = createPieceSizer();
    await store.commitBestEffort(waybillFiled({ ...waybill, localPath: fileNameOf(waybill) }));
    show(null);
    wantedWaybills.answer(id, true);
    return true;
  };

  return { isDue: () => next() !== undefined, run };
};
