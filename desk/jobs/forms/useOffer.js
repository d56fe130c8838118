import { skipToken } from "@reduxjs/toolkit/query";
import { offerObstacle } from "@tow/rules";
import { useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { refusal } from "../../refusal.js";
import { api } from "../../store/api.js";
import { selectDriversByDuty, selectFleet, selectWaitingJobs } from "../../store/selectors.js";
import { useSettled } from "../../ui/useSettled.js";

const NONE = [];
// Trucks move, and drivers become free, while a call is being taken.
const KEEP_RANKED = { pollingInterval: 10_000 };

const useRanking = (pickup, type) => {
  const settled = useSettled(pickup && JSON.stringify([pickup.lat, pickup.lng]));
  const [lat, lng] = settled ? JSON.parse(settled) : [];
  const query = { lat, lng, type: type ?? "", busy: true };
  return api.useNearestQuery(settled ? query : skipToken, KEEP_RANKED);
};

/** Why this driver should not be offered `job`, or a new one, or null. */
export const selectObstacle = (state, driverId, job) => {
  const { drivers, now } = selectFleet(state);
  return offerObstacle(drivers[driverId], {
    job: state.jobs[job?.id],
    jobs: selectWaitingJobs(state),
    now,
  });
};

const selectOnDuty = (state) => {
  const { free, silent, busy } = selectDriversByDuty(state);
  return [...free, ...silent, ...busy].filter((id) => state.drivers[id].onDuty);
};

/**
 * How to offer a job: automatically, or to drivers chosen from the trucks ranked for `pickup` and
 * the others on duty.
 */
export const useOffer = ({ pickup, job, truckType = job?.truckType }) => {
  const ranking = useRanking(pickup, truckType);
  const ranked = (pickup && ranking.currentData) ?? NONE;
  const rankedIds = ranked.map(({ driverId }) => driverId);
  const onDuty = useSelector(selectOnDuty, shallowEqual);
  // The rest keep the order that they had at the start, so that no row moves under the pointer.
  const [atStart] = useState(onDuty);

  const store = useStore();
  const free = useSelector((state) => selectDriversByDuty(state).free, shallowEqual);
  const isSuitable = (state, id) =>
    (!truckType || state.trucks[state.drivers[id].truckId]?.type === truckType) &&
    !selectObstacle(state, id, job);
  const candidates = free.length === 1 ? free : rankedIds.filter((id) => free.includes(id));
  const proposed = useSelector((state) => candidates.find((id) => isSuitable(state, id)));
  // Whoever offers a job that is being offered automatically means to do it by hand.
  const [isAutomatic, setAutomatic] = useState(!(job?.autoOffer && job.status === "offered"));
  const [ticked, setTicked] = useState(null);
  const listed = new Set(onDuty);
  const chosen = isAutomatic ? NONE : (ticked ?? [proposed]).filter((id) => listed.has(id));
  const setChosen = (ids) => {
    setAutomatic(false);
    setTicked(ids);
  };

  return {
    ids: [...new Set([...rankedIds, ...atStart, ...listed])].filter((id) => listed.has(id)),
    job,
    hasPickup: Boolean(pickup),
    ranking,
    ranked,
    free,
    isAutomatic,
    setAutomatic,
    chosen,
    setChosen,
    chooseAllFree: () => setChosen(free.filter((id) => isSuitable(store.getState(), id))),
    markers: ranked.map(({ driverId: id, lat, lng, truck }) => ({
      id,
      lat,
      lng,
      label: truck.unitNumber,
      isPinned: true,
    })),
    /** The offer for the API, from the values of a form that holds `OfferFields`. */
    read: (values) => {
      const offerSeconds = Number(values.offerSeconds);
      if (values.withoutOffer) return { autoOffer: false };
      if (isAutomatic) return { autoOffer: true, offerSeconds };
      if (chosen.length === 0) throw refusal("no_driver", { field: "offerTo" });
      // A second try goes to the same drivers, whoever is soonest by then.
      setTicked(chosen);
      return { offerTo: chosen, offerSeconds };
    },
  };
};
