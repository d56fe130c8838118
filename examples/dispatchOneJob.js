// A fleet application in small: it offers one job to every free driver and follows it to its end.
// Usage: TOWING_URL=http://127.0.0.1:8080 TOWING_DISPATCH_KEY=... node examples/dispatchOneJob.js [WAYBILL.pdf]
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { io } from "socket.io-client";

const url = process.env.TOWING_URL;
const key = process.env.TOWING_DISPATCH_KEY;
const waybillFile = process.argv[2];

const call = async (method, path, body, headers) => {
  const response = await fetch(`${url}/dispatch${path}`, {
    method,
    headers: { authorization: `Bearer ${key}`, "content-type": "application/json", ...headers },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(`${answer.code}: ${answer.message}`);
  return answer;
};

const drivers = await call("GET", "/drivers");
const free = drivers.filter((driver) => driver.onDuty && !driver.activeJobId);
if (free.length === 0) throw new Error("No driver is on duty and free.");

// With your own order's id as the key, sending the order again cannot make a second job.
const orderId = randomUUID();
const order = {
  reference: `ORDER-${orderId.slice(0, 4)}`,
  pickupLat: 19.4326,
  pickupLng: -99.1332,
  pickupAddress: "12 Harbour Street",
  dropLat: 19.4526,
  dropLng: -99.1132,
  dropAddress: "Northgate Garage, 400 Mill Road",
  vehicleDesc: "Grey Nissan Versa, ABC-123",
  offerTo: free.map((driver) => driver.id),
};
let job = await call("POST", "/jobs", order, { "idempotency-key": orderId });
console.log(`Offered ${job.reference} to ${free.map((driver) => driver.displayName).join(", ")}`);

const link = await call("POST", `/jobs/${job.id}/share`);
console.log(`Send the customer ${url}${link.path}`);
if (waybillFile) {
  const asPdf = { "content-type": "application/pdf" };
  await call("POST", `/jobs/${job.id}/waybills`, await readFile(waybillFile), asPdf);
}

const socket = io(url, { transports: ["websocket"], auth: { token: key } });

// Events can come late or twice, so only a higher revision replaces what is known.
const take = (news) => {
  if (news.id !== job.id || news.revision <= job.revision) return;
  for (const { at, toStatus } of news.events.slice(job.events.length)) console.log(at, toStatus);
  job = news;
  if (job.endedAt) socket.close();
};

// Events can also be missed, so the job is fetched after each connect and each resync.
const refetch = () => call("GET", `/jobs/${job.id}`).then(take, console.error);

socket.on("job:updated", take).on("job:cancelled", take);
socket.on("connect", refetch).on("resync", refetch);
