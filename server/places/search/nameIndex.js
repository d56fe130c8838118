import MiniSearch from "minisearch";
import { formsOf, isOptional, wordsOf } from "../words.js";
import { creditFor, queryFor } from "./wordMatch.js";

const FIELD_SHARE = { name: 1, aliases: 0.9, context: 0.6 };
const OPTIONAL_BONUS = 0.04;
const UNTYPED_PENALTY = 0.25;
const PENALTY_A_WORD = 0.002;

/**
 * Finds entries, `{name, aliases?, context?}`, by the words of a hurried query. `find` gives
 * `{entry, score}` for each that has every word, where 1 is a name typed in full.
 */
export const createNameIndex = (entries) => {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_SHARE),
    tokenize: wordsOf,
    processTerm: formsOf,
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term },
  });
  const known = [];
  for (const { aliases, context, ...entry } of entries) {
    index.add({ id: known.length, name: entry.name, aliases, context });
    known.push({ entry, words: wordsOf(entry.name) });
  }

  /** By entry, how well it has this word, and as which of its own words. */
  const lookUp = (word, isLast) => {
    const hits = new Map();
    for (const { id, match } of index.search(queryFor(word, isLast))) {
      let best = { credit: 0 };
      for (const [term, fields] of Object.entries(match)) {
        const credit =
          creditFor(word, term) * Math.max(...fields.map((field) => FIELD_SHARE[field]));
        if (credit > best.credit) best = { credit, term, isNamed: String(fields) !== "context" };
      }
      hits.set(id, best);
    }
    return hits;
  };

  const scoreOf = (words, hits, optionalForms) => {
    const isAmong = (terms) => (word) => formsOf(word).some((form) => terms.includes(form));
    const isTyped = isAmong([...hits.map(({ term }) => term), ...optionalForms]);
    const needed = words.filter((word) => !isOptional(word));
    const untyped = needed.filter((word) => !isTyped(word)).length / (needed.length || 1);
    const credit = hits.reduce((sum, hit) => sum + hit.credit, 0) / hits.length;
    const bonus = words.filter(isAmong(optionalForms)).length * OPTIONAL_BONUS;
    return credit - untyped * UNTYPED_PENALTY + bonus - words.length * PENALTY_A_WORD;
  };

  /** One query reads its words in several ways, so a finder remembers what it has looked up. */
  const createFinder = () => {
    const seen = new Map();
    const hitsOf = (word, isLast) => {
      const key = `${word} ${isLast}`;
      if (!seen.has(key)) seen.set(key, lookUp(word, isLast));
      return seen.get(key);
    };
    return (words) => {
      const needed = words.every(isOptional) ? words : words.filter((word) => !isOptional(word));
      const optionalForms = words.filter((word) => !needed.includes(word)).flatMap(formsOf);
      const byWord = needed.map((word) => hitsOf(word, word === words.at(-1)));
      const found = [];
      for (const id of byWord[0]?.keys() ?? []) {
        const hits = byWord.map((each) => each.get(id));
        if (!hits.every(Boolean) || !hits.some(({ isNamed }) => isNamed)) continue;
        found.push({
          entry: known[id].entry,
          score: scoreOf(known[id].words, hits, optionalForms),
        });
      }
      return found;
    };
  };
  return { createFinder };
};
