import { expectedArrival, hasEnded, isActive, isSilent, nextStop, SHARED_WORDS } from "@tow/rules";
import { SHARE_WORDS } from "./words/index.js";

const MINUTE_MS = 60_000;

const doClocksChange = (from, to) =>
  new Date(from).getTimezoneOffset() !== new Date(to).getTimezoneOffset();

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

  /** Across the end of summer time, a clock time could mean either of two hours, so none is given. */
  const describeTime = (arrival, now) => {
    const { seconds, lowSeconds, highSeconds, at, latestAt, approximate } = arrival;
    const isClockClear = !doClocksChange(now, (latestAt ?? at) + MINUTE_MS);
    if (!latestAt) {
      return {
        estimate: words.timeLeft(shared.estimate(seconds, approximate)),
        detail: isClockClear && words.around(times.recent(at, now)),
      };
    }
    const spans = [lowSeconds, highSeconds].map((end) => shared.estimate(end));
    return {
      estimate: isClockClear ? windowOf(arrival, now) : words.timeLeft(spans.join(" – ")),
      detail: words.likely(shared.estimate(seconds, approximate)),
    };
  };

  const describeArrival = (state, now) => {
    const stop = isActive(state.status) && nextStop(state);
    if (!stop) return { detail: words.detail[state.status] };
    const arrival = expectedArrival({ job: state, position: state.position, now });
    if (!arrival) return { detail: words.noEstimate };
    return {
      arrival: words.arrival[stop.target],
      ...describeTime(arrival, now),
      estimateAge: words.estimateAge(ageOf(state.etaUpdatedAt, now)),
    };
  };

  const headlineOf = ({ status, service, isReplacingTruck, isBooked }) => {
    if (isBooked) return words.booked;
    if (isReplacingTruck && !hasEnded(status))
      return isActive(status) ? words.replacing : words.findingAnother;
    return (service === "roadside" && words.roadside[status]) || words.headline[status];
  };

  const describeJob = (state, now) => {
    const { status, truck, position } = state;
    const isWorking = isActive(status);
    const whereabouts = position
      ? words.positionAge(ageOf(position.recordedAt, now))
      : words.noPosition;
    return {
      headline: headlineOf(state),
      ...describeArrival(state, now),
      truck: truck && isWorking && words.truck(truck),
      positionAge: isWorking && whereabouts,
      warning: position && isSilent(position, now) && words.silent,
    };
  };

  /** `company` and `calls` are the last that the link gave, so they outlast it. */
  return ({ state, company, calls = [], isGone, isOffline, now }) => ({
    heading: company?.name ?? words.heading,
    headline: words.loading,
    ...(state && describeJob(state, now)),
    ...(isGone && words.gone),
    ...(isOffline && { warning: words.offline }),
    call: calls[0] && words.call(company.name),
    otherCall: calls[1] && words.otherCall(calls[1].label),
  });
};
