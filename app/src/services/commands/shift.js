import { trucksFetched } from "../../store/persisted/latest.js";
import { dutyChosen, locationAsked, truckChanged } from "../../store/persisted/shift.js";
import { refetchWanted } from "../../store/runtime/live.js";
import { NO_ANSWER, isSuccess } from "../api/outcomes.js";
import { flushSteps } from "./steps.js";

export const setDuty = async ({ store, clock, scheduler }, onDuty) => {
  await store.commitBestEffort(dutyChosen({ onDuty, now: clock.now() }));
  scheduler.retryNow("sendDuty");
};

export const noteLocationAsked = ({ store }) => store.commitBestEffort(locationAsked());

export const loadTrucks = async ({ api, store }) => {
  const outcome = await api.call("GET /trucks");
  if (isSuccess(outcome)) await store.commitBestEffort(trucksFetched(outcome.data));
  return outcome;
};

const changeTruck = async ({ api, store }, line, truckFrom) => {
  const outcome = await api.call(line);
  if (isSuccess(outcome)) await store.commitBestEffort(truckChanged(truckFrom(outcome)));
  store.dispatch(refetchWanted());
  return outcome;
};

export const attach = ({ api, store }, truckId) =>
  changeTruck({ api, store }, `POST /trucks/${truckId}/attach`, ({ data }) => data);

export const detach = async ({ api, store, scheduler }, truckId) =>
  (await flushSteps({ store, scheduler }))
    ? changeTruck({ api, store }, `POST /trucks/${truckId}/detach`, () => null)
    : NO_ANSWER;
