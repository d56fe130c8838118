import { deviceChanged } from "../store/runtime/device.js";
import { selectIsTracking } from "../store/selectors/index.js";
import { serialQueue } from "./concurrency.js";

/** Keeps the phone's location updates running exactly while the driver is on duty on this phone. */
export const createTracking = ({ phone: { location }, store, clock, onFixes }) => {
  const enqueue = serialQueue();
  const set = (facts) => store.dispatch(deviceChanged(facts));

  const wantedNow = () => {
    const state = store.getState();
    // Until storage has been read, nobody knows whether the driver is on duty.
    if (["loading", "unreadable"].includes(state.session.phase)) return "leave";
    if (!selectIsTracking(state)) return "stop";
    // Android only lets an app in front start its service, and starting again is safe.
    return state.device.isInFront && state.device.locationAccess === "granted" ? "start" : "leave";
  };

  const start = () =>
    location.start(onFixes).then(
      () => set({ updatesStartedAt: clock.now(), hasStartFailed: false }),
      () => set({ hasStartFailed: true }),
    );

  const stop = async () => {
    await location.stop().catch(() => {});
    set({ updatesStartedAt: null, hasStartFailed: false });
  };

  const apply = () => enqueue(() => ({ start, stop })[wantedNow()]?.());

  let watched = "";
  store.subscribe(() => {
    const current = `${wantedNow()} ${store.getState().persisted.shift.trackingSince}`;
    if (current === watched) return;
    watched = current;
    apply();
  });

  // No phone announces a revoked permission: it is only found by asking.
  const readAccess = () =>
    location.readAccess().then(
      (locationAccess) => set({ locationAccess }),
      () => set({ locationAccess: store.getState().device.locationAccess ?? "undetermined" }),
    );

  return { apply, readAccess };
};
