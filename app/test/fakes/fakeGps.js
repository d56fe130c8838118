import { distanceM } from "@tow/rules";
import { TRIP } from "../../../testing/client.js";
import { FIX_EVERY_MS } from "../../src/services/phone/fixRate.js";

const METRES_PER_DEGREE = 111_195;

/** The place `northM` metres north of a spot 2 km south of the usual pickup. */
export const placeAt = (northM) => ({
  lat: TRIP.pickupLat + (northM - 2000) / METRES_PER_DEGREE,
  lng: TRIP.pickupLng,
});

/** A line of places, with its `length` and the `placeAt` so many metres along. It goes on north. */
export const measureRoad = (line) => {
  let length = 0;
  const marks = line.map((place, index) => (length += distanceM(line[index - 1] ?? place, place)));
  const along = (metres) => {
    const next = marks.findIndex((mark) => mark > metres);
    const [from, to] = [line.at(Math.max(next, 0) - 1), line[next]];
    if (!to) return { lat: from.lat + (metres - length) / METRES_PER_DEGREE, lng: from.lng };
    const share = (metres - marks[next - 1]) / (marks[next] - marks[next - 1]);
    const between = (axis) => from[axis] + share * (to[axis] - from[axis]);
    return { lat: between("lat"), lng: between("lng") };
  };
  return { length, placeAt: along };
};

/**
 * A receiver that makes its own fixes once it is told to `drive` or `park`. They are dated by the
 * "phone" or the "satellites", and gathered for `batchMs()`, which is null while none is wanted.
 */
export const createFakeGps = ({ timeline, clock, batchMs, deliver, unknownHeading }) => {
  let speed = 0;
  let parksAtM = Infinity;
  let batch = [];
  let deliveredAt = timeline.now();
  let next = null;

  const takeFix = () => {
    next = timeline.after(FIX_EVERY_MS, takeFix);
    gps.metres = Math.min(parksAtM, gps.metres + (speed * FIX_EVERY_MS) / 1000);
    if (gps.metres === parksAtM) speed = 0;
    const everyMs = batchMs();
    if (everyMs === null) return;
    const fix = {
      speed,
      heading: speed > 0 ? 0 : unknownHeading,
      accuracyM: 10,
      timestamp: gps.clock === "phone" ? clock.now() : timeline.now(),
      ...gps.place(),
    };
    gps.onFix(fix);
    // Android's few fixes an hour are single ones.
    batch = everyMs > 60_000 ? [fix] : [...batch, fix];
    if (timeline.now() - deliveredAt < everyMs) return;
    deliveredAt = timeline.now();
    deliver(batch.splice(0));
  };

  const gps = {
    clock: "phone",
    metres: 0,
    placeAt,
    place: () => gps.placeAt(gps.metres),
    /** May change the fix, as a real receiver's scatter does. */
    onFix: () => {},
    drive: (kmPerHour) => {
      [speed, parksAtM] = [kmPerHour / 3.6, Infinity];
      next ??= timeline.after(FIX_EVERY_MS, takeFix);
    },
    /** Drives from here through each of `places`, and parks at the last. */
    follow: (places, kmPerHour) => {
      const road = measureRoad([gps.place(), ...places]);
      Object.assign(gps, { metres: 0, placeAt: road.placeAt });
      gps.drive(kmPerHour);
      parksAtM = road.length;
    },
    isMoving: () => speed > 0,
    isOn: () => next !== null,
    park: () => gps.drive(0),
    /** An unplugged Android that stands still switches its receiver off. */
    idle: () => {
      timeline.cancel(next);
      [next, speed] = [null, 0];
    },
    forgetBatch: () => void (batch = []),
  };
  return gps;
};
