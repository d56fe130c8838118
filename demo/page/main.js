import { hasReached } from "../../rules/index.js";
import { createTruck } from "./driving.js";
import { nextMove } from "./guide.js";
import { createMemory, Phone, readScreen } from "./phone.js";
import { sampleJob } from "./sampleJob.js";

const FIX_EVERY_MS = 1000;
const LOOK_EVERY_MS = 200;
const REFUSAL_SHOWN_MS = 6000;

const part = (id) => document.getElementById(id);

const setup = await (await fetch("/demo/setup")).json();

const call = async (path, body) => {
  const response = await fetch(path, {
    method: body ? "POST" : "GET",
    headers: { authorization: `Bearer ${setup.dispatchKey}`, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
};

const memory = createMemory(`towing.demo.${setup.companyId}`, {
  hasSignal: true,
  position: setup.places.yard,
});
const phone = new Phone(memory);
const truck = createTruck({ memory, findRoad: (leg) => call("/demo/road", leg) });
let desk = { drivers: [], jobs: [] };
let outage = null;
let refusal = null;

const refresh = async () => {
  const [drivers, jobs] = await Promise.all([
    call("/dispatch/drivers"),
    call("/dispatch/jobs?limit=20"),
  ]);
  desk = { drivers, jobs };
};

const freeDrivers = () => desk.drivers.filter(({ onDuty, activeJobId }) => onDuty && !activeJobId);

/** The phone's driver and their latest job, whose status is the furthest that either side knows. */
const lookAround = () => {
  const screen = readScreen(part("phone"));
  const driver = desk.drivers.find(({ id }) => id === memory.values.driverId);
  const own = desk.jobs.filter(({ assignedDriverId }) => assignedDriverId === driver?.id);
  const held = own.find(({ id }) => id === driver.activeJobId);
  if (held && screen.status) memory.change({ seen: { jobId: held.id, status: screen.status } });
  const { seen } = memory.values;
  const isAhead = held && seen?.jobId === held.id && hasReached(seen.status, held.status);
  const job = isAhead ? { ...held, status: seen.status } : (held ?? own[0]);
  const offer = desk.jobs.find(({ offers }) =>
    offers.some(({ driverId, state }) => driverId === driver?.id && state === "open"),
  );
  return {
    setup,
    screen,
    driver,
    job,
    offer,
    statusAtDesk: held?.status,
    hasSignal: phone.hasSignal,
  };
};

/** Writes the line only when it changes, since a screen reader speaks it each time. */
const say = (line) => {
  if (part("next").dataset.line === line) return;
  part("next").dataset.line = line;
  const bold = (textContent) => Object.assign(document.createElement("b"), { textContent });
  part("next").replaceChildren(...line.split("*").map((text, at) => (at % 2 ? bold(text) : text)));
};

const show = () => {
  const scene = lookAround();
  say(outage ?? refusal ?? nextMove({ ...scene, isDriving: truck.isDriving(scene.job) }));
  part("send").disabled = freeDrivers().length === 0;
  part("send").title = part("send").disabled ? "No driver is on duty and free" : "";
};

const tick = async () => {
  try {
    await refresh();
    phone.moveTo(await truck.drive(lookAround().job, FIX_EVERY_MS / 1000));
    outage = null;
  } catch {
    outage = "The demo server is not answering. Start it again, then reload this page.";
  }
  setTimeout(tick, FIX_EVERY_MS);
};

const sendSampleJob = async () => {
  const { position, jobsSent: turn = 0 } = memory.values;
  memory.change({ jobsSent: turn + 1 });
  const offerTo = freeDrivers().map(({ id }) => id);
  await call("/dispatch/jobs", { ...sampleJob({ places: setup.places, position, turn }), offerTo });
  await refresh();
};

part("send").onclick = () =>
  sendSampleJob().catch((error) => {
    refusal = `The job was not sent: ${error.message}`;
    setTimeout(() => (refusal = null), REFUSAL_SHOWN_MS);
  });
part("no-signal").checked = !phone.hasSignal;
part("no-signal").onchange = ({ target }) => phone.setSignal(!target.checked);
part("usernames").textContent = setup.usernames.join(", ");
part("password").textContent = setup.password;

window.demoPhone = phone;
part("phone").src = "/demo/phone";
part("desk").src = `/desk/#key=${setup.dispatchKey}`;
await tick();
setInterval(show, LOOK_EVERY_MS);
