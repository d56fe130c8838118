import { LIMITS } from "@tow/rules";
import { boolean, id, listOf } from "../../http/schemas.js";

export const offerFields = {
  offerTo: { ...listOf(id), maxItems: 1000, description: "The first of these to accept gets it" },
  autoOffer: {
    ...boolean,
    description:
      "In place of `offerTo`: from `holdUntil` on, the server asks one free driver at a time, the soonest of `truckType` first, and each only once. A roadside job passes over an app older than 3.0.0, which cannot complete it",
  },
  offerSeconds: { type: "number", minimum: 0.5, maximum: 86_400, default: LIMITS.offerSeconds },
};
