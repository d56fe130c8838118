import path from "node:path";
import { samplePlaces, writeTown } from "../demo/town.js";
import { importMap } from "../server/routing/importMap.js";

const { yard, breakdowns, garages } = samplePlaces();
const [[pickup], [dropoff]] = [breakdowns, garages];

export const YARD = yard;
export const PICKUP = pickup;
export const DROPOFF = dropoff;

const TOWN_TRIP = {
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  pickupAddress: `${pickup.name}, ${pickup.address}`,
  dropLat: dropoff.lat,
  dropLng: dropoff.lng,
  dropAddress: `${dropoff.name}, ${dropoff.address}`,
};

/** The fields that make an order in the town a roadside job. */
export const ROADSIDE = {
  service: "roadside",
  dropLat: undefined,
  dropLng: undefined,
  dropAddress: undefined,
};

export const importTown = (dataDir) => {
  const file = path.join(dataDir, "town.osm");
  writeTown(file);
  return importMap({ file, dataDir });
};

/** A dispatch client whose jobs are in the town. */
export const inTown = (dispatch) => ({
  ...dispatch,
  offer: (drivers, fields) => dispatch.offer(drivers, { ...TOWN_TRIP, ...fields }),
});
