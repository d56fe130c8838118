import { dispatch, offerJob } from "./moves/dispatcher.js";
import { work } from "./moves/driver.js";
import { createFaults } from "./moves/faults.js";
import { SPELLS } from "./moves/spells.js";

const MOVES = 30;
const PAUSES_MS = [10, 50, 300, 1000, 2000, 6000];

/** A few minutes in which moves and faults come too fast for the last to have played out. */
export const playShortShift = async (shift) => {
  const { world, dice, spell = dice.pick(Object.keys(SPELLS)) } = shift;
  shift.handset.phone.gps.park();
  await offerJob(shift);
  await world.moment();
  await work(shift);

  const strike = createFaults(shift);
  const changeAt = shift.cast === "alone" ? MOVES : 6 + dice.below(MOVES / 2);
  const spellAt = dice.below(Math.min(changeAt, MOVES - 6));
  const moves = [work, work, work, work, work, strike, strike, strike, dispatch, dispatch];
  for (let move = 0; move < MOVES; move += 1) {
    if (move === changeAt) shift.stage = "leaving";
    await (move === spellAt ? SPELLS[spell] : dice.pick(moves))(shift);
    await world.pass(dice.pick(PAUSES_MS));
  }
};
