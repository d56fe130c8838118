// A fleet application in small: it sends one job, and follows it to its end through the feed.
// Usage: TOWING_URL=http://127.0.0.1:8080 TOWING_DISPATCH_KEY=... node examples/dispatchOneJob.js [WAYBILL.pdf]
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

const url = process.env.TOWING_URL;
const key = process.env.TOWING_DISPATCH_KEY;
if (!url || !key) throw new Error("Set TOWING_URL and TOWING_DISPATCH_KEY.");
const waybill = process.argv[2] && (await readFile(process.argv[2]));

const MOST_TRIES = 60;

const send = async (address, request) => {
  const response = await fetch(address, request);
  const waitSeconds = Number(response.headers.get("retry-after"));
  return { status: response.status, waitSeconds, answer: await response.json() };
};

// With the same Idempotency-Key each time, a call whose answer was lost is safe to send again.
const call = async (method, path, body, type = "application/json") => {
  const request = {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      "content-type": type,
      "idempotency-key": randomUUID(),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  };
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const { status, waitSeconds, answer } = await send(`${url}/dispatch${path}`, request).catch(
      () => ({}),
    );
    if (status < 300) return answer;
    if (status < 500 && status !== 429) throw new Error(`${answer.code}: ${answer.message}`);
    await sleep((waitSeconds || 1) * 1000);
  }
  throw new Error(`${url} does not answer.`);
};

// Taken before the job exists, so that none of its events is missed. A real application stores it.
let { next } = await call("GET", "/events?after=latest");

const orderId = randomUUID();
let job = await call("POST", "/jobs", {
  externalId: orderId,
  reference: `ORDER-${orderId.slice(0, 4)}`,
  pickupLat: 19.4326,
  pickupLng: -99.1332,
  pickupAddress: "12 Harbour Street",
  dropLat: 19.4526,
  dropLng: -99.1132,
  dropAddress: "Northgate Garage, 400 Mill Road",
  vehicleDesc: "Grey Nissan Versa, ABC-123",
  autoOffer: true,
});
console.log(`Sent ${job.reference}, which goes to the soonest free truck`);

const link = await call("POST", `/jobs/${job.id}/share`);
console.log(`Send the customer ${url}${link.path}`);
if (waybill) await call("POST", `/jobs/${job.id}/waybills`, waybill, "application/pdf");

// An event says only what changed, so the job itself is read again.
for (let shown = 0; !job.endedAt;) {
  const page = await call("GET", `/events?after=${next}`);
  if (page.events.some(({ jobId }) => jobId === job.id)) job = await call("GET", `/jobs/${job.id}`);
  for (const { at, toStatus } of job.events.slice(shown)) console.log(at, toStatus);
  shown = job.events.length;
  next = page.next;
  if (page.events.length === 0) await sleep(1000);
}
