import SearchableMap from "minisearch/SearchableMap";
import { formsOf, isOptional, wordsOf } from "../words.js";
import { memoize } from "./memoize.js";
import { termsFor } from "./wordMatch.js";

const FIELD_SHARES = Object.entries({ name: 1, aliases: 0.9, context: 0.6 });
const OPTIONAL_BONUS = 0.04;
const UNTYPED_PENALTY = 0.25;
const PENALTY_A_WORD = 0.002;

/**
 * Finds entries, `{name, aliases?, context?}`, by the words of a hurried query. MiniSearch's own
 * scoring is left out: it takes a second over a word that half of a region's streets have.
 */
export const createNameIndex = (source) => {
  /** By term, the entries that have it in each field. */
  const terms = new SearchableMap();
  const [entries, nameWords] = [[], []];
  const wordFor = memoize((word) => ({ forms: formsOf(word), isOptional: isOptional(word) }));
  for (const each of source) {
    for (const [field] of FIELD_SHARES) {
      for (const term of new Set(wordsOf(each[field] ?? "").flatMap(formsOf))) {
        (terms.fetch(term, () => ({}))[field] ??= []).push(entries.length);
      }
    }
    const { aliases, context, ...entry } = each;
    entries.push(entry);
    nameWords.push(wordsOf(entry.name).map((word) => wordFor(word)));
  }

  /** How well each entry has this word, and which have it in a name of their own. */
  const lookUp = (word, isLast) => {
    const meanings = termsFor(terms, word, isLast);
    const credits = new Float32Array(entries.length);
    const named = [];
    for (const [term, credit] of meanings) {
      for (const [field, share] of FIELD_SHARES) {
        for (const id of terms.get(term)[field] ?? []) {
          credits[id] = Math.max(credits[id], credit * share);
          if (field !== "context") named.push(id);
        }
      }
    }
    return { meanings, credits, named };
  };

  const scoreOf = (id, hits, optionalForms) => {
    let [needed, untyped, bonus] = [0, 0, 0];
    for (const word of nameWords[id]) {
      if (word.forms.some((form) => optionalForms.includes(form))) bonus += OPTIONAL_BONUS;
      if (word.isOptional) continue;
      needed += 1;
      if (!word.forms.some((form) => hits.some(({ meanings }) => meanings.has(form)))) untyped += 1;
    }
    const credit = hits.reduce((sum, { credits }) => sum + credits[id], 0) / hits.length;
    const penalty = (untyped / (needed || 1)) * UNTYPED_PENALTY;
    return credit + bonus - penalty - nameWords[id].length * PENALTY_A_WORD;
  };

  /**
   * Gives `find(words)`: `{entry, score}` for each entry that has every word, where about 1 is a
   * name typed in full. One query reads its words in several ways, so a finder remembers them.
   */
  const createFinder = () => {
    const hitOf = memoize(lookUp);
    return (words) => {
      const needed = words.every(isOptional) ? words : words.filter((word) => !isOptional(word));
      const optionalForms = words.filter((word) => !needed.includes(word)).flatMap(formsOf);
      const hits = needed.map((word) => hitOf(word, word === words.at(-1)));
      const hasAll = (id) => hits.every(({ credits }) => credits[id] > 0);
      const ids = new Set([].concat(...hits.map(({ named }) => named.filter(hasAll))));
      return Array.from(ids, (id) => ({
        entry: entries[id],
        score: scoreOf(id, hits, optionalForms),
      }));
    };
  };
  return { createFinder };
};
