import { LIMITS } from "@tow/rules";
import { pointSent } from "../../../store/persisted/latest.js";
import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { selectIsOffline, selectIsTracking, selectPoints } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { isTimeForPoints, selectMayUpload, uploadPoints } from "../uploads.js";

/** Uploads the oldest batch of waiting location points. */
export const sendPoints = ({ api, store, clock }) => {
  let isBehind = false;

  const isDue = () => {
    const state = store.getState();
    const { shift, lastSentPoint } = state.persisted;
    const waiting = selectPoints(state).length;
    if (waiting === 0 || !selectMayUpload(state)) return false;
    const isFirstOfDuty =
      shift.trackingSince <= clock.now() && !(lastSentPoint?.recordedAt >= shift.trackingSince);
    return (
      isBehind ||
      selectIsOffline(state) ||
      isFirstOfDuty ||
      waiting >= LIMITS.pointsPerBatch ||
      !selectIsTracking(state) ||
      isTimeForPoints({ api, store, clock })
    );
  };

  const run = async () => {
    const waiting = selectPoints(store.getState());
    const batch = waiting.slice(0, LIMITS.pointsPerBatch);
    const outcome = await uploadPoints({ api, clock }, batch);
    isBehind = !isFinal(outcome) || waiting.length > batch.length;
    if (!isFinal(outcome)) return false;

    const last = batch.at(-1);
    // Those from after this phone had stopped being the truck are no loss, and that has its own notice.
    const isWhole =
      isSuccess(outcome) && outcome.data.rejected.every(({ code }) => code === "not_on_duty");
    return store.commitBestEffort(({ persisted }) => [
      // One notice a spell of duty, however many batches are affected.
      !isWhole &&
        noticeRaised({
          id: `points ${persisted.shift.trackingSince}`,
          code: "pointsRejected",
          at: clock.now(),
        }),
      pointSent({ ...last, sentAt: clock.now() }),
      settled({ lane: "points", id: last.id }),
    ]);
  };

  return { isDue, run };
};
