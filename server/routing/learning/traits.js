import { isMoving, measuredOrNull } from "@tow/rules";
import { HOUR_MS } from "../../http/times.js";
import { around } from "./grid.js";

const SHORT_SECONDS = 15 * 60;
const LONG_SECONDS = 60 * 60;
const FASTEST_METRES_PER_SECOND = 20;

/** Rain or a crash passes in hours, roadworks and holidays in weeks. */
export const LATELY = ["street", "highway"].flatMap((road) =>
  [1, 4, 24 * 7].map((hours) => ({ road, hours, name: `lately ${road} ${hours}` })),
);

/**
 * How far each kind of trait is expected to move a leg's time, before any leg is seen: 0.1 is
 * about 10% either way. They set how much evidence a trait needs, never which way it points.
 */
const SPREAD = {
  level: 0.5,
  startAndStop: 0.5,
  detour: 0.2,
  roadSpeed: 0.25,
  length: 0.15,
  pace: 0.15,
  truck: 0.1,
  hour: 0.1,
  timeOfDay: 0.15,
  timeOfWeek: 0.04,
  lately: 0.05,
  underWay: 0.3,
};

/** A leg's first quarter of an hour, the rest of its first hour, and the remainder. */
const stretchesOf = (seconds) => {
  const first = Math.min(1, SHORT_SECONDS / seconds);
  const firstHour = Math.min(1, LONG_SECONDS / seconds);
  return { first, middle: firstHour - first, far: 1 - firstHour };
};

/** How far a trip is like driving in town, from 0 to 1. Half of one may be on a ring road. */
export const townShareOf = ({ seconds, highwayShare }) =>
  Math.min(1, 2 * (1 - highwayShare)) * stretchesOf(seconds).first;

/**
 * What a trip has in common with others anywhere, as `[name, amount]` pairs. Each trait counts only
 * for the share of the trip that it describes, so city legs say nothing about highways or the later
 * hours of a long run. `latestAt` is the time of the newest leg learned from.
 */
export const sharedTraits = ({ outline, at, underWay, speed }, latestAt) => {
  const traits = [];
  const add = (kind, key, amount) =>
    amount && traits.push([`${kind} ${key}`, amount * SPREAD[kind]]);
  const addAround = (kind, value, amount, keyOf = String) => {
    for (const [step, near] of around(value)) add(kind, keyOf(step), amount * near);
  };

  const { seconds, metres, lineMetres, highwayShare } = outline;
  const { first, middle, far } = stretchesOf(seconds);
  const roads = { street: 1 - highwayShare, highway: highwayShare };
  const town = townShareOf(outline);

  for (const [road, share] of Object.entries(roads)) {
    add("level", `${road} first`, share * first);
    add("level", `${road} middle`, share * middle);
    add("level", `${road} far`, share * far);
    add("truck", `${road} ${outline.truck}`, share * first);
  }
  for (const [band, bandSeconds] of outline.speeds) {
    add("roadSpeed", band, (first * bandSeconds) / seconds);
  }

  // The sun's time at the stop stands in for a time zone.
  const hours = at / HOUR_MS + outline.sunHours;
  const day = new Date(hours * HOUR_MS).getUTCDay() % 6 === 0 ? "weekend" : "weekday";
  addAround("hour", hours, town, (hour) => `${day} ${hour % 24}`);
  addAround("timeOfWeek", hours / 6, town, (block) => block % 28);
  for (const [road, share] of Object.entries(roads)) {
    addAround("timeOfDay", hours / 4, share * first, (block) => `${road} ${block % 6}`);
  }
  for (const { road, hours: span } of LATELY) {
    const fading = Math.exp(-Math.abs(at - latestAt) / HOUR_MS / span);
    add("lately", `${road} ${span}`, roads[road] * first * fading);
  }

  const ends = (town * 120) / (seconds + 120);
  const detour = Math.min(6, Math.max(1, metres / Math.max(1, lineMetres)));
  add("startAndStop", "", ends);
  add("detour", "any", town * Math.log(Math.min(3, detour)));
  add("detour", "wide", town * Math.max(0, Math.log(detour / 1.6)));
  addAround("length", Math.log2(Math.min(seconds, LONG_SECONDS) + 15), town);
  const pace = Math.min(40, Math.max(0.5, (lineMetres + 100) / (seconds + 20)));
  addAround("pace", 2 * Math.log2(pace), town);

  if (underWay) {
    add("underWay", "", town);
    add("startAndStop", "under way", ends);
    if (measuredOrNull(speed) !== null) {
      add("underWay", "speed", ends * (2 * Math.min(1, speed / FASTEST_METRES_PER_SECOND) - 1));
      add("underWay", "standing", isMoving({ speed }) ? 0 : ends);
    }
  }
  return traits;
};
