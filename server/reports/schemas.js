import { integer, orNull, record, time } from "../http/schemas.js";

export const Report = record({
  firstEtaSeconds: { ...orNull(integer), description: "The first estimate to the pickup" },
  secondsToContact: { ...orNull(integer), description: "From creation to On scene" },
  reachedPickupAt: { ...orNull(time), description: "The first position within 150 m" },
  metresToPickup: { ...orNull(integer), description: "Driven from Accepted to On scene" },
  metresLoaded: { ...orNull(integer), description: "Driven from Loaded to Delivered" },
});
