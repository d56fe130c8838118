import { setTimeout as sleep } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { MINUTE_MS } from "../../http/times.js";
import { learnBoth } from "./learn.js";
import { LESSON_VERSION, newLessons, packLessons, unpackLessons } from "./lesson.js";
import {
  deleteObservations,
  emptyObservations,
  lastObservedBefore,
  newestOf,
  readObservations,
} from "./observations.js";

const COMPANIES_CACHED = 50;
// The saved copy stays this far behind, so that the legs since can be learned again once amended.
const OPEN_LEGS = 100;
const SAVE_EVERY = 200;
const LEGS_KEPT = 2000;
// A phone gives up after 3 s. By then it gets what has been learned so far.
const LONGEST_WAIT_MS = 2000;
// However many of a company's legs are amended, learning again takes this share of a minute at most.
const RELEARNING_SHARE = 0.05;

/**
 * Each company's lessons. Every server process learns the same stored observations in the same order,
 * and so gives the same estimates. A copy is saved now and then, for a process to start from.
 */
export const createLessons = ({ db, inCompanyTx }) => {
  const companies = new LRUCache({ max: COMPANIES_CACHED, memoMethod: () => ({}) });

  const savedCopy = (companyId) =>
    db.selectFrom("lessons").where((eb) => eb.and({ companyId, version: LESSON_VERSION }));

  const savedSeq = async (companyId) =>
    (await savedCopy(companyId).select("seq").executeTakeFirst())?.seq ?? 0;

  const load = async (companyId) => {
    const saved = await savedCopy(companyId).selectAll().executeTakeFirst();
    return saved ? unpackLessons(saved) : newLessons();
  };

  const learnThrough = async (lessons, companyId, through) => {
    for await (const observation of readObservations(db, companyId, {
      after: lessons.seq,
      through,
    })) {
      learnBoth(lessons, observation);
      lessons.seq = observation.seq;
    }
    return lessons;
  };

  const catchUp = async (company, companyId, { seq, amendment }) => {
    // What a process has missed for long may be in the saved copy only.
    if (!company.lessons || (await savedSeq(companyId)) > company.lessons.seq) {
      Object.assign(company, { lessons: await load(companyId), amendment });
    }
    return learnThrough(company.lessons, companyId, seq);
  };

  const save = async (companyId, through) => {
    const copy = await packLessons(await learnThrough(await load(companyId), companyId, through));
    await inCompanyTx({ companyId }, async (ctx) => {
      await ctx.tx
        .insertInto("lessons")
        .values({ companyId, ...copy })
        .onConflict((clash) =>
          clash
            .column("companyId")
            .doUpdateSet(copy)
            .where((eb) =>
              eb("lessons.seq", "<", copy.seq).or("lessons.version", "!=", copy.version),
            ),
        )
        .execute();
      await deleteObservations(ctx, copy.seq - LEGS_KEPT);
    });
  };

  return {
    /** Resolves to `{road, line}`. */
    latest: async (companyId) => {
      const company = companies.memo(companyId);
      const newest = (company.newest = await newestOf(db, companyId));
      while (!(company.lessons?.seq >= newest.seq)) {
        company.catchingUp ??= Promise.race([
          catchUp(company, companyId, newest).finally(() => delete company.catchingUp),
          sleep(LONGEST_WAIT_MS, null, { ref: false }),
        ]);
        if (!(await company.catchingUp)) break;
      }
      return company.lessons ?? newLessons();
    },

    /** Learns again the lessons that `latest` found amended. Until then it gives them as they were. */
    relearn: async () => {
      for (const [companyId, company] of [...companies.entries()]) {
        const began = performance.now();
        if (!(company.newest?.amendment > company.amendment) || began < company.restsUntil)
          continue;
        const { seq, amendment } = await newestOf(db, companyId);
        const lessons = await learnThrough(await load(companyId), companyId, seq);
        Object.assign(company, { lessons, amendment });
        const tookMs = performance.now() - began;
        company.restsUntil =
          Math.max(company.restsUntil ?? -Infinity, began - MINUTE_MS) + tookMs / RELEARNING_SHARE;
      }
    },

    saveIfDue: async (companyId) => {
      const company = companies.memo(companyId);
      const through = (await newestOf(db, companyId)).seq - OPEN_LEGS;
      if (through < (await savedSeq(companyId)) + SAVE_EVERY) return;
      await (company.saving ??= save(companyId, through).finally(() => delete company.saving));
    },

    /** Keeps what the legs from before `time` taught, and nothing of where they went. */
    forgetBefore: async (companyId, time) => {
      const through = await lastObservedBefore(db, companyId, time);
      if (!through) return;
      if (through > (await savedSeq(companyId))) await save(companyId, through);
      await inCompanyTx({ companyId }, (ctx) => emptyObservations(ctx, through));
    },
  };
};
