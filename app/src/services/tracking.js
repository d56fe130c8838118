import { deviceChanged } from "../store/runtime/device.js";
import { selectIsTracking, selectLanguage } from "../store/selectors/index.js";
import { serialQueue } from "./concurrency.js";
import { onChangeOf } from "./onChangeOf.js";

const selectWanted = (state) => {
  // Until storage has been read, nobody knows whether the driver is on duty.
  if (["loading", "unreadable"].includes(state.session.phase)) return "leave";
  if (!selectIsTracking(state)) return "stop";
  // Android only lets an app in front start its service, and starting again is safe.
  return state.device.isInFront && state.device.locationAccess === "granted" ? "start" : "leave";
};

/** Keeps the phone's location updates running exactly while the driver is on duty on this phone. */
export const createTracking = ({ phone, store, clock, recordFixes, noteUpdatesStarted }) => {
  const { location, logError } = phone;
  const enqueue = serialQueue();
  const set = (facts) => store.dispatch(deviceChanged(facts));

  const start = () =>
    location.start(recordFixes, selectLanguage(store.getState())).then(
      () => {
        set({ updatesStartedAt: clock.now(), hasStartFailed: false });
        return noteUpdatesStarted();
      },
      (error) => {
        logError(error, "Starting location");
        // Going behind in that instant is no fault: the next return to the front starts it.
        set({ hasStartFailed: store.getState().device.isInFront });
      },
    );

  const stop = async () => {
    await location.stop().catch(() => {});
    set({ updatesStartedAt: null, hasStartFailed: false });
  };

  const apply = () => enqueue(() => ({ start, stop })[selectWanted(store.getState())]?.());

  onChangeOf(
    store,
    (state) =>
      [selectWanted(state), state.persisted.shift.trackingSince, selectLanguage(state)].join(),
    apply,
  );

  return {
    // No phone announces a revoked permission: it is only found by asking.
    readAccess: () =>
      location.readAccess().then(
        (locationAccess) => set({ locationAccess }),
        () => set({ locationAccess: store.getState().device.locationAccess ?? "undetermined" }),
      ),

    /** For a run behind other apps, which may be one that nobody wants any more. */
    review: apply,
  };
};
