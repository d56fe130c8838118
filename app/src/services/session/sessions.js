import { NOTHING_PERSISTED, persistedReplaced } from "../../store/persisted/index.js";
import { noticeRaised } from "../../store/persisted/notices.js";
import { sessionStarted } from "../../store/persisted/shift.js";
import { driverChanged, halted, signedIn, signedOut } from "../../store/runtime/session.js";
import { selectLeftBehind } from "../../store/selectors/index.js";
import { dutyChange } from "../commands/shift.js";
import { serialQueue } from "../concurrency.js";
import { onChangeOf } from "../onChangeOf.js";
import { openPersistence } from "../storage/persistence.js";
import { startSync } from "../sync/index.js";
import { createSessionStore } from "./sessionStore.js";
import { createSignIn } from "./signIn.js";

/** A driver who signs in again keeps the truck that they had yet to give back. */
const tellDroppedDetach =
  (at) =>
  ({ session, persisted: { shift } }) =>
    session.truckToDetach &&
    shift.truck &&
    noticeRaised({
      id: `detach ${at}`,
      code: "detachDropped",
      at,
      unitNumber: shift.truck.unitNumber,
    });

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
        const isDone = owner.leaving && selectLeftBehind(store.getState()).total === 0;
        return sessionStore.clearTokens(showSignedOut({ reason: isDone ? null : reason }));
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

  const loadOrHalt = () =>
    load().catch((error) => {
      phone.logError(error, "Reading storage");
      store.dispatch(halted("unreadable"));
    });

  /** Resolves to why it failed, or to null. */
  const admit = ({ driver, ...tokens }) =>
    enqueue(async () => {
      if (sync) logOut(sync.tokens);
      stop();
      // Before the new tokens are stored, so that no crash lets them resume the old tracking.
      await persistence?.commitBestEffort([tellDroppedDetach(clock.now()), sessionStarted()]);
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

  onChangeOf(
    store,
    ({ persisted }) => persisted.shift.driver,
    (driver) => {
      const shown = store.getState().session.driver;
      const isRenamed = ["username", "displayName"].some(
        (name) => driver?.[name] !== shown?.[name],
      );
      if (!driver || driver.id !== shown?.id || !isRenamed) return;
      owner = { ...owner, driver };
      store.dispatch(driverChanged(driver));
      sessionStore.saveOwner(owner).catch(() => {});
    },
  );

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

    /**
     * Leaves at once. The old session lives on only to send what waits, and then to log out.
     * A duty that another phone holds goes on, unless `endDuty`.
     */
    signOut: ({ detach, endDuty = false }) =>
      enqueue(async () => {
        if (!sync || owner.leaving) return;
        const leaving = { truckId: detach ? store.getState().persisted.shift.truck?.id : null };
        await persistence.commitBestEffort(
          dutyChange(clock, { onDuty: false, onlyHere: !endDuty }),
        );
        await sessionStore.saveOwner({ ...owner, leaving });
        showSignedOut({ leaving });
      }),
  };
};
