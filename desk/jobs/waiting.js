import { formatCountdown, offerMsLeft, waitingSince } from "@tow/rules";

const MOST_NAMED = 10;
const NAMED_FIRST = ["open", "declined", "unavailable", "expired"];

export const isBooked = (job, now) => Date.parse(job.holdUntil) > now;

/** How long a call has waited for a truck, or until when it is held. */
export const describeWait = (job, now, words) =>
  isBooked(job, now)
    ? words.list.heldUntil(words.time(job.holdUntil, now))
    : words.list.waited(words.span(Math.max(0, now - waitingSince(job)) / 1000));

/** The time left to answer, like "1:25", while anybody can. */
export const countdownOf = (job, now) => {
  const leftMs = job.offers.some(({ state }) => state === "open") ? offerMsLeft(job, now) : 0;
  return leftMs > 0 ? formatCountdown(leftMs) : null;
};

/** Who has been asked and what each has said, or null if nobody has. */
export const describeOffers = (job, drivers, { offer: words }) => {
  const offers = job.offers.map((offer) => {
    const { displayName = words.aDriver, onDuty, activeJobId } = drivers[offer.driverId] ?? {};
    const isAway = offer.state === "open" && (!onDuty || activeJobId);
    return { ...offer, displayName, state: isAway ? "unavailable" : offer.state };
  });
  const listed = NAMED_FIRST.flatMap((state) => offers.filter((offer) => offer.state === state));
  if (listed.length === 0) return null;

  const describe = ({ displayName, state, reason }) =>
    `${displayName} (${words.answers[state]}${reason ? `: ${reason}` : ""})`;
  const names = listed.slice(0, MOST_NAMED).map(describe);
  if (listed.length > MOST_NAMED) names.push(words.more(listed.length - MOST_NAMED));
  return words.offeredTo(names.join(", "));
};
