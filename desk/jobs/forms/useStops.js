import { useState } from "react";
import { formatCoordinates, parseCoordinates } from "./coordinates.js";

// In full, so that a stop that was not touched reads back as it was.
const draftOf = ({ kind, address = "", lat, lng }) => ({
  kind,
  address,
  coordinates: lat === undefined ? "" : `${lat}, ${lng}`,
});

/** The stops of a form, as they are typed, chosen from suggestions or picked on the map. */
export const useStops = (initialStops) => {
  const [drafts, setDrafts] = useState(() => initialStops.map(draftOf));
  const [picking, setPicking] = useState(drafts[0].kind);
  // The map follows what is typed or chosen, but stays put under the pointer.
  const [fitKey, setFitKey] = useState(0);
  const stops = drafts.map((draft) => ({ ...draft, place: parseCoordinates(draft.coordinates) }));

  const set = (kind, changes) =>
    setDrafts(drafts.map((draft) => (draft.kind === kind ? { ...draft, ...changes } : draft)));

  return {
    stops,
    pins: stops.flatMap(({ kind, place }) => (place ? { kind, ...place } : [])),
    fitKey,
    picking,
    setPicking,
    setAddress: (kind, address) => set(kind, { address }),
    setCoordinates: (kind, coordinates) => {
      set(kind, { coordinates, isApproximate: false });
      if (parseCoordinates(coordinates)) setFitKey(fitKey + 1);
    },
    choose: (kind, found) => {
      const isApproximate = found.kind === "street";
      set(kind, { address: found.label, coordinates: formatCoordinates(found), isApproximate });
      setFitKey(fitKey + 1);
    },
    pick: (place) => {
      set(picking, { coordinates: formatCoordinates(place), isApproximate: false });
      const unset = drafts.find(({ kind, coordinates }) => kind !== picking && !coordinates);
      if (unset) setPicking(unset.kind);
    },
  };
};
