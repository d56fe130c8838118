import { randomUUID } from "node:crypto";
import { COLLEAGUES } from "./company.js";
import { onGlobe } from "./town.js";

const ROUND_MS = 1000;
const ROUNDS_A_POINT = 30;

/** One driver's phone, on the driver API. It signs in when it has no token that works. */
const phoneOf = (app, credentials) => {
  let token;
  let isRefused = false;
  const send = (method, url, body) =>
    app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
  return async (...request) => {
    let answer = await send(...request);
    if (answer.statusCode === 401 && !isRefused) {
      token = (await send("POST", "/auth/login", credentials)).json().accessToken;
      // The desk has changed the password, and trying on would lock this address out.
      isRefused = !token;
      answer = await send(...request);
    }
    return answer.statusCode === 200 ? answer.json() : null;
  };
};

/**
 * Puts the sample drivers on duty, parked around the town, so that the desk has trucks to rank.
 * Nobody is there to drive, so they decline, and an automatic offer passes on. Resolves to a way to stop.
 */
export const startColleagues = async (app, password) => {
  const parked = COLLEAGUES.map(({ username, spot }) => ({
    place: onGlobe(spot),
    call: phoneOf(app, { username, password }),
  }));
  for (const { call } of parked) await call("PUT", "/me/duty", { onDuty: true });

  let rounds = 0;
  const work = async () => {
    for (const { call, place } of parked) {
      const recordedAt = new Date(app.services.now()).toISOString();
      const points = [{ id: randomUUID(), ...place, accuracyM: 5, recordedAt }];
      if (rounds % ROUNDS_A_POINT === 0) await call("POST", "/locations/batch", { points });
      for (const { id } of (await call("GET", "/jobs")) ?? []) {
        await call("POST", `/jobs/${id}/decline`, {});
      }
    }
    rounds += 1;
  };
  let working = work();
  await working;
  const timer = setInterval(() => (working = working.then(work)), ROUND_MS);
  return () => {
    clearInterval(timer);
    return working;
  };
};
