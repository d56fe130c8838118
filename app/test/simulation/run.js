// Simulates many shifts, on every core. Usage: node app/test/simulation/run.js SHIFTS [FIRST_SEED]
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

const PROGRESS_EVERY = 250;
const WORK = ["shifts", "steps", "comments", "points", "jobsEnded"];

const [shifts, firstSeed = 1] = process.argv.slice(2).map(Number);
const totals = { shifts: 0, failures: 0 };

const list = (names) => names.map((name) => `${name} ${totals[name] ?? 0}`).join(", ");

const noteShift = ({ seed, wrongs, counts }) => {
  for (const [name, number] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + number;
  totals.shifts += 1;
  totals.failures += wrongs.length > 0 ? 1 : 0;
  for (const wrong of wrongs) console.log(`Seed ${seed}: ${wrong}`);
  if (totals.shifts % PROGRESS_EVERY === 0) console.log(list(["shifts", "failures"]));
};

// The seeds are dealt out in turn, so a run that is cut short has done about the first ones.
const startWorker = (_, index, { length }) =>
  fork(new URL("worker.js", import.meta.url), [firstSeed + index, firstSeed + shifts, length]);

if (!Number.isInteger(shifts) || shifts < 1 || !Number.isInteger(firstSeed)) {
  console.error("Usage: node app/test/simulation/run.js SHIFTS [FIRST_SEED]");
  process.exit(2);
}

const workers = Array.from({ length: Math.min(shifts, availableParallelism()) }).map(startWorker);
for (const worker of workers) worker.on("message", noteShift);
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => workers.forEach((worker) => worker.kill()));
}
await Promise.all(workers.map((worker) => once(worker, "close")));

const others = Object.keys(totals).filter((name) => ![...WORK, "failures"].includes(name));
for (const names of [WORK, others.sort(), ["failures"]]) console.log(list(names));
if (totals.shifts < shifts) console.log(`Stopped early, after ${totals.shifts} of ${shifts}.`);
process.exitCode = totals.failures > 0 || totals.shifts < shifts ? 1 : 0;
