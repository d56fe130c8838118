import { TRIP, pointAt } from "../../../testing/client.js";
import { MINUTE_MS, toIso } from "../../http/times.js";
import { pluck } from "../../test/checks.js";

/** For a server whose sweep runs only when a test says so. */
export const BY_HAND = { isSweeping: false, accessSeconds: 30 * 86_400 };

export const kmFromPickup = (km) => ({ lat: TRIP.pickupLat - km / 111, lng: TRIP.pickupLng });

export const openOffersOf = ({ offers }) =>
  offers.filter(({ state }) => state === "open").map(({ driverId }) => driverId);

/** A company of its own, with the shortcuts that the sweep's tests share. */
export const newScene = async (server) => {
  const dispatch = await server.newCompany();
  const pathOf = (job) => `/dispatch/jobs/${job.id}`;
  const report = (driver, km, fields) =>
    driver.post("/locations/batch", {
      points: [pointAt(server.now(), { ...kmFromPickup(km), speed: 0, ...fields })],
    });
  /** The job once the sweep has done what is due. */
  const swept = async (job) => {
    await server.app.services.sweep.run();
    return dispatch.get(pathOf(job));
  };
  return {
    dispatch,
    pathOf,
    report,
    swept,
    inMinutes: (minutes) => toIso(server.now() + minutes * MINUTE_MS),
    truckAt: async (km, type = "flatbed") => {
      const driver = await dispatch.driverOnDuty({}, { type });
      await report(driver, km);
      return driver;
    },
    call: (fields) => dispatch.offer([], { autoOffer: true, ...fields }),
    asked: async (job) => openOffersOf(await swept(job)),
    kinds: async (job) => pluck((await swept(job)).attention, "kind"),
  };
};
