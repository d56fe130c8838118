import { SESSION_IDLE_MS } from "./auth/callers.js";
import { endSessions, sessionsWithCompany } from "./auth/sessions.js";
import { DAY_MS } from "./http/times.js";

const FIRST_ANSWER_MS = 7 * DAY_MS;
// An upload this old was left by a server that died.
const UPLOAD_MS = DAY_MS;

/** Removes what has run out. Every server process may run it at any time. */
export const sweepExpired = async ({ db, inCompanyTx, waybillFiles, clearLog }, now) => {
  await db.deleteFrom("accessTokens").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("loginAttempts").where("endsAt", "<=", now).execute();
  await db
    .deleteFrom("firstAnswers")
    .where("createdAt", "<=", now - FIRST_ANSWER_MS)
    .execute();
  await waybillFiles.discardStartedBefore(now - UPLOAD_MS);
  const idle = await sessionsWithCompany(db)
    .where("usedAt", "<=", now - SESSION_IDLE_MS)
    .execute();
  for (const { id, companyId } of idle) {
    await inCompanyTx({ companyId }, (ctx) => endSessions(ctx, { id }));
  }
  await clearLog();
};
