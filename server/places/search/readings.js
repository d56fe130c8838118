// What the words around a mention say of it.
import { CROSSING_WORDS, DIRECTIONS, DISTRICT_WORDS } from "../vocabulary.js";
import { formsOf } from "../words.js";
import { isNumber } from "./query.js";

const COVERAGE_WEIGHT = 0.6;
const NEARBY_SHARE = 0.9;
const LEAD_PENALTIES = [0, 0.2, 0.25, 0.3];
const OTHER_NAME_PENALTY = 0.3;

const isAmong = (words, token) =>
  Boolean(token) && formsOf(token.word).some((form) => words.has(form));
const isJoint = (token) => CROSSING_WORDS.has(token?.word);
const hasDigit = ({ word }) => /\d/.test(word);

/** "Col. Juárez" is no street, whatever the streets are called. */
export const isDistrictName = (tokens, { from, start, entry }) =>
  tokens.slice(from, start).some((token) => isAmong(DISTRICT_WORDS, token)) &&
  !/^(col|fracc)/i.test(entry.name);

/** Where the house's number is beside a street's name, if it has one. */
export const numberBeside = (tokens, { from, to, isTypeLast, hasType }) => {
  const { clause } = tokens[from];
  const past = (at, step) => (isAmong(DIRECTIONS, tokens[at]) ? at + step : at);
  // Across a comma, five digits are a postcode.
  const isHouse = (at) =>
    isNumber(tokens[at]?.word) && (tokens[at].clause === clause || tokens[at].word.length < 5);
  const [before, after] = [past(from - 1, -1), past(to, 1)];
  // In "lote 12 Hidalgo" the number is another word's, but not in "outside 12 Main St".
  const owner = tokens[before - 1];
  const isOwned = owner?.isNeeded && owner.clause === tokens[before].clause && !hasDigit(owner);
  const isEnglish = (isTypeLast && hasType) || isAmong(DIRECTIONS, tokens[from]);
  const sides = isTypeLast ? [before, after] : [after, before];
  return sides.find((at) => isHouse(at) && (at === after || !isOwned || isEnglish));
};

/** The words that join a street's name to an earlier one's: "y", "casi esquina con". */
export const jointBefore = (tokens, { from, start }) => {
  let first = from;
  while (isJoint(tokens[first - 1])) first--;
  return tokens
    .slice(first, start)
    .filter(isJoint)
    .map(({ word }) => word);
};

/**
 * How well these mentions, and the number at `numberAt`, account for a text. Addresses come first
 * and their districts after, so only later words may name what a street is near. A part of a name
 * beside a strange word `mayBeOther`: a name that the map lacks.
 */
export const weigh = (tokens, mentions, numberAt) => {
  const [first] = mentions;
  const strange = [];
  let [count, covered] = [0, 0];
  for (const [at, token] of tokens.entries()) {
    const isOwn = at === numberAt || mentions.some(({ start, end }) => at >= start && at < end);
    if (!token.isNeeded || (isJoint(token) && !isOwn)) continue;
    const mayBeNear =
      first.entry.kind !== "street" ||
      at >= first.end ||
      token.clause !== tokens[first.start].clause;
    const credit = isOwn ? 1 : mayBeNear ? first.creditNear(at) * NEARBY_SHARE : 0;
    if (credit === 0) strange.push(at);
    count += 1;
    covered += credit;
  }
  const isStrangeBeside = (at, of) =>
    strange.includes(at) && tokens[at].clause === tokens[of].clause;
  const mayBeOther = mentions.some(
    ({ start, end, isWhole }) =>
      !isWhole && (isStrangeBeside(start - 1, start) || isStrangeBeside(end, end - 1)),
  );
  const lead = strange.filter((at) => at < first.start).map((at) => tokens[at]);
  const quality = mentions.reduce((sum, each) => sum + each.quality, 0) / mentions.length;
  const penalty =
    (LEAD_PENALTIES[lead.length] ?? LEAD_PENALTIES.at(-1)) + (mayBeOther ? OTHER_NAME_PENALTY : 0);
  return {
    score: quality + (COVERAGE_WEIGHT * covered) / (count || 1) - penalty,
    lead,
    mayBeOther,
    isDoubtful: mayBeOther || mentions.some(({ hasSlip }) => hasSlip),
    isAllRead: strange.length === 0,
  };
};

/**
 * Whether a name with no house or corner to confirm it is a result. After other words it must be
 * plainly written, or every state, district and landmark would make one.
 */
export const standsAlone = (tokens, mention, { lead, mayBeOther }) => {
  if (lead.length === 0) return mention.isSpelled || !mayBeOther;
  const isInOpening = tokens[mention.start].clause === 0 && !lead.some(hasDigit);
  if (!mention.isSpelled || (mention.isArea && !isInOpening)) return false;
  if (mention.hasType) return true;
  return (
    mention.isWhole && (mention.length > 1 || (isInOpening && !hasDigit(tokens[mention.start])))
  );
};
