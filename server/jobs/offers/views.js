import { driversAtWork, isAvailable } from "../../fleet/roster.js";
import { boolean, listOf, oneOf, orNull, record, string } from "../../http/schemas.js";
import { loader } from "../views/related.js";

// Every event of a job carries its offers. The log names all who were ever asked.
const MOST_EARLIER_OFFERS = 30;

const Offer = record({
  driverId: string,
  state: oneOf(["open", "accepted", "declined", "expired", "closed"]),
  reason: orNull(string),
  available: { ...boolean, description: "False while the driver is off duty or busy" },
});

export const offerSchemas = {
  offers: {
    ...listOf(Offer),
    description: `In the order asked: the latest round, and ${MOST_EARLIER_OFFERS} offers before it. Expiry and availability are worked out as you read`,
  },
  declinedByAll: { ...boolean, description: "Everyone in the current round has declined" },
  autoOffer: { ...boolean, description: "The server offers it, or did until it was accepted" },
};

export const loadOffers = loader("offers", (offers, db) =>
  offers
    .innerJoin(driversAtWork(db).as("driver"), "driver.id", "offers.driverId")
    .selectAll("offers")
    .select(["dutySessionId", "activeJobId"])
    .orderBy("round")
    .orderBy("usernameKey"),
);

// The offers of earlier releases all have round 0, and are told apart by their expiry.
export const currentRound = (job, offers) =>
  offers.filter(
    ({ round, expiresAt }) =>
      job.offeredAt !== null && round === offers.at(-1).round && expiresAt === job.offerExpiresAt,
  );

export const isDeclinedByAll = (round) =>
  round.length > 0 && round.every(({ state }) => state === "declined");

// Expiry is read off the clock, so that no answer waits for the sweep.
const stateOf = ({ state, expiresAt }, now) => {
  if (state === "handed_over") return "closed";
  return state === "open" && expiresAt <= now ? "expired" : state;
};

export const offerViewFields = (job, offers, now) => {
  const earlier = offers.findIndex(({ round }) => round === offers.at(-1).round);
  return {
    offers: offers.slice(Math.max(0, earlier - MOST_EARLIER_OFFERS)).map((offer) => ({
      driverId: offer.driverId,
      state: stateOf(offer, now),
      reason: offer.reason,
      available: isAvailable(offer),
    })),
    declinedByAll: isDeclinedByAll(currentRound(job, offers)),
    autoOffer: job.autoOfferSeconds !== null,
  };
};
