import { dropoffOf, pickupOf } from "@tow/rules";
import { useState } from "react";
import Field from "../ui/Field.js";
import MapBox from "../ui/MapBox.js";
import { formatCoordinates, parseCoordinates } from "./coordinates.js";

const STOPS = [
  { kind: "pickup", prefix: "pickup", label: "Pickup", placeOf: pickupOf },
  { kind: "dropoff", prefix: "drop", label: "Drop-off", placeOf: dropoffOf },
];
const UNREADABLE = "Give latitude, then longitude, like 19.4326, -99.1332.";

/** The job's fields, from the values of a form that holds `TripFields`. */
export const readTrip = (values) => {
  const trip = { vehicleDesc: values.vehicleDesc, notes: values.notes };
  for (const { prefix, label } of STOPS) {
    const place = parseCoordinates(values[`${prefix}Place`]);
    if (!place) throw new Error(`${label} coordinates cannot be read. ${UNREADABLE}`);
    trip[`${prefix}Address`] = values[`${prefix}Address`];
    trip[`${prefix}Lat`] = place.lat;
    trip[`${prefix}Lng`] = place.lng;
  }
  return trip;
};

const initialText = (job) =>
  STOPS.map(({ placeOf }) => (job ? `${placeOf(job).lat}, ${placeOf(job).lng}` : ""));

/** Both stops, typed or picked on the map, the vehicle and the notes. */
const TripFields = ({ job, children }) => {
  const [texts, setTexts] = useState(() => initialText(job));
  const [picking, setPicking] = useState(0);
  // The map follows what is typed, but stays put under the pointer.
  const [typedCount, setTypedCount] = useState(0);
  const places = texts.map(parseCoordinates);

  const type = (index, text) => {
    setTexts(texts.with(index, text));
    if (parseCoordinates(text)) setTypedCount(typedCount + 1);
  };

  const pick = (place) => {
    setTexts(texts.with(picking, formatCoordinates(place)));
    if (!texts[1]) setPicking(1);
  };

  return (
    <div className="trip-form">
      <div className="stack">
        {children}
        {STOPS.map(({ prefix, label }, index) => (
          <div key={prefix} className="stack">
            <Field
              label={`${label} address`}
              name={`${prefix}Address`}
              defaultValue={job?.[`${prefix}Address`]}
            />
            <Field
              label={`${label} coordinates`}
              name={`${prefix}Place`}
              placeholder="Paste numbers or a map link"
              value={texts[index]}
              error={texts[index] && !places[index] && UNREADABLE}
              onFocus={() => setPicking(index)}
              onChange={({ target }) => type(index, target.value)}
            />
          </div>
        ))}
        <Field label="Vehicle" name="vehicleDesc" defaultValue={job?.vehicleDesc} />
      </div>
      <div className="stack">
        <div className="row" role="radiogroup" aria-labelledby="pick-label">
          <span id="pick-label">A click sets</span>
          {STOPS.map(({ kind, label }, index) => (
            <label key={kind} className="choice">
              <input
                type="radio"
                name="picking"
                checked={picking === index}
                onChange={() => setPicking(index)}
              />
              {label}
            </label>
          ))}
        </div>
        <MapBox
          label="Pick a stop"
          stops={STOPS.flatMap(({ kind, label }, at) =>
            places[at] ? { kind, label, ...places[at] } : [],
          )}
          fitKey={typedCount}
          onPick={pick}
        />
        <Field
          as="textarea"
          label="Notes (optional)"
          name="notes"
          rows={2}
          required={false}
          defaultValue={job?.notes}
        />
      </div>
    </div>
  );
};

export default TripFields;
