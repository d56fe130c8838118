import { formatCoordinates } from "@tow/rules";
import { useState } from "react";
import { readPin } from "./stops.js";

// In full, so that a stop that was not touched reads back as it was.
const draftOf = ({ kind, address = "", lat, lng }) => ({
  kind,
  address,
  pinnedFor: address,
  coordinates: address && `${lat}, ${lng}`,
});

// What is added after a comma, such as a flat or a gate, is still at the same place.
const stopOf = (draft) => {
  const [address, pinnedFor] = [draft.address.trim(), draft.pinnedFor.trim()];
  const place = readPin(draft.coordinates);
  const isPinLeft = Boolean(place && pinnedFor) && !`${address},`.startsWith(`${pinnedFor},`);
  return { ...draft, place, isPinLeft };
};

/** The stops of a form, as they are typed, chosen from suggestions or picked on the map. */
export const useStops = ([pickup, dropoff], startsAsTow = Boolean(dropoff)) => {
  const [drafts, setDrafts] = useState(() => [pickup, dropoff ?? { kind: "dropoff" }].map(draftOf));
  const [isTow, setTow] = useState(startsAsTow);
  const [aimedAt, setPicking] = useState(pickup.kind);
  // The map follows what is typed or chosen, but stays put under the pointer.
  const [fitKey, setFitKey] = useState(0);
  const stops = (isTow ? drafts : drafts.slice(0, 1)).map(stopOf);
  const picking = isTow ? aimedAt : pickup.kind;

  const change = (kind, changesOf) =>
    setDrafts((all) => all.map((it) => (it.kind === kind ? { ...it, ...changesOf(it) } : it)));
  const setPin = (kind, coordinates) =>
    change(kind, ({ address }) => ({ coordinates, pinnedFor: address, isGuess: false }));

  return {
    stops,
    pins: stops.flatMap(({ kind, place }) => (place ? { kind, ...place } : [])),
    fitKey,
    isTow,
    setTow: (becomesTow) => {
      setTow(becomesTow);
      if (stops[0].place && !stops[0].isGuess) setPicking("dropoff");
    },
    picking,
    setPicking,
    setAddress: (kind, address) => change(kind, () => ({ address })),
    setCoordinates: (kind, coordinates) => {
      setPin(kind, coordinates);
      if (readPin(coordinates)) setFitKey(fitKey + 1);
    },
    choose: (kind, { address, ...place }) => {
      const isGuess = place.guess || place.kind === "street";
      const coordinates = formatCoordinates(place);
      change(kind, () => ({ address, pinnedFor: address, coordinates, isGuess }));
      setFitKey(fitKey + 1);
      const guessed = !isGuess && stops.find((stop) => stop.kind !== kind && stop.isGuess);
      setPicking(guessed ? guessed.kind : kind);
    },
    pick: (place) => {
      setPin(picking, formatCoordinates(place));
      // On an empty form, two clicks set both stops.
      const other = stops.find(({ kind }) => kind !== picking);
      if (other && stops.every(({ coordinates }) => !coordinates)) setPicking(other.kind);
    },
  };
};
