import SearchableMap from "minisearch/SearchableMap";
import { CROSSING_WORDS } from "../vocabulary.js";
import { formsOf, isOptional, isStreetType, wordsOf } from "../words.js";
import { BEGUN_CREDIT, termsFor } from "./wordMatch.js";

// Of the entries that have a word. In a region, a common word is in tens of thousands.
const MOST_CANDIDATES = 400;
const ALIAS_SHARE = 0.9;
const OPTIONAL_BONUS = 0.04;
const UNTYPED_PENALTY = 0.25;
const PENALTY_A_WORD = 0.002;

/**
 * Finds entries, `{name, aliases?, context?}`, wherever a hurried text mentions them. MiniSearch's
 * own scoring is left out: it takes a second over a word that half of a region's streets have.
 */
export const createNameIndex = (source) => {
  /** By term, the entries that have it in each field. */
  const terms = new SearchableMap();
  const [entries, names, known] = [[], [], new Map()];
  const describe = (word) =>
    known.get(word) ??
    known
      .set(word, {
        forms: formsOf(word),
        isOptional: isOptional(word),
        isJoint: CROSSING_WORDS.has(word),
        isType: isStreetType(word),
      })
      .get(word);

  for (const { aliases, context, ...entry } of source) {
    const words = wordsOf(entry.name).map(describe);
    const own = words.filter((word) => !word.isOptional);
    for (const [field, text] of Object.entries({ name: entry.name, aliases, context })) {
      // "C Street" has only words that another name could do without.
      const list = field === "name" && own.length === 0 ? "plainName" : field;
      for (const term of new Set(wordsOf(text ?? "").flatMap(formsOf))) {
        (terms.fetch(term, () => ({}))[list] ??= []).push(entries.length);
      }
    }
    entries.push(entry);
    names.push({ words, needed: own.length > 0 ? own : words });
  }

  /** What a token may mean, the entries whose names it may be in, and its credit in their other fields. */
  const lookUp = (token, at, tokens) => {
    const meanings = termsFor(terms, token.word, at === tokens.length - 1);
    const found = {
      named: [],
      credits: new Float32Array(entries.length),
      aliases: new Map(),
      context: new Float32Array(entries.length),
    };
    for (const [term, credit] of meanings) {
      const { name = [], plainName = [], aliases = [], context = [] } = terms.get(term);
      const plain = credit === 1 ? plainName : [];
      for (const id of token.isNeeded ? plain.concat(name, aliases) : plain) {
        if (found.credits[id] === 0) found.named.push(id);
        found.credits[id] = Math.max(found.credits[id], credit);
      }
      if (!token.isNeeded) continue;
      for (const id of aliases) found.aliases.set(id, Math.max(found.aliases.get(id) ?? 0, credit));
      for (const id of context) found.context[id] = Math.max(found.context[id], credit);
    }
    return { ...token, ...found, meanings };
  };

  /** The entries most worth reading from `start`, by a quick count of the tokens that they have. */
  const candidatesAt = (tokens, start, favour) => {
    const { named } = tokens[start];
    if (named.length <= MOST_CANDIDATES) return named;
    const promise = Float32Array.from(named, (id) =>
      tokens.reduce(
        (sum, { credits, context }) => sum + Math.max(credits[id], context[id] / tokens.length),
        favour(entries[id]) + UNTYPED_PENALTY / names[id].needed.length,
      ),
    );
    const least = promise.toSorted().at(-MOST_CANDIDATES);
    return named.filter((_, at) => promise[at] >= least);
  };

  const creditFor = ({ meanings }, { forms }) =>
    forms.reduce((best, form) => Math.max(best, meanings.get(form) ?? 0), 0);

  /** The longest run of tokens from `start` that an entry's names hold, each of its words once. */
  const mentionAt = (tokens, start, id) => {
    const { words, needed } = names[id];
    const entry = entries[id];
    const [typed, credits] = [[], []];
    let end = start;
    for (let at = start; at < tokens.length; at++) {
      const token = tokens[at];
      if (token.clause !== tokens[start].clause && entry.kind === "street") break;
      if (!token.isNeeded && needed !== words) continue;
      let [word, credit] = [null, 0];
      for (const each of words) {
        const own = typed.includes(each) ? 0 : creditFor(token, each);
        if (own > credit) [word, credit] = [each, own];
      }
      credit = Math.max(credit, (token.aliases.get(id) ?? 0) * ALIAS_SHARE);
      if (credit === 0) break;
      typed.push(word);
      credits.push(credit);
      end = at + 1;
    }

    const isTelling = (word) => !word || (needed.includes(word) && !word.isJoint);
    if (!typed.some(isTelling) && typed.length < needed.length) return null;

    const isBeside = (at, of) => tokens[at]?.clause === tokens[of].clause && !tokens[at].isNeeded;
    let [from, to] = [start, end];
    while (isBeside(from - 1, start)) from--;
    while (isBeside(to, end - 1)) to++;
    const optional = tokens.slice(from, to).filter((token) => !token.isNeeded);
    const extras = words.filter((word) => optional.some((token) => creditFor(token, word) === 1));
    const untyped = needed.filter((word) => !typed.includes(word)).length / needed.length;
    const credit = credits.reduce((sum, each) => sum + each) / credits.length;
    return {
      entry,
      start,
      end,
      from,
      to,
      length: credits.length,
      isWhole: untyped === 0,
      isSpelled: credit >= ALIAS_SHARE,
      hasSlip: credits.some((each) => each < BEGUN_CREDIT * ALIAS_SHARE),
      hasType: extras.some((word) => word.isType),
      isTypeLast: words.findLastIndex((word) => word.isType) > 0 && !words[0].isType,
      quality:
        credit +
        extras.length * OPTIONAL_BONUS -
        untyped * UNTYPED_PENALTY -
        words.length * PENALTY_A_WORD,
      creditNear: (at) => tokens[at].context[id],
    };
  };

  /**
   * Every mention of an entry. Its words run from `start` to `end`, and with the optional ones around
   * them from `from` to `to`. A `quality` of about 1 is a name typed in full. `creditNear(at)` says
   * how well another token names what the entry is near. `favour(entry)` is added to its quality.
   */
  return (query, favour = () => 0) => {
    const tokens = query.map(lookUp);
    const reached = new Map();
    const mentions = [];
    for (const start of tokens.keys()) {
      for (const id of candidatesAt(tokens, start, favour)) {
        const mention = mentionAt(tokens, start, id);
        if (!mention || mention.end <= reached.get(id)) continue;
        reached.set(id, mention.end);
        mention.quality += favour(mention.entry);
        mentions.push(mention);
      }
    }
    return mentions;
  };
};
