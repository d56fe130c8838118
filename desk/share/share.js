import { hasEnded } from "@tow/rules";
import { fetchFromServer, serverNow } from "../clock.js";
import { describe } from "./describe.js";
import "../styles/theme.css";
import "../styles/share.css";

const POLL_MS = 5000;
const LINES = ["warning", "headline", "estimate", "detail", "truck", "estimateAge", "positionAge"];
const STATE_PATH = `${window.location.pathname.replace(/\/$/, "")}/state`;

const map = document.getElementById("map");
let known = {};

const showWords = () => {
  const words = describe({ ...known, now: serverNow() });
  for (const id of LINES) {
    const line = document.getElementById(id);
    const text = words[id] || "";
    // Rewriting the same words would make a screen reader say them again.
    if (line.textContent !== text) line.textContent = text;
    line.hidden = !text;
  }
};

// The map is nearly all of the page's weight, so the words do not wait for it.
const showMap = async () => {
  const truckMap = known.state?.position && (await import("./truckMap.js"));
  const position = known.state?.position;
  map.hidden = !position;
  if (position) truckMap.showTruck(map, position);
};

const ask = async () => {
  const response = await fetchFromServer(STATE_PATH);
  if (response.status === 404) return { isGone: true };
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return { state: await response.json() };
};

const poll = async () => {
  known = await ask().catch(() => ({ ...known, isOffline: true }));
  if (!known.isGone && !hasEnded(known.state?.status)) setTimeout(poll, POLL_MS);
  showWords();
  await showMap();
};

setInterval(showWords, 1000);
poll();
