const HOUR_MS = 3_600_000;
const SHORT_SECONDS = 15 * 60;
const LONG_SECONDS = 60 * 60;
// Rain or a crash passes in hours, roadworks and holidays in weeks.
const LATELY_HOURS = [1, 4, 24 * 7];

/**
 * How far each kind of trait is expected to move a leg's time, before any leg is seen: 0.1 is
 * about 10% either way. They set how much evidence a trait needs, never which way it points.
 */
const SPREAD = {
  level: 0.5,
  startAndStop: 0.5,
  detour: 0.3,
  pace: 0.1,
  truck: 0.1,
  square: 0.2,
  district: 0.05,
  timeOfDay: 0.1,
  lately: 0.1,
};

/** Shares a value between the two whole numbers around it, so that nothing jumps at a boundary. */
const around = (value) => {
  const below = Math.floor(value);
  return [
    [below, 1 - (value - below)],
    [below + 1, value - below],
  ];
};

/** A leg's first quarter of an hour, the rest of its first hour, and the remainder. */
const stretchesOf = (seconds) => {
  const first = Math.min(1, SHORT_SECONDS / seconds);
  const firstHour = Math.min(1, LONG_SECONDS / seconds);
  return { first, middle: firstHour - first, far: 1 - firstHour };
};

/**
 * What a leg has in common with others, as `[name, amount]` pairs. Each trait counts only for the
 * share of the leg that it describes, so city legs say nothing about highways or the later hours
 * of a long run. `latestAt` is the time of the newest leg learned from.
 */
export const traitsOf = (outline, startedAt, latestAt) => {
  const traits = [];
  const add = (kind, key, amount) =>
    amount && traits.push([`${kind} ${key}`, amount * SPREAD[kind]]);

  const seconds = Math.max(1, outline.seconds);
  const { first, middle, far } = stretchesOf(seconds);
  const roads = { street: 1 - outline.highwayShare, highway: outline.highwayShare };
  const town = roads.street * first;

  // The sun's time at the stop stands in for a time zone.
  const hours = startedAt / HOUR_MS + outline.sunHours;
  const day = new Date(hours * HOUR_MS).getUTCDay() % 6 === 0 ? "weekend" : "weekday";
  const hoursFromLatest = Math.abs(startedAt - latestAt) / HOUR_MS;

  for (const [road, share] of Object.entries(roads)) {
    const soon = share * first;
    add("level", `${road} first`, soon);
    add("level", `${road} middle`, share * middle);
    add("level", `${road} far`, share * far);
    add("truck", `${road} ${outline.truck}`, soon);
    for (const [hour, near] of around(hours)) {
      add("timeOfDay", `${road} ${day} ${hour % 24}`, soon * near);
    }
    for (const [block, near] of around(hours / 4)) {
      add("timeOfDay", `${road} any day ${block % 6}`, soon * near);
    }
    for (const span of LATELY_HOURS) {
      add("lately", `${road} ${span}`, soon * Math.exp(-hoursFromLatest / span));
    }
  }

  const metres = Math.max(1, outline.metres);
  add("startAndStop", "", town * (120 / (seconds + 120)));
  add("detour", "", town * Math.log(Math.min(3, metres / Math.max(1, outline.lineMetres))));
  add("district", outline.district, town);
  for (const [pace, near] of around(2 * Math.log2(metres / seconds)))
    add("pace", pace, town * near);

  const samples = Object.values(outline.squares).reduce((sum, count) => sum + count, 0);
  for (const [square, count] of Object.entries(outline.squares)) {
    add("square", square, (roads.street * count) / samples);
  }
  return traits;
};
