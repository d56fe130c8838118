import { createHash } from "node:crypto";

/** Chance that depends on nothing but the seed. */
export const createDice = (seed) => {
  let block = Buffer.from(String(seed));
  let used = Infinity;

  const random = () => {
    if (used >= block.length) [block, used] = [createHash("sha512").update(block).digest(), 0];
    used += 4;
    return block.readUInt32LE(used - 4) / 2 ** 32;
  };
  const below = (limit) => Math.floor(random() * limit);

  return {
    random,
    below,
    chance: (share) => random() < share,
    pick: (choices) => choices[below(choices.length)],
    newId: () => `${seed}-${below(2 ** 32).toString(16)}-${below(2 ** 32).toString(16)}`,
  };
};
