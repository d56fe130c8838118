import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import pLimit from "p-limit";
import { diskFull } from "../http/refusal.js";

const PIECE_BYTES = 256 * 1024;
// A file never takes the last of the disk, which steps and points need more.
const SPARE_BYTES = 16 * 1024 * 1024;

/** Every piece is the same buffer, so each must be used before the next is asked for. */
async function* inPieces(chunks) {
  const piece = Buffer.alloc(PIECE_BYTES);
  let filled = 0;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      const count = chunk.copy(piece, filled, taken);
      taken += count;
      filled = (filled + count) % PIECE_BYTES;
      if (filled === 0) yield piece;
    }
  }
  if (filled > 0) yield piece.subarray(0, filled);
}

/**
 * Waybill files, kept in the database so that one backup holds everything. They move a piece at a
 * time, with other requests between the pieces, so many large ones take little memory and stall
 * nothing. A file is an upload until `keepUpload`, and uploads that are left over are discarded.
 */
export const createWaybillFiles = ({ db, now, freeBytes, giveWay }) => {
  const oneAtATime = pLimit(1);
  const inTurn = (query) =>
    oneAtATime(async () => {
      await nextTurn();
      await giveWay();
      return query.executeTakeFirst();
    });
  const piecesOf = (waybillId) => db.selectFrom("waybillPieces").where("waybillId", "=", waybillId);

  const discard = async (waybillId) => {
    const upload = (query) => query.where("waybillId", "=", waybillId);
    if (!(await upload(db.selectFrom("waybillUploads")).selectAll().executeTakeFirst())) return;
    for (const { start } of await piecesOf(waybillId).select("start").execute()) {
      await inTurn(upload(db.deleteFrom("waybillPieces")).where("start", "=", start));
    }
    await upload(db.deleteFrom("waybillUploads")).execute();
  };

  return {
    /** Stores `chunks`, and runs `work({id, sizeBytes})`, which may keep them. */
    withUpload: async (chunks, work) => {
      const waybillId = randomUUID();
      await db.insertInto("waybillUploads").values({ waybillId, startedAt: now() }).execute();
      try {
        let start = 0;
        for await (const bytes of inPieces(chunks)) {
          if (freeBytes() < SPARE_BYTES) throw diskFull();
          await inTurn(db.insertInto("waybillPieces").values({ waybillId, start, bytes }));
          start += bytes.length;
        }
        return await work({ id: waybillId, sizeBytes: start });
      } finally {
        // If this fails too, the housekeeping does it later.
        await discard(waybillId).catch(() => {});
      }
    },

    /** Yields a file's bytes from `start` to `end`, both included. */
    async *read(waybillId, { start, end }) {
      for (let at = start; at <= end;) {
        const holding = piecesOf(waybillId).where("start", "<=", at).orderBy("start", "desc");
        const piece = await inTurn(holding.select(["start", "bytes"]).limit(1));
        const bytes = piece?.bytes.subarray(at - piece.start, end + 1 - piece.start);
        if (!bytes?.length) throw new Error(`Waybill ${waybillId} has no byte ${at}`);
        yield bytes;
        at += bytes.length;
      }
    },

    discardStartedBefore: async (time) => {
      const left = db.selectFrom("waybillUploads").selectAll().where("startedAt", "<", time);
      for (const { waybillId } of await left.execute()) await discard(waybillId);
    },
  };
};

/** Makes an upload a waybill's file, in the transaction that issues the waybill. */
export const keepUpload = (tx, waybillId) =>
  tx
    .deleteFrom("waybillUploads")
    .where("waybillId", "=", waybillId)
    .returningAll()
    .executeTakeFirstOrThrow();
