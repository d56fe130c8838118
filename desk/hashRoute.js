import { useSyncExternalStore } from "react";

// Where the dispatcher is lives in the address: #job=ID, or #view=drivers and so on.
const readHash = () => window.location.hash.slice(1);

const listeners = new Set();
let shownHash = readHash();
let mayLeave = () => true;

// Back cannot be stopped, so a move that is refused is undone before anything is drawn.
window.addEventListener("hashchange", async () => {
  if (!(await mayLeave())) return window.history.pushState(null, "", `#${shownHash}`);
  shownHash = readHash();
  return listeners.forEach((onChange) => onChange());
});

const subscribe = (onChange) => {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
};

const routeOf = (hash) => {
  const values = new URLSearchParams(hash);
  return { view: values.get("view") ?? "jobs", jobId: values.get("job") };
};

export const currentRoute = () => routeOf(shownHash);
export const useHashRoute = () => routeOf(useSyncExternalStore(subscribe, () => shownHash));

/** Lets the route change only when `guard()` resolves to true. Returns a function that lifts the guard. */
export const guardRoute = (guard) => {
  mayLeave = guard;
  return () => {
    mayLeave = () => true;
  };
};

export const viewLink = (view) => `#view=${view}`;
export const jobLink = (job) => `#job=${job.id}`;
export const openJob = (job) => window.location.assign(jobLink(job));
export const openSheet = (job) => window.location.assign(`${jobLink(job)}&view=sheet`);

/** Returns a value given in the address, such as #key=..., and wipes it from there. */
export const takeFromAddress = (name) => {
  const values = new URLSearchParams(readHash());
  const value = values.get(name);
  if (value === null) return null;
  values.delete(name);
  shownHash = String(values);
  window.history.replaceState(null, "", shownHash ? `#${shownHash}` : window.location.pathname);
  return value.trim() || null;
};
