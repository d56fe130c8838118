const PACKET_BYTES = 1400;
// IP, TCP and TLS headers.
const PACKET_OVERHEAD_BYTES = 74;
const PROGRESS_EVERY_MS = 500;

/** What `bytes` of HTTP or WebSocket come to once they are in packets. */
const onTheWire = (bytes) => bytes + Math.ceil(bytes / PACKET_BYTES) * PACKET_OVERHEAD_BYTES;

/** One direction of a link. Transfers that overlap share its bandwidth equally, as TCP's do. */
export const createPipe = (timeline) => {
  const transfers = new Set();
  let movedAt = 0;
  let next = null;

  const bytesPerMs = ({ bitsPerSecond }) => bitsPerSecond / 8000 / transfers.size;

  const move = () => {
    for (const transfer of transfers) {
      const bytes = Math.min(transfer.left, (timeline.now() - movedAt) * bytesPerMs(transfer));
      transfer.left -= bytes;
      pipe.bytes += bytes;
    }
    movedAt = timeline.now();
  };

  const plan = () => {
    timeline.cancel(next);
    if (transfers.size === 0) return;
    const msLeft = [...transfers].map((transfer) => transfer.left / bytesPerMs(transfer));
    next = timeline.after(Math.ceil(Math.min(PROGRESS_EVERY_MS, ...msLeft)), report);
  };

  const report = () => {
    move();
    for (const transfer of [...transfers]) {
      if (transfer.left >= 1) transfer.onProgress?.(1 - transfer.left / transfer.size);
      else if (transfers.delete(transfer)) transfer.onSent();
    }
    plan();
  };

  const pipe = {
    bytes: 0,

    /** With no `bitsPerSecond` it takes no time. Returns what gives the transfer up. */
    send: (bytes, { bitsPerSecond, onSent, onProgress }) => {
      const size = onTheWire(bytes);
      if (!bitsPerSecond) {
        pipe.bytes += size;
        onSent();
        return () => {};
      }
      const transfer = { size, left: size, bitsPerSecond, onSent, onProgress };
      move();
      transfers.add(transfer);
      plan();
      return () => {
        move();
        transfers.delete(transfer);
        plan();
      };
    },
  };
  return pipe;
};
