import { shiftChangeNoted } from "../../store/runtime/session.js";
import {
  selectCanErase,
  selectIsLeavingUnfinished,
  selectLeftBehind,
} from "../../store/selectors/index.js";
import { isSuccess } from "../api/outcomes.js";
import { withTimeout } from "../concurrency.js";

const ROUND_MS = 5000;
// Rounds and not seconds, so that a slower link is given longer.
const FRUITLESS_ROUNDS = 6;

/**
 * Keeps the next driver waiting while the last one's session sends what it still holds.
 * `mayEnter` resolves to true once that has gone or is to be erased, and to false if they go back.
 */
export const startShiftChange = ({ store, send, timers, currentSync, name }) => {
  let isOver = false;
  let resolve;
  const mayEnter = new Promise((settle) => (resolve = settle));
  let stall = { left: Infinity, rounds: 0, isServerUp: true };

  const countLeft = () => {
    const state = store.getState();
    // A session that has ended took its duty with it.
    const isUnfinished = Boolean(currentSync()) && selectIsLeavingUnfinished(state);
    return selectLeftBehind(state).total + Number(isUnfinished);
  };

  const blockedBy = () => {
    if (!currentSync()) return "session_ended";
    if (!stall.isServerUp) return "no_signal";
    return stall.rounds >= FRUITLESS_ROUNDS ? "server_refuses" : null;
  };

  const end = (isIn) => {
    if (isOver) return;
    isOver = true;
    unsubscribe();
    store.dispatch(shiftChangeNoted(null));
    resolve(isIn);
  };

  const review = () => {
    if (isOver) return;
    const left = countLeft();
    if (left === 0) return end(true);
    if (left < stall.left) stall = { left, rounds: 0, isServerUp: true };
    if (store.getState().session.shiftChange?.blockedBy === blockedBy()) return;
    store.dispatch(shiftChangeNoted({ name, blockedBy: blockedBy() }));
  };

  // Work that stays while the server answers other calls is stuck. Otherwise it only lacks a signal.
  const keepTrying = async () => {
    while (!isOver && currentSync()) {
      const watched = stall;
      currentSync().catchUp();
      await withTimeout(mayEnter, ROUND_MS, timers);
      if (isOver || stall !== watched) continue;
      watched.isServerUp = isSuccess(await send("GET /health"));
      watched.rounds = watched.isServerUp ? watched.rounds + 1 : 0;
      review();
    }
  };

  const unsubscribe = store.subscribe(review);
  review();
  keepTrying();

  return {
    mayEnter,
    erase: () => selectCanErase(store.getState()) && end(true),
    abandon: () => end(false),
  };
};
