import { isActive } from "@tow/rules";
import { attentionOf } from "./attention.js";
import { laterPosition } from "./records.js";

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const { compare } = new Intl.Collator(undefined, { numeric: true });

const dutyOf = (driver, job) => {
  if (!driver.active) return "disabled";
  if (job) return "busy";
  return driver.onDuty ? "free" : "off";
};

/** The records joined up as the desk shows them at `now`: jobs newest first, the rest by name. */
export const buildBoard = ({ jobs, drivers, trucks, positions, unread, now }) => {
  const trucksById = byId(trucks);
  const activeJobs = new Map(
    jobs.filter((job) => isActive(job.status)).map((job) => [job.assignedDriverId, job]),
  );

  const joinedDrivers = drivers.map((driver) => ({
    ...driver,
    job: activeJobs.get(driver.id),
    duty: dutyOf(driver, activeJobs.get(driver.id)),
    truck: trucksById.get(driver.truckId),
    position: laterPosition(driver.position, positions[driver.id]),
  }));
  const driversById = byId(joinedDrivers);

  const joinOffer = (job, offer) => {
    const hasRunOut = offer.state === "open" && Date.parse(job.offerExpiresAt) <= now;
    const driver = driversById.get(offer.driverId);
    return {
      ...offer,
      name: driver?.displayName ?? "A driver",
      // The server sends no event when an offer runs out, or when its driver comes on duty.
      state: hasRunOut ? "expired" : offer.state,
      available: driver ? driver.duty === "free" : offer.available,
    };
  };

  const joinJob = (job) => {
    const joined = {
      ...job,
      driver: driversById.get(job.assignedDriverId),
      truck: trucksById.get(job.truckId),
      hasUnread: Boolean(unread[job.id]),
      offers: job.offers.map((offer) => joinOffer(job, offer)),
    };
    return { ...joined, flags: attentionOf(joined, now) };
  };

  return {
    now,
    jobs: jobs.map(joinJob).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    drivers: joinedDrivers.sort((a, b) => compare(a.displayName, b.displayName)),
    trucks: trucks
      .map((truck) => ({ ...truck, driver: driversById.get(truck.attachedDriverId) }))
      .sort((a, b) => compare(a.unitNumber, b.unitNumber)),
  };
};
