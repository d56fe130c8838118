import { NOTHING_PERSISTED, persistedReplaced } from "../../store/persisted/index.js";
import { sessionStarted } from "../../store/persisted/shift.js";
import { halted, signedIn, signedOut } from "../../store/runtime/session.js";
import { dutyChange } from "../commands/shift.js";
import { serialQueue } from "../concurrency.js";
import { openPersistence } from "../storage/persistence.js";
import { startSync } from "../sync/index.js";
import { createSessionStore } from "./sessionStore.js";
import { createSignIn } from "./signIn.js";

/** Opens, hands over and ends sessions. At most one is running. */
export const createSessions = ({ phone, store, clock, send }) => {
  const sessionStore = createSessionStore(phone);
  const enqueue = serialQueue();
  let owner = null;
  let deviceKey = null;
  let persistence = null;
  let sync = null;
  let services = null;

  const logOut = ({ refreshToken }) => send("POST /auth/logout", { data: { refreshToken } });

  const showSignedOut = (changes) => {
    owner = { ...owner, ...changes };
    store.dispatch(signedOut(owner));
    return owner;
  };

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
      // If this write fails, the detach is only sent again.
      onDetached: () => sessionStore.saveOwner(showSignedOut({ leaving: {} })).catch(() => {}),
      logOut: () => logOut(tokens),
      onEnded: (reason) => {
        stop();
        return sessionStore.clearTokens(showSignedOut({ reason: owner.leaving ? null : reason }));
      },
    });
    ({ services } = sync);
  };

  const load = async () => {
    await shut();
    const stored = await sessionStore.read();
    owner = stored.owner;
    deviceKey = owner?.deviceKey ?? deviceKey;
    if (owner) persistence = await openPersistence(phone, store, owner.driver.id);
    else store.dispatch(persistedReplaced(NOTHING_PERSISTED));
    clock.restore(store.getState().persisted.clock);
    if (stored.tokens) run(stored.tokens);
    store.dispatch(stored.tokens && !owner.leaving ? signedIn(owner.driver) : signedOut(owner));
  };

  const loadOrHalt = () => load().catch(() => store.dispatch(halted("unreadable")));

  /** Resolves to why it failed, or to null. */
  const admit = ({ driver, ...tokens }) =>
    enqueue(async () => {
      if (sync) logOut(sync.tokens);
      stop();
      // Before the new tokens are stored, so that no crash lets them resume the old tracking.
      await persistence?.commitBestEffort(sessionStarted());
      await shut();
      const fault = await sessionStore
        .switchDriver({ driver, deviceKey }, { ...tokens, driverId: driver.id })
        .then(
          () => null,
          () => "not_saved",
        );
      await loadOrHalt();
      return fault;
    });

  const currentSync = () => sync;
  const signIn = createSignIn({
    store,
    send,
    timers: phone.timers,
    sessions: { currentSync, admit, logOut, deviceKey: () => (deviceKey ??= phone.newId()) },
  });

  return {
    ...signIn,
    /** The running sync, which outlives a sign-out until what waited has been sent. */
    currentSync,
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
        await signIn.abandonShiftChange();
        await shut();
        store.dispatch(halted("elsewhere"));
      }),

    /** Leaves at once. The old session lives on only to send what waits, and then to log out. */
    signOut: ({ detach }) =>
      enqueue(async () => {
        if (!sync || owner.leaving) return;
        const leaving = { truckId: detach ? store.getState().persisted.shift.truck?.id : null };
        // Whether or not this phone knows of a duty: it may have been begun on another.
        await persistence.commitBestEffort(dutyChange(clock, false));
        await sessionStore.saveOwner({ ...owner, leaving });
        showSignedOut({ leaving });
      }),
  };
};
