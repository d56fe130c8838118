import { signInWaited } from "../../store/runtime/session.js";
import { selectIsOffline } from "../../store/selectors/index.js";
import { isSuccess } from "../api/outcomes.js";
import { singleFlight, withTimeout } from "../concurrency.js";
import { startShiftChange } from "./shiftChange.js";

// A whole shift signs in at once, and the server hashes a few passwords at a time.
const LOGIN_TIMEOUT_MS = 20_000;
const SHIFT_WAIT_MS = 20_000;
const LOGIN_FAULTS = ["invalid_credentials", "account_disabled", "too_many_attempts"];

const faultOf = ({ code, kind }) => {
  if (LOGIN_FAULTS.includes(code)) return code;
  return kind === "refused" ? "invalid_credentials" : "no_answer";
};

// If the link has gone again, what is stored shows, under the banner that says so.
const isShiftSettled = (state) =>
  state.persisted.shift.isKnown || selectIsOffline(state) || state.session.phase !== "signedIn";

/** Signing in: the password, then the last driver's unsent work, then this driver's shift. */
export const createSignIn = ({ store, send, timers, sessions }) => {
  let shiftChange = null;

  const waitForShift = async () => {
    let unsubscribe;
    const settled = new Promise((resolve) => {
      const look = () => isShiftSettled(store.getState()) && resolve();
      unsubscribe = store.subscribe(look);
      look();
    });
    await withTimeout(settled, SHIFT_WAIT_MS, timers).finally(unsubscribe);
  };

  const mayEnter = (driver) => {
    const { lastDriver } = store.getState().session;
    if (!lastDriver || lastDriver.id === driver.id) return true;
    const { currentSync } = sessions;
    shiftChange = startShiftChange({
      store,
      send,
      timers,
      currentSync,
      name: lastDriver.displayName,
    });
    return shiftChange.mayEnter;
  };

  const signIn = async (username, password) => {
    store.dispatch(signInWaited("server"));
    const data = { username: username.trim(), password, deviceKey: sessions.deviceKey() };
    const outcome = await send("POST /auth/login", { data, timeout: LOGIN_TIMEOUT_MS });
    if (!isSuccess(outcome)) return faultOf(outcome);

    store.dispatch(signInWaited("shift"));
    // Another tab may take over the storage at any of these waits.
    if (!(await mayEnter(outcome.data.driver)) || store.getState().session.phase === "elsewhere") {
      sessions.logOut(outcome.data);
      return null;
    }
    const fault = await sessions.admit(outcome.data);
    await waitForShift();
    return fault;
  };

  return {
    /** Resolves to why it failed, or to null. */
    signIn: singleFlight((...credentials) =>
      signIn(...credentials).finally(() => store.dispatch(signInWaited(null))),
    ),
    confirmShiftChange: async () => void shiftChange?.erase(),
    abandonShiftChange: async () => void shiftChange?.abandon(),
  };
};
