import { distanceM, hasReached, stepsOf, stopsOf } from "@tow/rules";

// About seven times a real truck's pace, so that a leg takes well under a minute.
const METRES_PER_SECOND = 70;
const LONGEST_LEG_SECONDS = 60;
const CATCH_UP_FACTOR = 6;

/** Each stop, with the status in which the truck drives to it. */
const legsOf = (job) =>
  stopsOf(job).map((stop) => ({
    stop: { lat: stop.lat, lng: stop.lng },
    status: stepsOf(job).findLast(({ headsFor }) => headsFor === stop.kind).status,
  }));

const headingOf = (from, to) => {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
};

const lengthOf = (line) =>
  line.slice(1).reduce((sum, point, index) => sum + distanceM(line[index], point), 0);

/** Moves `metres` along the road, taking the points passed off its front. */
const along = (position, route, metres) => {
  let [here, left] = [position, metres];
  while (route.length > 0 && distanceM(here, route[0]) <= left) {
    left -= distanceM(here, route[0]);
    here = route.shift();
  }
  if (route.length === 0) return { lat: here.lat, lng: here.lng, heading: position.heading };
  const share = left / distanceM(here, route[0]);
  const [lat, lng] = ["lat", "lng"].map(
    (axis) => here[axis] + (route[0][axis] - here[axis]) * share,
  );
  return { lat, lng, heading: headingOf(here, route[0]) };
};

/** Drives a job's legs as its status calls for them. `findRoute({jobId, from, to})` gives the points. */
export const createTruck = ({ memory, findRoute }) => {
  let trip = null;

  const legsDone = (job) =>
    memory.values.driven?.jobId === job.id ? memory.values.driven.legs : 0;
  const legDue = (job) => {
    const leg = job && legsOf(job)[legsDone(job)];
    return leg && hasReached(job.status, leg.status) ? leg : null;
  };

  /** Where the truck is after `seconds` more. */
  const drive = async (job, seconds) => {
    const { position } = memory.values;
    const leg = legDue(job);
    if (!leg) return { ...position, speed: 0 };

    const { stop } = leg;
    const key = JSON.stringify([job.id, leg.status, stop]);
    if (trip?.key !== key) {
      const route = await findRoute({
        jobId: job.id,
        from: { lat: position.lat, lng: position.lng },
        to: stop,
      });
      const pace = Math.max(
        METRES_PER_SECOND,
        lengthOf([position, ...route]) / LONGEST_LEG_SECONDS,
      );
      trip = { key, route, pace };
    }
    // Someone who taps ahead of the truck should not have to wait for it.
    const speed = trip.pace * (job.status === leg.status ? 1 : CATCH_UP_FACTOR);
    const reached = along(position, trip.route, speed * seconds);
    if (trip.route.length === 0)
      memory.change({ driven: { jobId: job.id, legs: legsDone(job) + 1 } });
    return { ...reached, speed };
  };

  return { drive, isDriving: (job) => legDue(job) !== null };
};
