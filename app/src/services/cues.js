import { selectActiveJob, selectOffers } from "../store/selectors/index.js";
import { serialQueue } from "./concurrency.js";
import { onChangeOf } from "./onChangeOf.js";

const selectIsInUse = ({ session, device }) => session.phase === "signedIn" && device.isInFront;

const selectIsRinging = (state) =>
  selectIsInUse(state) && selectOffers(state).length > 0 && !state.live.isAnswering;

const selectIsScreenNeeded = (state) => selectIsInUse(state) && Boolean(selectActiveJob(state));

/** In front, an offer rings until it is answered or ends, and the screen stays on during a job. */
export const driveCues = ({ store, ringer, display, report }) => {
  const enqueue = serialQueue();
  const follow = (select, apply) => {
    let isOn = false;
    onChangeOf(store, select, (isWanted) => {
      if (isWanted !== isOn) enqueue(() => apply(isWanted)).catch(report);
      isOn = isWanted;
    });
  };
  follow(selectIsRinging, (isWanted) => (isWanted ? ringer.start() : ringer.stop()));
  follow(selectIsScreenNeeded, display.keepAwake);
};
