import { offerJob } from "./moves/dispatcher.js";
import { work } from "./moves/driver.js";
import { SPELLS, makeMoves } from "./moves/spells.js";

const MOVES = 30;

/** A few crowded minutes, with one spell, and after it any change of driver or phone. */
export const playShortShift = async (shift) => {
  const { world, dice, spell = dice.pick(Object.keys(SPELLS)) } = shift;
  shift.handset.phone.gps.park();
  await offerJob(shift);
  await world.moment();
  await work(shift);

  const changeAt = shift.cast === "alone" ? MOVES : 6 + dice.below(MOVES / 2);
  const spellAt = dice.below(Math.min(changeAt, MOVES / 2));
  await makeMoves(shift, spellAt);
  await SPELLS[spell](shift);
  await makeMoves(shift, changeAt - spellAt);
  if (changeAt < MOVES) shift.stage = "leaving";
  await makeMoves(shift, MOVES - changeAt);
};
