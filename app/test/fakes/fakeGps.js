import { TRIP } from "../../../testing/client.js";
import { FIX_EVERY_MS } from "../../src/services/phone/fixRate.js";

const METRES_PER_DEGREE = 111_195;

/** The place `northM` metres north of a spot 2 km south of the usual pickup. */
export const placeAt = (northM) => ({
  lat: TRIP.pickupLat + (northM - 2000) / METRES_PER_DEGREE,
  lng: TRIP.pickupLng,
});

/**
 * A receiver that makes its own fixes once it is told to `drive` or `park`. They are dated by the
 * "phone" or the "satellites", and gathered for `batchMs()`, which is null while none is wanted.
 */
export const createFakeGps = ({ timeline, clock, batchMs, deliver, unknownHeading }) => {
  let speed = 0;
  let batch = [];
  let deliveredAt = timeline.now();
  let next = null;

  const takeFix = () => {
    next = timeline.after(FIX_EVERY_MS, takeFix);
    gps.metres += (speed * FIX_EVERY_MS) / 1000;
    const everyMs = batchMs();
    if (everyMs === null) return;
    const fix = {
      speed,
      heading: speed > 0 ? 0 : unknownHeading,
      accuracyM: 10,
      timestamp: gps.clock === "phone" ? clock.now() : timeline.now(),
      ...gps.placeAt(gps.metres),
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
    onFix: () => {},
    drive: (kmPerHour) => {
      speed = kmPerHour / 3.6;
      next ??= timeline.after(FIX_EVERY_MS, takeFix);
    },
    isOn: () => next !== null,
    park: () => gps.drive(0),
    /** An unplugged Android that stands still switches its receiver off. */
    idle: () => {
      timeline.cancel(next);
      next = null;
    },
    forgetBatch: () => void (batch = []),
  };
  return gps;
};
