import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { foldText, passwordFault } from "@tow/rules";
import { nameKey } from "../fleet/names.js";
import { Refusal, invalid } from "../http/refusal.js";
import { newSecret } from "./secrets.js";

// OWASP's recommended cost. Argon2id is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MOST_WAITING = 500;

// Two of libuv's four threads, which leaves the others to routing and files.
const turns = pLimit(2);

/** Runs `work`, which hashes once, when its turn comes. */
export const inHashingTurn = (work) => {
  if (turns.pendingCount < MOST_WAITING) return turns(work);
  throw new Refusal(503, "busy", "Too many sign-ins at once", { headers: { "Retry-After": 5 } });
};

const COMPLAINTS = {
  outer_spaces: "must not start or end with a space",
  same_as_username: "must not be the username",
  too_common: "is one of the commonest, which guessers try first",
};

// The library's list leaves out runs and repeats, such as 87654321 and 00000000.
const RUNS = "01234567890 09876543210 abcdefghijklmnopqrstuvwxyz";
const SHORT_REPEAT = /^(?=.{1,12}$)(.+)\1+$/;

const guessableAs = async (password, username) => {
  if (nameKey(password) === nameKey(username)) return "same_as_username";
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const plain = foldText(password);
  const isPattern = RUNS.includes(plain) || SHORT_REPEAT.test(plain);
  return isPattern || dictionary["passwords-common"].includes(plain) ? "too_common" : null;
};

/** For a password that is being issued, and whose length its schema has checked. */
export const requireSoundPassword = async (password, username) => {
  const reason = passwordFault(password) ?? (await guessableAs(password, username));
  if (reason) throw invalid(`password ${COMPLAINTS[reason]}`, { field: "password", reason });
};

// Keyboards differ in whether "é" is one code point or two.
const composed = (password) => password.normalize("NFKC");

export const hashPassword = (password, options) =>
  inHashingTurn(() => hash(composed(password), { ...COST, ...options }));

const decoyHash = await hash(newSecret(), COST);

/** With no hash, for an unknown user, it takes as long and says no. */
export const passwordMatches = (passwordHash, password) =>
  verify(passwordHash ?? decoyHash, composed(password));
