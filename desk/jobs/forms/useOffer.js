import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { refusal } from "../../refusal.js";
import { api } from "../../store/api.js";
import { selectDriversByDuty } from "../../store/selectors.js";
import { useSettled } from "../../ui/useSettled.js";

const NONE = [];
// Trucks move, and drivers become free, while a call is being taken.
const KEEP_RANKED = { pollingInterval: 10_000 };

const useRanking = (pickup) => {
  const settled = useSettled(pickup && JSON.stringify([pickup.lat, pickup.lng]));
  const [lat, lng] = settled ? JSON.parse(settled) : [];
  return api.useNearestQuery(settled ? { lat, lng } : skipToken, KEEP_RANKED);
};

/** Whom to offer a job to: free trucks ranked for `pickup`, then every other driver. */
export const useOffer = (pickup, job) => {
  const ranking = useRanking(pickup);
  const ranked = (pickup && ranking.currentData) ?? NONE;
  const rankedIds = ranked.map(({ driverId }) => driverId);
  const free = useSelector((state) => selectDriversByDuty(state).free, shallowEqual);

  // The rest keep the order that they had at the start, so that no row moves under the pointer.
  const store = useStore();
  const [others] = useState(() => {
    const { disabled, ...groups } = selectDriversByDuty(store.getState());
    return Object.values(groups).flat();
  });

  // The soonest is proposed, passing over those who have already been asked if there is another.
  const candidates = rankedIds.filter((id) => free.includes(id));
  const isNew = (id) =>
    !job?.offers.some(({ driverId, state }) => driverId === id && state !== "closed");
  const proposed = candidates.find(isNew) ?? candidates[0] ?? (free.length === 1 && free[0]);
  const [ticked, setTicked] = useState(null);
  const chosen = ticked ?? (proposed ? [proposed] : NONE);

  return {
    ids: [...new Set([...rankedIds, ...others, ...free])],
    hasPickup: Boolean(pickup),
    ranking,
    ranked,
    free,
    chosen,
    setChosen: setTicked,
    markers: ranked.map(({ driverId: id, lat, lng, truck }) => ({
      id,
      lat,
      lng,
      label: truck.unitNumber,
      isPinned: true,
    })),
    /** The offer for the API, from the values of a form that holds `OfferFields`. */
    read: ({ withoutOffer, offerSeconds }) => {
      if (withoutOffer) return {};
      if (chosen.length === 0) throw refusal("no_driver", { field: "offerTo" });
      return { offerTo: chosen, offerSeconds: Number(offerSeconds) };
    },
  };
};
