import { createTruck } from "./driving.js";
import { nextMove } from "./guide.js";
import { createMemory, Phone } from "./phone.js";
import { sampleJob, turnAfter } from "./sampleJob.js";
import { readApp, sceneOf } from "./scene.js";
import { part, say, showLanguage, steerDesk } from "./view.js";
import { DEMO_WORDS } from "./words/index.js";

const FIX_EVERY_MS = 1000;
const LOOK_EVERY_MS = 200;
const REFUSAL_SHOWN_MS = 6000;

const setup = await (await fetch("/demo/setup")).json();

const call = async (path, body) => {
  const response = await fetch(path, {
    method: body ? "POST" : "GET",
    headers: { authorization: `Bearer ${setup.dispatchKey}`, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
};

const memory = createMemory(`towing.demo.${setup.companyId}`, {
  hasSignal: true,
  position: setup.places.yard,
});
const phone = new Phone(memory);
const truck = createTruck({ memory, findRoute: (leg) => call("/demo/route", leg) });
let desk = { drivers: [], jobs: [] };
let isOut = false;
let wasRefused = false;

const refresh = async () => {
  const [drivers, jobs] = await Promise.all([
    call("/dispatch/drivers"),
    call("/dispatch/jobs?limit=20"),
  ]);
  desk = { drivers, jobs };
};

const lookAround = () => sceneOf({ app: readApp(part("phone")), ...desk, memory });

const show = () => {
  const scene = lookAround();
  const { language, driver, job } = scene;
  const words = DEMO_WORDS[language];
  // The page and the desk follow the language that is chosen on the phone.
  if (language !== document.documentElement.lang) {
    showLanguage(language);
    steerDesk({ lang: language });
  }
  const trouble = (isOut && words.outage) || (wasRefused && words.notSent);
  say(trouble || nextMove({ ...scene, setup, isDriving: truck.isDriving(job) }));
  part("send").disabled = !driver?.onDuty || driver.activeJobId !== null;
  part("send").title = part("send").disabled ? words.cannotSend : "";
};

const tick = async () => {
  try {
    await refresh();
    phone.moveTo(await truck.drive(lookAround().job, FIX_EVERY_MS / 1000));
    isOut = false;
  } catch {
    isOut = true;
  }
  setTimeout(tick, FIX_EVERY_MS);
};

const sendSampleJob = async () => {
  const { language } = lookAround();
  const { position, jobsSent = 0 } = memory.values;
  const turn = Math.max(jobsSent, turnAfter(desk.jobs));
  memory.change({ jobsSent: turn + 1 });
  const trip = sampleJob({ places: setup.places, position, turn, language });
  const { id } = await call("/dispatch/jobs", { ...trip, autoOffer: true });
  steerDesk({ job: id, view: "jobs" });
  await refresh();
};

part("send").onclick = () =>
  sendSampleJob().catch(() => {
    wasRefused = true;
    setTimeout(() => (wasRefused = false), REFUSAL_SHOWN_MS);
  });
part("no-signal").checked = !phone.hasSignal;
part("no-signal").onchange = ({ target }) => phone.setSignal(!target.checked);
part("usernames").textContent = setup.usernames.join(", ");
part("password").textContent = setup.password;

const { language } = lookAround();
showLanguage(language);
window.demoPhone = phone;
part("phone").src = "/demo/phone";
part("desk").src = `/desk/#key=${setup.dispatchKey}&lang=${language}`;
await tick();
setInterval(show, LOOK_EVERY_MS);
