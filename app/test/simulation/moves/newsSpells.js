import { selectActiveJob, selectUnsent } from "../../../src/store/selectors/index.js";
import { LONGEST_DELAY_MS } from "../weather.js";
import { calmDown } from "./calm.js";
import { dispatchOneOf, reassign } from "./dispatcher.js";
import { takePhoneOut } from "./driver.js";
import { confirmStep, writeComment } from "./jobWork.js";
import { comment, edit, handleRequest, reply } from "./messages.js";

const NEWS = 4;

/** On a good link, a piece of news costs its receipt and nothing else. */
export const chatter = async (shift) => {
  const { world, dice, ledger, handset } = shift;
  const { link, state } = handset.phone;
  if (!(await calmDown(shift))) return;
  // Until whatever the faults left under way has timed out, and its backoff has run.
  await world.pass(3 * LONGEST_DELAY_MS);
  const isSteady = link.sockets.at(-1).connected && !link.sockets.at(-1).isCut();
  if (!isSteady || !selectActiveJob(state()) || selectUnsent(state()).comments > 0) return;
  shift.count("chatterSpells");
  const [sockets, requests] = [link.sockets.length, link.requests.length];
  for (let said = 0; said < NEWS; said += 1) {
    await dispatchOneOf(shift, [comment, edit]);
    await world.pass(dice.pick([10, 500, 8000]));
  }
  const isForNews = ({ line, status }) => !/locations|eta|route|auth/.test(line) && status !== 401;
  const lines = link.requests.slice(requests).filter(isForNews);
  if (lines.length > NEWS || lines.some(({ line }) => !line.endsWith("/receipts"))) {
    ledger.wrongs.push(`${NEWS} pieces of news took more than their receipts`);
  }
  if (link.sockets.length > sockets) ledger.wrongs.push("News had a healthy socket replaced");
};

/** The driver finishes the job with no signal, while dispatch changes it. */
export const changedUnseen = async (shift) => {
  const { world, dice, handset } = shift;
  const { phone, weather } = handset;
  const shownJob = () => phone.isInFront() && selectActiveJob(phone.state());
  if (!(await takePhoneOut(handset)) || !shownJob()) return;
  shift.count("changedUnseenSpells");
  weather.noSignal();
  for (let taps = 0; taps < 10 && shownJob(); taps += 1) {
    if (dice.chance(0.4)) await dispatchOneOf(shift, [edit]);
    await confirmStep(shift, shownJob());
    await world.pass(dice.pick([400, 3000]));
  }
  if (dice.chance(0.4)) await dispatchOneOf(shift, [edit]);
  dice.pick([() => {}, phone.kill, phone.lock])();
  dice.pick([weather.patchy, weather.oneKindOfBad, weather.fair])();
};

/** The driver asks to cancel. The job goes on, changes hands, and dispatch writes to each holder. */
export const crossedMessages = async (shift) => {
  const { world, dice, handset } = shift;
  shift.count("crossedSpells");
  const job = (await takePhoneOut(handset)) && selectActiveJob(handset.phone.state());
  if (job) await writeComment(shift, job, true).then(world.moment);
  if (dice.chance(0.5)) handset.phone.lock();
  await dispatchOneOf(shift, [handleRequest]).then(world.moment);
  for (const moves of [[reassign], [comment], [edit], [reply], [reassign, reply], [reply]]) {
    await dispatchOneOf(shift, moves);
    await world.pass(dice.pick([10, 2000]));
  }
};
