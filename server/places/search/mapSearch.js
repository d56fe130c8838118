import Database from "better-sqlite3";
import { distanceM } from "@tow/rules";
import { wordsOf } from "../words.js";
import { findHouse } from "./houseNumbers.js";
import { memoize } from "./memoize.js";
import { createNameIndex } from "./nameIndex.js";
import { asAddresses, asCrossings, asName } from "./readings.js";

const NAMES_TRIED = 24;
const STREETS_TRIED = 300;
const WEIGHT_BONUS = 0.04;
const PENALTY_A_DOUBLING = 0.015;
const LOCAL_M = 5000;
const SCORES = { house: 0.15, unknownHouse: -0.15, crossing: 0.02, noCrossing: -0.5 };

const labelOf = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");

/** Best first: among names that match as well, the greater and the nearer one. */
const ranked = (found, near) => {
  for (const hit of found) {
    const far = Math.log2(1 + distanceM(near, hit.entry) / LOCAL_M);
    hit.score += hit.entry.weight * WEIGHT_BONUS - far * PENALTY_A_DOUBLING;
  }
  return found.sort((a, b) => b.score - a.score);
};

/**
 * Opens an imported map's places. Gives `searchNear(place)`, which gives `search(words)` for one
 * query, whose results are in no order.
 */
export const openMapSearch = (file) => {
  const db = new Database(file, { readonly: true });
  const index = createNameIndex(db.prepare("select * from place").iterate());
  const housesOn = db.prepare("select * from address where street = ?");
  const crossingsOf = db.prepare("select * from crossing where street = ?");
  const crossStreetOf = db
    .prepare("select name from crossing join place on id = other where street = ? limit 1")
    .pluck();

  /** `apart` tells it from another of the same label. */
  const resultOf = ({ id, kind, name, detail, area, lat, lng }, score) => {
    const apart = kind === "street" ? crossStreetOf.get(id) : undefined;
    return { kind, label: labelOf(name, detail, area), apart, lat, lng, score };
  };

  const namesIn = (found, change = 0) =>
    found.slice(0, NAMES_TRIED).map(({ entry, score }) => resultOf(entry, score + change));

  const addressesOn = (streets, { number, isNumberFirst, street: typed }) =>
    streets
      .slice(0, NAMES_TRIED)
      // "I 95" is that road, and not number 95 on it.
      .filter(({ entry }) => typed.includes(number) || !wordsOf(entry.name).includes(number))
      .map(({ entry, score }) => {
        const house = findHouse(housesOn.all(entry.id), number);
        const [kind, written, change] = house?.isExact
          ? ["address", house.number, SCORES.house]
          : ["street", number.toUpperCase(), SCORES.unknownHouse];
        const name = isNumberFirst ? `${written} ${entry.name}` : `${entry.name} ${written}`;
        return resultOf({ ...entry, ...house, kind, name }, score + change);
      });

  const crossingsBetween = (streets, others) => {
    if (streets.length === 0) return [];
    const otherById = new Map(others.map((other) => [other.entry.id, other]));
    const found = streets.slice(0, STREETS_TRIED).flatMap(({ entry, score }) =>
      crossingsOf.all(entry.id).flatMap((crossing) => {
        const other = otherById.get(crossing.other);
        if (!other) return [];
        const place = {
          ...crossing,
          kind: "crossing",
          name: `${entry.name} & ${other.entry.name}`,
        };
        return resultOf(place, (score + other.score) / 2 + SCORES.crossing);
      }),
    );
    // The first street is still a start, while the second is half typed or does not cross it.
    return found.length > 0 ? found : namesIn(streets, SCORES.noCrossing);
  };

  return (near) => {
    const find = index.createFinder();
    const streetsLike = memoize((words) =>
      ranked(
        find(words).filter(({ entry }) => entry.kind === "street"),
        near,
      ),
    );
    return (words) => [
      ...namesIn(ranked(find(asName(words)), near)),
      ...asAddresses(words).flatMap((address) => addressesOn(streetsLike(address.street), address)),
      ...asCrossings(words).flatMap((pair) =>
        crossingsBetween(...pair.map((name) => streetsLike(name))),
      ),
    ];
  };
};
