import { refetchWanted } from "../../../store/runtime/live.js";

/** Keeps the socket open while the app is in front. */
export const openSocket = ({ store, socket, scheduler }) => ({
  isDue: () => store.getState().device.isInFront && socket.canOpen(),
  run: async () => {
    if (!(await socket.open())) return false;
    store.dispatch(refetchWanted());
    scheduler.retryAllBut("openSocket");
    return true;
  },
});
