import { AS_PDF, PDF, clientFor, pointAt } from "../../testing/client.js";
import estimates from "./bodies/estimates.js";
import fleet from "./bodies/fleet.js";
import jobs from "./bodies/jobs.js";
import places from "./bodies/places.js";
import uploads from "./bodies/uploads.js";

/** Every call in the served OpenAPI document, as `{method, path, line, access, operation}`. */
export const documentedCalls = async (url) => {
  const { paths } = await clientFor(url).get("/docs/json");
  return Object.entries(paths).flatMap(([path, byVerb]) =>
    Object.entries(byVerb).map(([verb, operation]) => ({
      method: verb.toUpperCase(),
      path,
      line: `${verb.toUpperCase()} ${path}`,
      access: Object.keys(operation.security[0] ?? { public: [] })[0],
      operation,
    })),
  );
};

const keys = () => ({ "POST /dispatch/keys": { name: "Luis", access: "read" } });

const bodiesFor = (scene) =>
  Object.assign(...[fleet, jobs, uploads, estimates, places, keys].map((bodies) => bodies(scene)));

/**
 * A company with a driver on a job, a point, a comment, a waybill and a link. `requestFor(call)`
 * gives a well-formed request about them, and `send(request)` makes it.
 */
export const setScene = async ({ url, newCompany }) => {
  const dispatch = await newCompany();
  const { driver, job } = await dispatch.driverOnJob();
  const waybill = await dispatch.post(`/dispatch/jobs/${job.id}/waybills`, PDF, AS_PDF);
  const link = await dispatch.post(`/dispatch/jobs/${job.id}/share`);
  await driver.post("/locations/batch", { points: [pointAt(Date.now(), { jobId: job.id })] });
  await driver.post(`/jobs/${job.id}/comments`, { id: "c0", body: "On my way" });

  const ids = {
    jobs: job.id,
    trucks: driver.truck.id,
    drivers: driver.id,
    waybills: waybill.id,
    share: link.token,
    keys: (await dispatch.addKey("Marta")).key.id,
  };
  const tokens = { driver: driver.accessToken, dispatch: dispatch.dispatchKey };
  const requestFor = ({ method, path, line, access }) => {
    const sample = bodiesFor({ driver, job })[line];
    const address = path.replace(/(\w+)\/\{\w+\}/, (_, kind) => `${kind}/${ids[kind]}`);
    const request = { method, address, token: tokens[access] };
    if (method !== "GET")
      return { ...request, body: sample, headers: sample === PDF ? AS_PDF : {} };
    // The sample of a GET is its query.
    return sample ? { ...request, address: `${address}?${new URLSearchParams(sample)}` } : request;
  };
  const send = ({ method, address, token, body, headers }) =>
    clientFor(url, token).send(method, address, body, headers);
  return { dispatch, driver, job, ids, tokens, requestFor, send };
};
