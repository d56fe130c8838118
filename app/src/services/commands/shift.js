import { clockChanged } from "../../store/persisted/clock.js";
import { trucksFetched } from "../../store/persisted/latest.js";
import { detachingChanged, dutyChosen, locationAsked } from "../../store/persisted/shift.js";
import { selectIsDutyElsewhere } from "../../store/selectors/index.js";
import { NO_ANSWER, isSuccess, outcomeOf } from "../api/outcomes.js";
import { NO_TRUCK, applyMe } from "../sync/shiftUpdates.js";
import { flushSteps } from "./steps.js";

export const dutyChange = (clock, choice) => [
  dutyChosen({ ...choice, stamp: clock.stamp() }),
  clockChanged(clock.snapshot()),
];

/** Going off duty ends another phone's only if this one was showing that it held the duty. */
export const setDuty = async ({ store, clock, scheduler }, onDuty) => {
  const onlyHere = !selectIsDutyElsewhere(store.getState());
  await store.commitBestEffort(dutyChange(clock, { onDuty, onlyHere }));
  scheduler.retryNow("sendDuty");
};

export const noteLocationAsked = ({ store }) => store.commitBestEffort(locationAsked());

export const loadTrucks = ({ api }) => api.callInto("GET /trucks", trucksFetched);

/** Succeeds if the driver ends up with `wantedId`, as they may when the answer is lost or a refusal. */
const changeTruck = async ({ api, store, scheduler }, wantedId, send) => {
  const outcome = await scheduler.runFirst(send);
  const isAsWanted = () => store.getState().persisted.shift.truck?.id === wantedId;
  if (isSuccess(outcome)) return outcome;
  if (!isAsWanted()) await api.callInto("GET /me", applyMe);
  return isAsWanted() ? outcomeOf(200) : outcome;
};

export const attach = ({ api, store, scheduler }, truckId) =>
  changeTruck({ api, store, scheduler }, truckId, () =>
    api.callInto(`POST /trucks/${truckId}/attach`, (truck, version) => applyMe({ truck }, version)),
  );

export const detach = async ({ api, store, scheduler }, truckId) => {
  if (!(await flushSteps({ store, scheduler }))) return NO_ANSWER;
  await store.commitBestEffort(detachingChanged(true));
  const apply = ({ truckReleasedAt }, version) =>
    applyMe({ ...NO_TRUCK, truckReleasedAt }, version);
  const outcome = await changeTruck({ api, store, scheduler }, undefined, () =>
    api.callInto(`POST /trucks/${truckId}/detach`, apply, { onlyHere: false }),
  );
  if (outcome.kind === "refused") await store.commitBestEffort(detachingChanged(false));
  return outcome;
};
