import { execFile } from "node:child_process";
import { pipeline } from "node:stream/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import pLimit from "p-limit";
import { Refusal } from "../http/refusal.js";
import { unreadable } from "./unreadable.js";

const PROGRAM = fileURLToPath(new URL("openPdf.js", import.meta.url));
const MOST_WAITING = 100;
const MOST_SECONDS = 15;
const MOST_MEGABYTES = 128;
const WASM_PAGES_A_MEGABYTE = 16;

const MESSAGES = {
  password: "This PDF needs a password",
  damaged: "This PDF is damaged or cut short",
  too_complex: `This PDF takes over ${MOST_SECONDS} s or ${MOST_MEGABYTES} MB to open`,
};

// A process, because a worker thread's limits do not cover WebAssembly's memory.
const openPdf = async (chunks, sizeBytes, withinMs) => {
  const memory = `--wasm-max-mem-pages=${MOST_MEGABYTES * WASM_PAGES_A_MEGABYTE}`;
  const run = promisify(execFile)(process.execPath, [memory, PROGRAM, sizeBytes], { env: {} });
  let timer;
  // The time counts from the last byte: a busy server is slow to send them, at no fault of the file.
  const feed = pipeline(chunks, run.child.stdin).finally(() => {
    timer = setTimeout(() => run.child.kill("SIGKILL"), withinMs);
  });
  const [opened, fed] = await Promise.allSettled([run, feed]);
  clearTimeout(timer);
  const failure = fed.reason ?? opened.reason;
  if (!failure) return opened.value.stdout;
  if (failure.killed) return "too_complex";
  throw failure;
};

const oneAtATime = pLimit(1);

/** Refuses a PDF that a driver could not open. */
export const checkPdf = async (chunks, sizeBytes, withinMs = MOST_SECONDS * 1000) => {
  if (oneAtATime.pendingCount >= MOST_WAITING) {
    throw new Refusal(503, "busy", "Too many PDFs at once", { headers: { "Retry-After": 30 } });
  }
  const reason = await oneAtATime(openPdf, chunks, sizeBytes, withinMs);
  if (reason === "readable") return;
  throw unreadable(reason, MESSAGES[reason]);
};
