import { distanceM, STOP_FIELDS, stopsOf } from "@tow/rules";
import { refusal } from "../../refusal.js";
import { api } from "../../store/api.js";
import { useAskFirst } from "../../ui/Question.js";
import { useWords } from "../../words/useWords.js";
import { parseCoordinates } from "./coordinates.js";

const FAR_OFF_MAP_M = 20_000;

/** A stop's fields for the API, from the values of a form that holds its `StopFields`. */
export const readStop = (values, kind) => {
  const { address, lat, lng } = STOP_FIELDS[kind];
  const place = parseCoordinates(values[lat]);
  if (!place) throw refusal("bad_coordinates", { field: lat, kind });
  return { [address]: values[address], [lat]: place.lat, [lng]: place.lng };
};

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const metresOutside = ({ lat, lng }, { west, south, east, north }) =>
  distanceM({ lat, lng }, { lat: clamp(lat, south, north), lng: clamp(lng, west, east) });

/** Returns a function that asks before `fields` put a stop far off the imported map. */
export const useOffMapCheck = () => {
  const words = useWords();
  const askFirst = useAskFirst();
  const { bounds } = api.useMapQuery().data;
  return async (fields) => {
    for (const stop of stopsOf(fields).filter(({ address }) => bounds && address)) {
      const metres = metresOutside(stop, bounds);
      if (metres < FAR_OFF_MAP_M) continue;
      await askFirst(words.stops.offMap(words.stop[stop.kind], words.distance(metres)));
    }
  };
};
