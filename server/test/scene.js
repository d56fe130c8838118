import { AS_PDF, PDF, TRIP, clientFor, pointAt } from "../../testing/client.js";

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

const bodiesFor = ({ driver, job }) => ({
  "POST /auth/login": { username: driver.username, password: driver.password },
  "POST /auth/refresh": { refreshToken: driver.refreshToken },
  "POST /auth/logout": { refreshToken: "ended long ago" },
  "PUT /me/duty": { onDuty: true },
  "POST /dispatch/drivers": {
    username: `${driver.username}2`,
    password: "a new password",
    displayName: "L",
  },
  "PATCH /dispatch/drivers/{id}": { displayName: "Ana L." },
  "POST /trucks/{id}/detach": { chosenAt: new Date().toISOString() },
  "PATCH /dispatch/company": { phone: "555 0100" },
  "POST /dispatch/trucks": { unitNumber: "T-2", plate: "TOW-2", type: "heavy" },
  "PATCH /dispatch/trucks/{id}": { plate: "TOW-3" },
  "POST /jobs/{id}/decline": { reason: "Too far" },
  "POST /jobs/{id}/status": { clientEventId: "e1", toStatus: "en_route", lat: 19.4, lng: -99.1 },
  "POST /jobs/{id}/eta": { etaSeconds: 600, approximate: true },
  "POST /jobs/{id}/comments": { id: "c1", body: "[CANCEL REQUEST] Flat tyre" },
  "POST /jobs/{id}/receipts": { revision: 2, readCommentIds: ["c0"] },
  "POST /dispatch/jobs": { ...TRIP, reference: "J-2", offerTo: [driver.id] },
  "PATCH /dispatch/jobs/{id}": { notes: "Gate 2" },
  "POST /dispatch/jobs/{id}/offer": { offerTo: [driver.id] },
  "POST /dispatch/jobs/{id}/steps": { toStatus: "on_scene", reason: "Phoned in" },
  "POST /dispatch/jobs/{id}/reassign": { reason: "Truck broke down" },
  "POST /dispatch/jobs/{id}/cancel": { reason: "Car started" },
  "POST /dispatch/jobs/{id}/corrections": { reason: "Mistyped", client: "AXA" },
  "POST /dispatch/jobs/{id}/comments": { body: "Thank you" },
  "POST /locations/batch": { points: [pointAt(Date.now(), { jobId: job.id })] },
  "POST /dispatch/jobs/{id}/waybills": PDF,
  "POST /route/eta": { fromLat: 19.43, fromLng: -99.13, toLat: 19.45, toLng: -99.11 },
  "GET /dispatch/nearest": { lat: 19.43, lng: -99.13 },
  "GET /dispatch/places": { q: "Mill Road 400" },
  "POST /dispatch/keys": { name: "Luis", access: "read" },
});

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
