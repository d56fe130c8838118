import { NOTHING_PERSISTED, persistedReplaced } from "../../store/persisted/index.js";
import { selectIsTracking, selectUnsent } from "../../store/selectors/index.js";
import { halted, handoverChanged, signedIn, signedOut } from "../../store/runtime/session.js";
import { dutyChosen, sessionStarted } from "../../store/persisted/shift.js";
import { createSessionStore } from "./sessionStore.js";
import { openPersistence } from "../storage/persistence.js";
import { startSync } from "../sync/index.js";
import { serialQueue, singleFlight, withTimeout } from "../concurrency.js";
import { isSuccess } from "../api/outcomes.js";

const FINISH_SIGN_OUT_MS = 15_000;
// A whole shift signs in at once, and the server hashes a few passwords at a time.
const LOGIN_TIMEOUT_MS = 20_000;
const LOGIN_FAULTS = ["invalid_credentials", "account_disabled", "too_many_attempts"];

const faultOf = ({ code, kind }) => {
  if (LOGIN_FAULTS.includes(code)) return code;
  return kind === "refused" ? "invalid_credentials" : "no_answer";
};

/** Opens, hands over and ends sessions. At most one is running. */
export const createSessions = ({ phone, store, clock, send }) => {
  const sessionStore = createSessionStore(phone);
  const enqueue = serialQueue();
  let owner = null;
  let persistence = null;
  let sync = null;
  let services = null;
  let arriving = null;

  const logOut = ({ refreshToken }) => send("POST /auth/logout", { data: { refreshToken } });

  const stop = () => {
    sync?.close();
    sync = null;
  };

  const shut = async () => {
    stop();
    await persistence?.close();
    persistence = null;
  };

  const run = (tokens) => {
    sync = startSync({
      phone,
      store,
      clock,
      send,
      persistence,
      tokens,
      leaving: () => owner.leaving,
      onRefreshed: sessionStore.saveTokens,
      logOut: () => logOut(tokens),
      onEnded: (reason) => {
        stop();
        owner = { driver: owner.driver, reason: owner.leaving ? null : reason };
        store.dispatch(signedOut(owner.reason));
        return sessionStore.clearTokens(owner);
      },
    });
    ({ services } = sync);
  };

  const load = async () => {
    await shut();
    const stored = await sessionStore.read();
    owner = stored.owner;
    if (owner) persistence = await openPersistence(phone, store, owner.driver.id);
    else store.dispatch(persistedReplaced(NOTHING_PERSISTED));
    clock.restore(store.getState().persisted.clock);
    if (stored.tokens) run(stored.tokens);
    store.dispatch(
      stored.tokens && !owner.leaving ? signedIn(owner.driver) : signedOut(owner?.reason),
    );
  };

  const loadOrHalt = () => load().catch(() => store.dispatch(halted("unreadable")));

  const admit = ({ driver, ...tokens }) =>
    enqueue(async () => {
      if (sync) logOut(sync.tokens);
      // Before the new tokens are stored, so that no crash lets them resume the old tracking.
      await persistence?.commitBestEffort(sessionStarted());
      await shut();
      const fault = await sessionStore
        .switchDriver({ driver }, { ...tokens, driverId: driver.id })
        .then(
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
    /** The running sync, which outlives a sign-out until what waited has been sent. */
    currentSync: () => sync,
    /** The latest session's, even once it has ended. */
    latestServices: () => services,

    /** Reads what is stored, unless that has been done. */
    open: () =>
      enqueue(async () => {
        if (!["signedIn", "signedOut"].includes(store.getState().session.phase)) await loadOrHalt();
      }),

    /** Another browser tab has taken over the storage. */
    yieldStorage: () =>
      enqueue(async () => {
        await shut();
        store.dispatch(halted("elsewhere"));
      }),

    /** Resolves to why it failed, or to null. */
    signIn: singleFlight(async (username, password) => {
      if (sync) await withTimeout(sync.catchUp(), FINISH_SIGN_OUT_MS, phone.timers);
      const data = { username: username.trim(), password };
      const outcome = await send("POST /auth/login", { data, timeout: LOGIN_TIMEOUT_MS });
      if (!isSuccess(outcome)) return faultOf(outcome);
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
      enqueue(async () => {
        if (!sync) return;
        const state = store.getState();
        if (selectIsTracking(state))
          await persistence.commitBestEffort(dutyChosen({ onDuty: false }));
        const leaver = {
          driver: owner.driver,
          leaving: { truckId: detach ? state.persisted.shift.truck?.id : null },
        };
        await sessionStore.saveOwner(leaver);
        if (!sync) return;
        owner = leaver;
        store.dispatch(signedOut());
      }),
  };
};
