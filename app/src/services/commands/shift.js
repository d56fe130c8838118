import { clockChanged } from "../../store/persisted/clock.js";
import { trucksFetched } from "../../store/persisted/latest.js";
import { dutyChosen, locationAsked, truckChanged } from "../../store/persisted/shift.js";
import { refetchWanted } from "../../store/runtime/live.js";
import { NO_ANSWER, isSuccess } from "../api/outcomes.js";
import { flushSteps } from "./steps.js";

export const dutyChange = (clock, onDuty) => [
  dutyChosen({ onDuty, stamp: clock.stamp() }),
  clockChanged(clock.snapshot()),
];

export const setDuty = async ({ store, clock, scheduler }, onDuty) => {
  await store.commitBestEffort(dutyChange(clock, onDuty));
  scheduler.retryNow("sendDuty");
};

export const noteLocationAsked = ({ store }) => store.commitBestEffort(locationAsked());

export const loadTrucks = async ({ api, store }) => {
  const outcome = await api.call("GET /trucks");
  if (isSuccess(outcome)) await store.commitBestEffort(trucksFetched(outcome.data));
  return outcome;
};

const changeTruck = async ({ api, store, scheduler }, line, truckFrom) => {
  const outcome = await scheduler.runFirst(() => api.call(line));
  if (isSuccess(outcome)) await store.commitBestEffort(truckChanged(truckFrom(outcome)));
  store.dispatch(refetchWanted());
  return outcome;
};

export const attach = ({ api, store, scheduler }, truckId) =>
  changeTruck({ api, store, scheduler }, `POST /trucks/${truckId}/attach`, ({ data }) => data);

export const detach = async ({ api, store, scheduler }, truckId) =>
  (await flushSteps({ store, scheduler }))
    ? changeTruck({ api, store, scheduler }, `POST /trucks/${truckId}/detach`, () => null)
    : NO_ANSWER;
