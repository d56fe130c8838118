import { distanceM, parseCoordinates, STOP_FIELDS } from "@tow/rules";
import plusCodes from "pluscodes";
import { refusal } from "../../refusal.js";
import { api } from "../../store/api.js";
import { useAskFirst } from "../../ui/Question.js";
import { useWords } from "../../words/useWords.js";

const FAR_OFF_MAP_M = 20_000;
const WHOLE_PLUS_CODE = /^\w{8}\+\w{2,3}$/;

/** The place that coordinates, a map link or a whole Plus Code name, or null. */
export const readPin = (text) => {
  const area = WHOLE_PLUS_CODE.test(text.trim()) && plusCodes.decode(text.trim().toUpperCase());
  return parseCoordinates(area ? `${area.latitude}, ${area.longitude}` : text);
};

/** Each stop's fields for the API, from the values of a form that holds `StopFields`. */
export const readStops = (values) =>
  Object.entries(STOP_FIELDS)
    .filter(([, { address }]) => address in values)
    .map(([kind, { address, lat, lng }]) => {
      const place = readPin(values[lat]);
      if (!place) throw refusal(values[lat] ? "bad_coordinates" : "no_pin", { field: lat, kind });
      return { [address]: values[address], [lat]: place.lat, [lng]: place.lng };
    });

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const metresOutside = ({ lat, lng }, { west, south, east, north }) =>
  distanceM({ lat, lng }, { lat: clamp(lat, south, north), lng: clamp(lng, west, east) });

/**
 * Returns a function that asks before `changes` give a stop of `editor` a new address on its old
 * pin, or a pin far off the imported map.
 */
export const useStopCheck = (editor) => {
  const { stops: words, stop: names, distance } = useWords();
  const askFirst = useAskFirst();
  const { bounds } = api.useMapQuery().data;
  return async (changes) => {
    for (const { kind, place, isPinLeft, pinnedFor } of editor.stops) {
      if (!(STOP_FIELDS[kind].address in changes)) continue;
      if (isPinLeft) await askFirst(words.keepPin(names[kind], pinnedFor));
      const metres = bounds ? metresOutside(place, bounds) : 0;
      if (metres >= FAR_OFF_MAP_M) await askFirst(words.offMap(names[kind], distance(metres)));
    }
  };
};
