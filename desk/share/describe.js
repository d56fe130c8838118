import { expectedArrival, hasEnded, isActive, isSilent, nextStop, SHARED_WORDS } from "@tow/rules";
import { SHARE_WORDS } from "./words/index.js";

const MINUTE_MS = 60_000;

/** Gives `describe`, which words the page by the id of each line's element. */
export const createDescriber = (language, times) => {
  const [words, shared] = [SHARE_WORDS[language], SHARED_WORDS[language]];

  const ageOf = (time, now) => {
    const ms = now - Date.parse(time);
    return ms < MINUTE_MS ? words.justNow : words.ago(shared.estimate(ms / 1000));
  };

  /** Whole minutes that hold the range. A clock time is kept in one piece when the line wraps. */
  const windowOf = ({ earliestAt, latestAt }, now) => {
    const first = Math.floor(earliestAt / MINUTE_MS);
    const last = Math.max(first + 1, Math.ceil(latestAt / MINUTE_MS));
    return [first, last]
      .map((minute) => times.recent(minute * MINUTE_MS, now).replaceAll(" ", "\u00a0"))
      .join(" – ");
  };

  const describeArrival = (state, now) => {
    const stop = isActive(state.status) && nextStop(state);
    if (!stop) return { detail: words.detail[state.status] };
    const { position } = state;
    const isLost = position && isSilent(position, now);
    const arrival = !isLost && expectedArrival({ job: state, position, now });
    if (!arrival) return { detail: words.noEstimate };
    const timeLeft = shared.estimate(arrival.seconds, state.etaApproximate);
    return {
      arrival: words.arrival[stop.target],
      ...(arrival.latestAt
        ? { estimate: windowOf(arrival, now) }
        : {
            estimate: words.timeLeft(timeLeft),
            detail: words.around(times.recent(arrival.at, now)),
          }),
      estimateAge: words.estimateAge(ageOf(state.etaUpdatedAt, now)),
    };
  };

  const describeJob = (state, now) => {
    const { status, truck, position, isReplacingTruck } = state;
    const isWorking = isActive(status);
    const whereabouts = position
      ? words.positionAge(ageOf(position.recordedAt, now))
      : words.noPosition;
    return {
      headline: isReplacingTruck && !hasEnded(status) ? words.replacing : words.headline[status],
      ...describeArrival(state, now),
      truck: truck && isWorking && words.truck(truck),
      positionAge: isWorking && whereabouts,
      warning: position && isSilent(position, now) && words.silent,
    };
  };

  /** `company` is the last one that the link named, so it can be called once the link is gone. */
  return ({ state, company, isGone, isOffline, now }) => ({
    heading: company?.name ?? words.heading,
    headline: words.loading,
    ...(state && describeJob(state, now)),
    ...(isGone && words.gone),
    ...(isOffline && { warning: words.offline }),
    call: company?.phone && words.call(company.name),
  });
};
