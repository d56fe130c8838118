import { LONGEST_DELAY_MS } from "../weather.js";

// With the 40 ms round trips on which every shift begins, this makes 0.3 s.
const JITTER_MS = 260;

/** A phone knows the server's time only as well as its quickest round trip so far has told it. */
const allowedErrorMs = ({ at, handset }) => {
  if (!handset) return 0;
  if (handset.hadClockChanged) return LONGEST_DELAY_MS;
  const earlier = handset.phone.link.requests.filter((it) => it.at + it.tripMs <= at);
  return JITTER_MS + Math.min(LONGEST_DELAY_MS, ...earlier.map(({ tripMs }) => tripMs));
};

export const isTimeOf = (time, entry) =>
  Math.abs(Date.parse(time) - entry.at) <= allowedErrorMs(entry);
