import { useSyncExternalStore } from "react";

// Where the dispatcher is lives in the address: #job=ID, #view=drivers or #view=trucks.
const readHash = () => window.location.hash.slice(1);

const subscribe = (onChange) => {
  window.addEventListener("hashchange", onChange);
  return () => window.removeEventListener("hashchange", onChange);
};

const routeOf = (hash) => {
  const values = new URLSearchParams(hash);
  return { view: values.get("view") ?? "jobs", jobId: values.get("job") };
};

export const currentRoute = () => routeOf(readHash());
export const useHashRoute = () => routeOf(useSyncExternalStore(subscribe, readHash));

export const viewLink = (view) => `#view=${view}`;
export const jobLink = (job) => `#job=${job.id}`;
export const openJob = (job) => window.location.assign(jobLink(job));

/** Returns the key given as #key=..., and wipes it from the address. */
export const takeKeyFromAddress = () => {
  const values = new URLSearchParams(readHash());
  const key = values.get("key");
  if (key === null) return null;
  values.delete("key");
  const rest = String(values);
  window.history.replaceState(null, "", rest ? `#${rest}` : window.location.pathname);
  return key.trim() || null;
};
