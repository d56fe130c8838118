import { useStore } from "react-redux";
import { selectDriversByDuty, useNow } from "../store/selectors.js";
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

/** Every truck on duty. It is drawn once a second, however much changes in that second. */
const FleetMap = () => {
  const words = useWords();
  const store = useStore();
  useNow();
  return <DeskMap label={words.overview.map} trucks={markersOf(store.getState())} />;
};

export default FleetMap;
