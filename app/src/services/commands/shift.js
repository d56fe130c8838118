import { clockChanged } from "../../store/persisted/clock.js";
import { trucksFetched } from "../../store/persisted/latest.js";
import { dutyChosen, locationAsked } from "../../store/persisted/shift.js";
import { refetchWanted } from "../../store/runtime/live.js";
import { NO_ANSWER, isSuccess } from "../api/outcomes.js";
import { NO_TRUCK, applyMe } from "../sync/shiftUpdates.js";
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

export const loadTrucks = ({ api }) => api.callInto("GET /trucks", trucksFetched);

const changeTruck = async ({ api, store, scheduler }, line, meFrom) => {
  const apply = (truck, syncVersion) => applyMe(meFrom(truck), syncVersion);
  const outcome = await scheduler.runFirst(() => api.callInto(line, apply));
  if (!isSuccess(outcome)) store.dispatch(refetchWanted());
  return outcome;
};

export const attach = (services, truckId) =>
  changeTruck(services, `POST /trucks/${truckId}/attach`, (truck) => ({ truck }));

export const detach = async (services, truckId) =>
  (await flushSteps(services))
    ? changeTruck(services, `POST /trucks/${truckId}/detach`, () => NO_TRUCK)
    : NO_ANSWER;
