import { WAYBILL_EXTENSIONS } from "@tow/rules";
import { isSuccess } from "../api/outcomes.js";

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
