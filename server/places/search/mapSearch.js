import Database from "better-sqlite3";
import { distanceM } from "@tow/rules";
import { CORNER_WORDS, NEARBY_WORDS } from "../vocabulary.js";
import { findHouse, findMilestone } from "./houseNumbers.js";
import { createNameIndex } from "./nameIndex.js";
import { isDistrictName, jointBefore, numberBeside, standsAlone, weigh } from "./readings.js";

// Of the names that the same words may mean.
const NAMES_TRIED = 24;
const STREETS_TRIED = 300;

const WEIGHT_BONUS = 0.04;
const PENALTY_A_DOUBLING = 0.015;
const LOCAL_M = 5000;
const SCORES = {
  house: 0.35,
  houseOnLikeName: 0.15,
  crossing: 0.35,
  houseByCrossing: 0.01,
  insideLongerName: -0.5,
};

const labelOf = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");
const isStreet = ({ entry }) => entry.kind === "street";

/** The first `most` for each run of words. */
const firstOfEachRun = (mentions, most) => {
  const counts = {};
  return mentions.filter(
    ({ start, end }) => (counts[[start, end]] = (counts[[start, end]] ?? 0) + 1) <= most,
  );
};

/** Opens an imported map's places. Gives `search(tokens, near)`, whose results are in no order. */
export const openMapSearch = (file) => {
  const db = new Database(file, { readonly: true });
  const mentionsIn = createNameIndex(db.prepare("select * from place").iterate());
  const areas = new Set(db.prepare("select distinct area from place").pluck().all());
  const housesOn = db.prepare("select * from address where street = ?");
  const crossingsOf = db.prepare("select * from crossing where street = ?");
  const crossStreetOf = db
    .prepare("select name from crossing join place on id = other where street = ? limit 1")
    .pluck();

  /** Best first: among names that match as well, the greater and the nearer one. */
  const rankedMentions = (tokens, near) => {
    const favour = (entry) =>
      entry.weight * WEIGHT_BONUS -
      Math.log2(1 + distanceM(near, entry) / LOCAL_M) * PENALTY_A_DOUBLING;
    const mentions = mentionsIn(tokens, favour).filter(
      (each) => !(isStreet(each) && isDistrictName(tokens, each)),
    );
    const longNames = firstOfEachRun(
      mentions.filter((each) => isStreet(each) && each.isSpelled && each.length > 1),
      1,
    );
    for (const mention of mentions) {
      const { entry, start, end } = mention;
      // "Pedro Moreno" is no mention of Moreno.
      const isInside = longNames.some(
        (long) => long.start <= start && long.end >= end && long.length > mention.length,
      );
      if (isInside) mention.quality += SCORES.insideLongerName;
      mention.isArea =
        (areas.has(entry.name) && !mention.hasType) || isDistrictName(tokens, mention);
      mention.numberAt = isStreet(mention) ? numberBeside(tokens, mention) : undefined;
      mention.weighed = weigh(tokens, [mention], mention.numberAt);
    }
    return mentions.sort((a, b) => b.weighed.score - a.weighed.score);
  };

  /** `apart()` tells it from another of the same label. */
  const resultOf = ({ id, kind, name, detail, area, lat, lng }, score, guess) => {
    const apart = () => kind === "street" && crossStreetOf.get(id);
    const isArea = kind === "place" && areas.has(name);
    return { kind, label: labelOf(name, detail, area), lat, lng, guess, score, apart, isArea };
  };

  /** The house or the post that the text asks for on a street, or else the nearest that the map has. */
  const spotOn = ({ entry, numberAt, start }, { tokens, milestone }) => {
    const houses = housesOn.all(entry.id);
    if (numberAt === undefined) {
      const post = findMilestone(houses, milestone.distance);
      return { ...post, kind: "milestone", name: `${entry.name} ${milestone.written}` };
    }
    const house = findHouse(houses, tokens[numberAt].word);
    const written = house?.isExact ? house.number : tokens[numberAt].word.toUpperCase();
    const name = numberAt < start ? `${written} ${entry.name}` : `${entry.name} ${written}`;
    return { ...house, kind: "address", name };
  };

  const asPlace = (mention, query) => {
    const { entry, numberAt, weighed } = mention;
    const { score, isDoubtful, isAllRead } = weighed;
    const isNumbered = isStreet(mention) && (numberAt !== undefined || Boolean(query.milestone));
    const spot = isNumbered ? spotOn(mention, query) : {};
    if (spot.isExact) {
      // A house must not lift a name that is only like the one written above that one.
      const bonus = mention.isSpelled ? SCORES.house : SCORES.houseOnLikeName;
      return resultOf({ ...entry, ...spot }, score + bonus, isDoubtful);
    }
    if (!standsAlone(query.tokens, mention, weighed)) return null;
    return resultOf(
      { ...entry, ...spot, kind: entry.kind },
      score,
      isNumbered || isDoubtful || !isAllRead,
    );
  };

  const asCrossings = (first, query) => {
    const others = query.crossStreets.filter(
      ({ start, end }) => start > first.end || (query.isNearby && end < first.start),
    );
    if (others.length === 0) return [];
    return crossingsOf.all(first.entry.id).flatMap((crossing) => {
      const other = others.find(({ entry }) => entry.id === crossing.other);
      if (!other) return [];
      const joint = jointBefore(query.tokens, other);
      const { score, isDoubtful } = weigh(query.tokens, [first, other], first.numberAt);
      const corner = resultOf(
        { ...crossing, kind: "crossing", name: `${first.entry.name} & ${other.entry.name}` },
        score + SCORES.crossing,
        isDoubtful || query.isNearby,
      );
      // Unless it is on the corner, a house that the map has is better than the street near it.
      const house = !joint.some((word) => CORNER_WORDS.has(word)) && asPlace(first, query);
      return house?.kind === "address"
        ? [{ ...house, score: corner.score + SCORES.houseByCrossing }, corner]
        : corner;
    });
  };

  return ({ tokens, milestone }, near) => {
    const mentions = rankedMentions(tokens, near);
    const streets = firstOfEachRun(mentions.filter(isStreet), STREETS_TRIED);
    const crossStreets = streets.filter(
      (each) => each.from > 0 && jointBefore(tokens, each).length > 0,
    );
    const isNearby = tokens.some(({ word }) => NEARBY_WORDS.has(word));
    const query = { tokens, milestone, crossStreets, isNearby };
    return [
      ...firstOfEachRun(mentions, NAMES_TRIED).flatMap((each) => asPlace(each, query) ?? []),
      ...streets.flatMap((each) => asCrossings(each, query)),
    ];
  };
};
