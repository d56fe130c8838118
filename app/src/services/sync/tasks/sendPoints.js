import { LIMITS } from "@tow/rules";
import { pointSent } from "../../../store/persisted/latest.js";
import { noticeRaised } from "../../../store/persisted/notices.js";
import { settled } from "../../../store/persisted/outbox.js";
import { selectPoints } from "../../../store/selectors/index.js";
import { WORDS } from "../../../words.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";

/** Uploads the oldest batch of waiting location points. */
export const sendPoints = ({ api, store, clock }) => ({
  isDue: () => store.getState().persisted.outbox.points.length > 0,
  run: async (signal) => {
    const batch = selectPoints(store.getState()).slice(0, LIMITS.pointsPerBatch);
    const last = batch.at(-1);
    if (!(await api.checkTimeOf(last, signal))) return false;
    const points = batch.map(({ doubt, ...point }) => ({
      ...point,
      recordedAt: clock.toTrueIso(point.recordedAt, doubt),
    }));
    const outcome = await api.call("POST /locations/batch", { data: { points }, signal });
    if (!isFinal(outcome)) return false;
    const isWhole = isSuccess(outcome) && outcome.data.rejected.length === 0;
    return store.commitBestEffort(({ persisted }) => [
      // One notice a spell of duty, however many batches are affected.
      !isWhole &&
        noticeRaised({
          id: `points ${persisted.shift.trackingSince}`,
          text: WORDS.notices.pointsRejected,
        }),
      pointSent(last),
      settled({ lane: "points", id: last.id }),
    ]);
  },
});
