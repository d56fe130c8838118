const EARTH_RADIUS_M = 6_371_000;
const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle metres between two `{lat, lng}` points. */
export const distanceM = (a, b) => {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

const withinHalfTurn = (degrees) => degrees - 360 * Math.round(degrees / 360);

/** Degrees east from one place to another, the short way round, which may cross the 180th meridian. */
export const degreesEast = (from, to) => withinHalfTurn(to.lng - from.lng);

/** The place that is `share` of the way from one to another. */
export const placeBetween = (from, to, share) => ({
  lat: from.lat + share * (to.lat - from.lat),
  lng: withinHalfTurn(from.lng + share * degreesEast(from, to)),
});

/** On the globe, and not the 0,0 that a receiver reports when it has no fix. */
export const isRealPlace = ({ lat, lng }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  !(lat === 0 && lng === 0);
