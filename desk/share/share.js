import { createTimeFormat, hasEnded, pickLanguage } from "@tow/rules";
import { fetchFromServer, serverNow } from "../clock.js";
import { createDescriber } from "./describe.js";
import { SHARE_WORDS } from "./words/index.js";
import "../styles/theme.css";
import "./share.css";

const POLL_MS = 5000;
const STATE_PATH = `${window.location.pathname.replace(/\/$/, "")}/state`;

const language = pickLanguage(navigator.languages);
const describe = createDescriber(language, createTimeFormat({ language }));
const [map, ...callLinks] = ["map", "call", "otherCall"].map((id) => document.getElementById(id));
let known = {};

const showWords = () => {
  const lines = describe({ ...known, now: serverNow() });
  for (const line of document.querySelectorAll("[data-line]")) {
    const text = lines[line.id] || "";
    // Rewriting the same words would make a screen reader say them again.
    if (line.textContent !== text) line.textContent = text;
    line.hidden = !text;
  }
  callLinks.forEach((link, index) => (link.href = known.calls?.[index]?.url ?? ""));
};

// The map is nearly all of the page's weight, so the words do not wait for it.
const showMap = async () => {
  const hasPlace = () => Boolean(known.state?.position ?? known.state?.pickup);
  const truckMap = hasPlace() && (await import("./truckMap.js"));
  map.hidden = !hasPlace();
  if (truckMap && hasPlace()) truckMap.showTruck(map, known.state, language);
};

const ask = async () => {
  const response = await fetchFromServer(STATE_PATH);
  if (response.status === 404) return { isGone: true, company: known.company, calls: known.calls };
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  const state = await response.json();
  return { state, company: state.company, calls: state.calls };
};

const poll = async () => {
  known = await ask().catch(() => ({ ...known, isOffline: true }));
  if (!known.isGone && !hasEnded(known.state?.status)) setTimeout(poll, POLL_MS);
  showWords();
  await showMap();
};

document.documentElement.lang = language;
document.title = SHARE_WORDS[language].title;
showWords();
setInterval(showWords, 1000);
poll();
