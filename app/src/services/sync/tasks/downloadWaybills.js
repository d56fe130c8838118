import { waybillFiled } from "../../../store/persisted/waybills.js";
import { downloadChanged } from "../../../store/runtime/live.js";
import { selectActiveJob, selectDownload, selectWaybills } from "../../../store/selectors/index.js";
import { fetchPiece, fileNameOf } from "../waybillFiles.js";

const PIECE_BYTES = { first: 32_000, least: 8000, most: 2_000_000 };
// Long enough that the round trip before each is a small loss, and short enough to lose in a break.
const PIECE_MS = 20_000;
const FASTEST_GROWTH = 8;

const selectNewestUnsaved = (state) => {
  const [newest] = selectWaybills(state, selectActiveJob(state)?.id);
  return newest && !newest.localPath ? newest : undefined;
};

const nextPieceBytes = (bytes, tookMs) => {
  const fitting = Math.round(bytes * Math.min(FASTEST_GROWTH, PIECE_MS / Math.max(tookMs, 1)));
  return Math.min(PIECE_BYTES.most, Math.max(PIECE_BYTES.least, fitting));
};

/**
 * Fetches the waybills that the driver asks for, and the newest unasked, for a roadside check with no
 * signal. A run is one piece, so that it gives way often and carries on after a break or a restart.
 */
export const downloadWaybills = ({ api, store, clock, files, wantedWaybills }) => {
  const next = () => wantedWaybills.next() ?? selectNewestUnsaved(store.getState());
  let pieceBytes = PIECE_BYTES.first;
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
    const piece = await fetchPiece({ api, files }, waybill, pieceBytes).catch(() => null);
    if (!piece) {
      pieceBytes = Math.min(pieceBytes, PIECE_BYTES.first);
      show({ state: "failed", share });
      wantedWaybills.answer(id, null);
      return false;
    }
    const { heldBytes, wasInterrupted } = piece;
    if (heldBytes < sizeBytes) {
      // The app itself cuts a call when the link changes. That is no failure, but the pace is unknown.
      pieceBytes = wasInterrupted
        ? PIECE_BYTES.first
        : nextPieceBytes(pieceBytes, clock.now() - startedAt);
      unfinishedId = id;
      show({ state: "running", share: heldBytes / sizeBytes });
      return true;
    }
    pieceBytes = PIECE_BYTES.first;
    await store.commitBestEffort(waybillFiled({ ...waybill, localPath: fileNameOf(waybill) }));
    show(null);
    wantedWaybills.answer(id, true);
    return true;
  };

  return { isDue: () => next() !== undefined, run };
};
