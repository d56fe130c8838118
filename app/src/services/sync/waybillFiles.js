import { WAYBILL_EXTENSIONS } from "@tow/rules";
import { isSuccess } from "../api/outcomes.js";

const PIECE_BYTES = { first: 32_000, least: 8000, most: 2_000_000 };
// Long enough that the round trip before each is a small loss, and short enough to give way often.
const PIECE_MS = 20_000;
const FASTEST_GROWTH = 8;

/**
 * Sizes a download's pieces. A break loses the one under way, so that is at most a third of the
 * file, and after a break a third of what has come since. All the losses then add up to less than the file.
 */
export const createPieceSizer = () => {
  let bytes = PIECE_BYTES.first;
  let bytesSinceBreak = Infinity;

  return {
    next: (sizeBytes) => {
      const stake = Math.min(Math.max(sizeBytes / 3, PIECE_BYTES.first), bytesSinceBreak / 3);
      bytes = Math.ceil(Math.max(PIECE_BYTES.least, Math.min(bytes, stake, PIECE_BYTES.most)));
      return bytes;
    },
    arrived: (tookMs) => {
      bytesSinceBreak += bytes;
      bytes *= Math.min(FASTEST_GROWTH, PIECE_MS / Math.max(tookMs, 1));
    },
    lost: () => void (bytesSinceBreak = 0),
  };
};

export const fileNameOf = ({ id, mimeType }) => `${id}.${WAYBILL_EXTENSIONS[mimeType]}`;

/**
 * Adds up to `pieceBytes` to the part of the file that is on the phone, and gives it its name once it
 * is whole. Resolves to `{heldBytes, wasInterrupted}`, or to null if the piece could not be fetched.
 */
export const fetchPiece = async ({ api, files }, waybill, pieceBytes) => {
  const { id, sizeBytes } = waybill;
  const name = fileNameOf(waybill);
  let heldBytes = await files.partSize(name);
  if (heldBytes === 0 && (await files.open(name))) return { heldBytes: sizeBytes };

  if (heldBytes < sizeBytes) {
    const end = Math.min(sizeBytes, heldBytes + pieceBytes);
    const options = {
      responseType: "arraybuffer",
      headers: { Range: `bytes=${heldBytes}-${end - 1}` },
    };
    const outcome = await api.request(`GET /waybills/${id}/file`, options);
    if (outcome.wasInterrupted) return { heldBytes, wasInterrupted: true };
    if (!isSuccess(outcome)) return null;
    const bytes = new Uint8Array(outcome.data);
    // A proxy may drop the range, and send the whole file.
    const isWhole = bytes.length === sizeBytes;
    if (!isWhole && bytes.length !== end - heldBytes) return null;
    await files.append(name, isWhole ? bytes.subarray(heldBytes) : bytes);
    heldBytes = isWhole ? sizeBytes : end;
  }
  if (heldBytes === sizeBytes) await files.finish(name);
  return { heldBytes };
};
