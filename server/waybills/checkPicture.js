import { unreadable } from "./unreadable.js";

const END = Symbol("end");
const JPEG_END = 0xd9;

const hasNoLength = (marker) => marker <= 1 || (marker >= 0xd0 && marker <= 0xd8);

// Each gives where the part after the one `at` begins, or `at` until it has more bytes. Parts are
// skipped whole, because a photograph's thumbnail has an end mark of its own.
const FORMATS = {
  "image/png": {
    firstPartAt: 8,
    next: (bytes, at) => {
      if (at + 8 > bytes.length) return at;
      if (bytes.toString("latin1", at + 4, at + 8) === "IEND") return END;
      return at + 12 + bytes.readUInt32BE(at);
    },
  },
  "image/jpeg": {
    firstPartAt: 2,
    next: (bytes, at) => {
      if (at + 2 > bytes.length) return at;
      const marker = bytes[at + 1];
      if (bytes[at] !== 0xff || marker === 0xff || hasNoLength(marker)) return at + 1;
      if (marker === JPEG_END) return END;
      return at + 4 > bytes.length ? at : at + 2 + bytes.readUInt16BE(at + 2);
    },
  },
};

/** Refuses a picture that stops before its end mark. Cameras add data after it, which is fine. */
export const checkPicture = async (chunks, mimeType) => {
  const { firstPartAt, next } = FORMATS[mimeType];
  let [unread, at] = [Buffer.alloc(0), firstPartAt];
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([unread, chunk]);
    for (let to = next(bytes, at); to !== at; to = next(bytes, at)) {
      if (to === END) return;
      at = to;
    }
    [unread, at] = [bytes.subarray(at), Math.max(0, at - bytes.length)];
  }
  throw unreadable("damaged", "This picture is damaged or cut short");
};
