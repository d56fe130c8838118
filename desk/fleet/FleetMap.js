import { stopsOf } from "@tow/rules";
import { useStore } from "react-redux";
import { isBooked } from "../jobs/waiting.js";
import { selectDriversByDuty, selectWaitingJobs, useNow } from "../store/selectors.js";
import DeskMap from "../ui/DeskMap.js";
import { useWords } from "../words/useWords.js";

export const WORKING = ["free", "silent", "busy"];

const markersOf = (state) => {
  const { drivers, trucks, positions } = state;
  const markerOf = (id, duty) => {
    const { lat, lng, heading } = positions[id];
    const label = trucks[drivers[id].truckId]?.unitNumber ?? drivers[id].displayName;
    return { id, lat, lng, heading, label, state: duty };
  };
  return WORKING.flatMap((duty) =>
    selectDriversByDuty(state)
      [duty].filter((id) => positions[id])
      .map((id) => markerOf(id, duty)),
  );
};

// More names than these would hide the streets.
const MOST_NAMED = 12;

const pickupsOf = (state, now) =>
  selectWaitingJobs(state)
    .filter((job) => !isBooked(job, now))
    .map((job, index) => ({ ...stopsOf(job)[0], label: index < MOST_NAMED ? job.reference : "" }));

/** Every truck on duty and every waiting call. It is drawn once a second, however much changes. */
const FleetMap = () => {
  const words = useWords();
  const [state, now] = [useStore().getState(), useNow()];
  return (
    <DeskMap label={words.overview.map} stops={pickupsOf(state, now)} trucks={markersOf(state)} />
  );
};

export default FleetMap;
