import { NOTHING_KEPT, keptReplaced } from "../store/index.js";
import { selectIsTracking, selectUnsent } from "../store/selectors.js";
import { halted, handoverChanged, signedIn, signedOut } from "../store/session.js";
import { dutyChosen, sessionStarted } from "../store/shift.js";
import { createCustody } from "./custody.js";
import { openJournal } from "./journal.js";
import { startSync } from "./sync/index.js";
import { createTurns, shareRun, within } from "./turns.js";
import { isDone } from "./verdicts.js";

const FAREWELL_MS = 15_000;
// A whole shift signs in at once, and the server hashes a few passwords at a time.
const LOGIN_TIMEOUT_MS = 20_000;
const LOGIN_FAULTS = ["invalid_credentials", "account_disabled", "too_many_attempts"];

const faultOf = ({ code, verdict }) => {
  if (LOGIN_FAULTS.includes(code)) return code;
  return verdict === "refused" ? "invalid_credentials" : "no_answer";
};

/** Opens, hands over and ends sessions. At most one is running, as `sync()`. */
export const createSessions = ({ phone, store, clock, send }) => {
  const custody = createCustody(phone);
  const inTurn = createTurns();
  let owner = null;
  let journal = null;
  let sync = null;
  let arriving = null;

  const logOut = ({ refreshToken }) => send("POST /auth/logout", { data: { refreshToken } });

  const stop = () => {
    sync?.close();
    sync = null;
  };

  const shut = async () => {
    stop();
    await journal?.close();
    journal = null;
  };

  const run = (tokens) => {
    sync = startSync({
      phone,
      store,
      clock,
      send,
      journal,
      tokens,
      leaving: () => owner.leaving,
      onRefreshed: custody.renew,
      logOut: () => logOut(tokens),
      onEnded: (reason) => {
        stop();
        owner = { driver: owner.driver, reason: owner.leaving ? null : reason };
        store.dispatch(signedOut(owner.reason));
        return custody.release(owner);
      },
    });
  };

  const load = async () => {
    await shut();
    const stored = await custody.read();
    owner = stored.owner;
    if (owner) journal = await openJournal(phone, store, owner.driver.id);
    else store.dispatch(keptReplaced(NOTHING_KEPT));
    clock.restore(store.getState().kept.clock);
    if (stored.tokens) run(stored.tokens);
    store.dispatch(
      stored.tokens && !owner.leaving ? signedIn(owner.driver) : signedOut(owner?.reason),
    );
  };

  const loadOrHalt = () => load().catch(() => store.dispatch(halted("unreadable")));

  const admit = ({ driver, ...tokens }) =>
    inTurn(async () => {
      if (sync) logOut(sync.tokens);
      // Before the new tokens are stored, so that no crash lets them resume the old tracking.
      await journal?.show(sessionStarted());
      await shut();
      const fault = await custody.hand({ driver }, { ...tokens, driverId: driver.id }).then(
        () => null,
        () => "not_saved",
      );
      await loadOrHalt();
      return fault;
    });

  const takeArriving = () => {
    const session = arriving;
    arriving = null;
    store.dispatch(handoverChanged(null));
    return session;
  };

  return {
    sync: () => sync,

    /** Reads what is stored, unless that has been done. */
    open: () =>
      inTurn(async () => {
        if (!["signedIn", "signedOut"].includes(store.getState().session.phase)) await loadOrHalt();
      }),

    /** Another browser tab has taken over the storage. */
    yieldStorage: () =>
      inTurn(async () => {
        await shut();
        store.dispatch(halted("elsewhere"));
      }),

    /** Resolves to why it failed, or to null. */
    signIn: shareRun(async (username, password) => {
      if (sync) await within(phone, FAREWELL_MS, sync.catchUp());
      const data = { username: username.trim(), password };
      const outcome = await send("POST /auth/login", { data, timeout: LOGIN_TIMEOUT_MS });
      if (!isDone(outcome)) return faultOf(outcome);
      const unsent = selectUnsent(store.getState());
      if (unsent.total === 0 || owner.driver.id === outcome.data.driver.id)
        return admit(outcome.data);
      arriving = outcome.data;
      store.dispatch(handoverChanged({ name: owner.driver.displayName, unsent }));
      return null;
    }),

    confirmHandover: async () => (arriving ? admit(takeArriving()) : null),
    abandonHandover: () => arriving && logOut(takeArriving()),

    /** Leaves at once. The old session lives on only to send what waits, and then to log out. */
    signOut: ({ detach }) =>
      inTurn(async () => {
        if (!sync) return;
        const state = store.getState();
        if (selectIsTracking(state)) await journal.show(dutyChosen({ onDuty: false }));
        const leaver = {
          driver: owner.driver,
          leaving: { truckId: detach ? state.kept.shift.truck?.id : null },
        };
        await custody.note(leaver);
        if (!sync) return;
        owner = leaver;
        store.dispatch(signedOut());
      }),
  };
};
