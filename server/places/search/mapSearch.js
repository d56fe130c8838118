import Database from "better-sqlite3";
import { distanceM } from "@tow/rules";
import { wordsOf } from "../words.js";
import { findHouse } from "./houseNumbers.js";
import { createNameIndex } from "./nameIndex.js";
import { asAddresses, asCrossings, asName } from "./readings.js";

const NAMES_TRIED = 24;
const STREETS_TRIED = 300;
const WEIGHT_BONUS = 0.04;
const PENALTY_A_DOUBLING = 0.015;
const LOCAL_M = 5000;
const SCORES = { house: 0.15, unknownHouse: -0.15, crossing: 0.02, noCrossing: -0.5 };

const labelOf = (...parts) => [...new Set(parts.filter(Boolean))].join(", ");

/** Opens an imported map's places. Gives `search(words, near)`, whose results are in no order. */
export const openMapSearch = (file) => {
  const db = new Database(file, { readonly: true });
  const index = createNameIndex(db.prepare("select * from place").iterate());
  const housesOn = db.prepare("select * from address where street = ?");
  const crossingsOf = db.prepare("select * from crossing where street = ?");
  const crossStreetOf = db
    .prepare("select name from crossing join place on id = other where street = ? limit 1")
    .pluck();

  return (words, near) => {
    const find = index.createFinder();
    const farPenalty = (at) => PENALTY_A_DOUBLING * Math.log2(1 + distanceM(near, at) / LOCAL_M);
    const ranked = (found) =>
      found
        .map(({ entry, score }) => ({
          ...entry,
          score: score + entry.weight * WEIGHT_BONUS - farPenalty(entry),
        }))
        .sort((a, b) => b.score - a.score);
    const streetsLike = (name) => ranked(find(name).filter(({ entry }) => entry.kind === "street"));

    /** `apart` tells it from another of the same label. */
    const resultOf = (place, changes) => {
      const { id, kind, name, detail, area, lat, lng, score } = { ...place, ...changes };
      const apart = kind === "street" ? crossStreetOf.get(id) : undefined;
      return { kind, label: labelOf(name, detail, area), apart, lat, lng, score };
    };

    const names = ranked(find(asName(words)))
      .slice(0, NAMES_TRIED)
      .map((place) => resultOf(place));

    const addresses = asAddresses(words).flatMap(({ number, isNumberFirst, street: name }) =>
      streetsLike(name)
        // "I 95" is that road, and not number 95 on it.
        .filter((street) => name.includes(number) || !wordsOf(street.name).includes(number))
        .slice(0, NAMES_TRIED)
        .map((street) => {
          const house = findHouse(housesOn.all(street.id), number);
          const written = house?.isExact ? house.number : number.toUpperCase();
          return resultOf(street, {
            ...house,
            kind: house?.isExact ? "address" : "street",
            name: isNumberFirst ? `${written} ${street.name}` : `${street.name} ${written}`,
            score: street.score + (house?.isExact ? SCORES.house : SCORES.unknownHouse),
          });
        }),
    );

    const crossings = asCrossings(words).flatMap(([one, other]) => {
      const others = new Map(streetsLike(other).map((street) => [street.id, street]));
      const streets = streetsLike(one).slice(0, STREETS_TRIED);
      const found = streets.flatMap((street) =>
        crossingsOf
          .all(street.id)
          .filter((crossing) => others.has(crossing.other))
          .map((crossing) => {
            const { name, score } = others.get(crossing.other);
            return resultOf(crossing, {
              kind: "crossing",
              name: `${street.name} & ${name}`,
              score: (street.score + score) / 2 + SCORES.crossing,
            });
          }),
      );
      if (found.length > 0) return found;
      // The first street is still a start, while the second is half typed or does not cross it.
      return streets
        .slice(0, NAMES_TRIED)
        .map((street) => resultOf(street, { score: street.score + SCORES.noCrossing }));
    });

    return [...names, ...addresses, ...crossings];
  };
};
