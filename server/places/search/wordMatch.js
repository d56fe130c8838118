import { formsOf } from "../words.js";

const CREDIT = { exact: 1, begun: 0.8, oneSlip: 0.7, twoSlips: 0.55 };

const hasDigit = (word) => /\d/.test(word);
const editsAllowed = (word) => (hasDigit(word) || word.length < 4 ? 0 : word.length < 6 ? 1 : 2);

/** Two letters changing places is one slip of the hand, though it counts as two edits. */
const swapsOf = (word) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

const isOneSlip = (word, term) => {
  const at = [...word].findIndex((letter, index) => letter !== term[index]);
  const [typed, meant] = [word.slice(at), term.slice(at)];
  const tails = [typed.slice(1), meant.slice(1)];
  return (
    tails[0] === tails[1] || tails[0] === meant || typed === tails[1] || swapsOf(typed)[0] === meant
  );
};

/** The MiniSearch query for one typed word. A single letter begins a word only while it is last. */
export const queryFor = (word, isLast) => {
  const prefix = !hasDigit(word) && (isLast || word.length > 1);
  const fuzzy = editsAllowed(word);
  const others = [...formsOf(word).slice(1), ...(fuzzy === 1 ? swapsOf(word) : [])];
  return { queries: [{ queries: [word], prefix, fuzzy }, ...others] };
};

/** From 0 to 1, how surely `word` means a `term` that its query found. */
export const creditFor = (word, term) => {
  if (formsOf(word).includes(term)) return CREDIT.exact;
  if (term.startsWith(word)) return CREDIT.begun;
  return isOneSlip(word, term) ? CREDIT.oneSlip : CREDIT.twoSlips;
};
