import { refetchWanted } from "../../../store/runtime/live.js";
import { selectIsAtWork } from "../uploads.js";

// A parked phone gets no runs, so behind other apps the socket is all that can bring it an offer.
const selectIsWanted = (state) =>
  state.device.isInFront || (state.device.hasScreens && selectIsAtWork(state));

const SHORTEST_LIFE_MS = 1000;
const SHORT_LIVES_ALLOWED = 3;
const TRIPS_TO_OPEN = 4;

/** Keeps the socket open. A process that no screen started is too short-lived to have one. */
export const openSocket = ({ store, socket, clock, link, onLinkBack }) => {
  let openedAt = [];

  // A dropped socket is opened again at once, with no timer, unless it keeps being dropped at once.
  const isFlapping = () =>
    openedAt.length === SHORT_LIVES_ALLOWED &&
    Math.abs(clock.now() - openedAt[0]) < SHORT_LIVES_ALLOWED * SHORTEST_LIFE_MS;

  return {
    isDue: () => socket.isClosed() && selectIsWanted(store.getState()) && !isFlapping(),
    run: async () => {
      const startedAt = clock.now();
      if (!(await socket.open())) return false;
      openedAt = [...openedAt, clock.now()].slice(-SHORT_LIVES_ALLOWED);
      link.noteTrip((clock.now() - startedAt) / TRIPS_TO_OPEN);
      // An offer made while it was closed must not wait behind a refetch that has hung.
      if (!store.getState().device.isInFront) link.abortUnansweredReads();
      store.dispatch(refetchWanted());
      onLinkBack();
      return true;
    },
  };
};
