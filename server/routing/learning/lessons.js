import { promisify } from "node:util";
import zlib from "node:zlib";
import { LRUCache } from "lru-cache";
import { nextSeq } from "../../db/companyTx.js";
import { inPages } from "../../db/pages.js";
import { pushRecent } from "../statistics.js";
import { beforeLearning, undo } from "./hindsight.js";
import { learn } from "./learn.js";
import { openLesson, packLesson } from "./lesson.js";
import { fromFirstRelease } from "./outline.js";

const COMPANIES_CACHED = 100;
const SAVE_EVERY = 200;
const CHANGES_KEPT = 100;
// Few enough to learn in a few milliseconds, before other requests get their turn.
const PAGE_ROWS = 4;

const [gzip, gunzip] = [zlib.gzip, zlib.gunzip].map(promisify);

export const addObservation = async ({ tx, companyId, now }, observation) => {
  const seq = await nextSeq(tx, "observations", { companyId });
  const row = { companyId, seq, receivedAt: now, body: JSON.stringify(observation) };
  await tx.insertInto("observations").values(row).execute();
};

const readObservation = (body) => {
  const observation = JSON.parse(body);
  for (const example of observation.examples) {
    if (!example.outline.roads) example.outline = fromFirstRelease(example.outline);
  }
  return observation;
};

/**
 * Each company's lesson. Every server process learns the same stored observations in the same order,
 * and so gives the same estimates. A copy is saved now and then, for a process to start from.
 */
export const createLessons = ({ db, inCompanyTx }) => {
  const companies = new LRUCache({ max: COMPANIES_CACHED, memoMethod: () => ({}) });

  const load = async (companyId) => {
    const saved = await db
      .selectFrom("lessons")
      .selectAll()
      .where("companyId", "=", companyId)
      .executeTakeFirst();
    const lesson = openLesson(saved && { notes: saved.notes, tables: await gunzip(saved.tables) });
    return { lesson, changes: [], savedSeq: lesson.seq };
  };

  const catchUp = async (company, companyId, lastSeq) => {
    // What a process has missed for this long may be in the saved copy only.
    if (!company.lesson || lastSeq - company.lesson.seq > SAVE_EVERY) {
      Object.assign(company, await load(companyId));
    }
    const { lesson, changes } = company;
    const unlearned = () =>
      db
        .selectFrom("observations")
        .selectAll()
        .where("companyId", "=", companyId)
        .where("seq", ">", lesson.seq)
        .orderBy("seq");
    for await (const page of inPages(unlearned, PAGE_ROWS)) {
      for (const { seq, receivedAt, body } of page) {
        const observation = readObservation(body);
        pushRecent(changes, { receivedAt, ...beforeLearning(lesson, observation) }, CHANGES_KEPT);
        learn(lesson, observation);
        lesson.seq = seq;
      }
    }
  };

  const upToDate = async (companyId) => {
    const company = companies.memo(companyId);
    const seq = (await nextSeq(db, "observations", { companyId })) - 1;
    while (!company.lesson || company.lesson.seq < seq) {
      company.catchingUp ??= catchUp(company, companyId, seq).finally(
        () => delete company.catchingUp,
      );
      await company.catchingUp;
    }
    return company;
  };

  return {
    latest: async (companyId) => (await upToDate(companyId)).lesson,

    /** Resolves to `read(lesson)`, for the lesson as it was at `time`. */
    asOf: async (companyId, time, read) => {
      const { lesson, changes } = await upToDate(companyId);
      return read(
        undo(
          lesson,
          changes.filter(({ receivedAt }) => receivedAt > time),
        ),
      );
    },

    /** Saves a copy if one is due, and drops the observations that no process needs any more. */
    save: async (companyId) => {
      const company = await upToDate(companyId);
      const { seq } = company.lesson;
      if (company.savedSeq > 0 && seq - company.savedSeq < SAVE_EVERY) return;
      company.savedSeq = seq;
      const { notes, tables } = packLesson(company.lesson);
      const copy = { seq, notes, tables: await gzip(tables, { level: 1 }) };
      await inCompanyTx({ companyId }, async ({ tx }) => {
        await tx
          .insertInto("lessons")
          .values({ companyId, ...copy })
          .onConflict((clash) =>
            clash.column("companyId").doUpdateSet(copy).where("lessons.seq", "<", seq),
          )
          .execute();
        await tx
          .deleteFrom("observations")
          .where("companyId", "=", companyId)
          .where("seq", "<", seq - 2 * SAVE_EVERY)
          .execute();
      });
    },
  };
};
