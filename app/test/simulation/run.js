// Simulates many shifts, by default on every core.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

const USAGE =
  "Usage: npm run simulate -- SHIFTS [FIRST_SEED] [--long] [--cores N] [--cast NAME] [--spell NAME] [--faults NAME,NAME]";
const TEXT = { type: "string" };
const WORK = ["shifts", "hours", "steps", "comments", "points", "jobsEnded"];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { long: { type: "boolean" }, cores: TEXT, cast: TEXT, spell: TEXT, faults: TEXT },
});
const [shifts, firstSeed = 1] = positionals.map(Number);
const cores = Number(values.cores ?? availableParallelism());
const { long: isLong, cast, spell, faults } = values;
const chosen = { isLong, cast, spell, faults: faults?.split(",") };
const progressEvery = isLong ? 10 : 250;
const totals = { shifts: 0, failures: 0 };

const list = (names) => names.map((name) => `${name} ${Math.round(totals[name] ?? 0)}`).join(", ");

const noteShift = ({ seed, wrongs, counts }) => {
  for (const [name, number] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + number;
  totals.shifts += 1;
  totals.failures += wrongs.length > 0 ? 1 : 0;
  for (const wrong of wrongs) console.log(`Seed ${seed}: ${wrong}`);
  if (totals.shifts % progressEvery === 0) console.log(list(["shifts", "hours", "failures"]));
};

// The seeds are dealt out in turn, so a run that is cut short has done about the first ones.
const startWorker = (_, index, { length }) =>
  fork(
    new URL("worker.js", import.meta.url),
    [firstSeed + index, firstSeed + shifts, length, JSON.stringify(chosen)],
    { execArgv: ["--max-semi-space-size=64"], env: { NODE_ENV: "production", ...process.env } },
  );

if (![shifts, firstSeed, cores].every(Number.isInteger) || shifts < 1 || cores < 1) {
  console.error(USAGE);
  process.exit(2);
}

const workers = Array.from({ length: Math.min(shifts, cores) }).map(startWorker);
for (const worker of workers) worker.on("message", noteShift);
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => workers.forEach((worker) => worker.kill()));
}
await Promise.all(workers.map((worker) => once(worker, "close")));

const others = Object.keys(totals).filter((name) => ![...WORK, "failures"].includes(name));
for (const names of [WORK, others.sort(), ["failures"]]) console.log(list(names));
if (totals.shifts < shifts) console.log(`Stopped early, after ${totals.shifts} of ${shifts}.`);
process.exitCode = totals.failures > 0 || totals.shifts < shifts ? 1 : 0;
