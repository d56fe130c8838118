import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { serverNow } from "../clock.js";
import { api } from "./api.js";
import { buildBoard } from "./board.js";

/** The board, rebuilt each second so that ages and countdowns move, and the queries behind it. */
export const useBoard = () => {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  const sync = api.useSyncJobsQuery();
  const drivers = api.useDriversQuery();
  const trucks = api.useTrucksQuery();
  const board = buildBoard({
    jobs: Object.values(useSelector((state) => state.jobs)),
    drivers: drivers.data ?? [],
    trucks: trucks.data ?? [],
    // Read on the tick, since a large fleet reports many positions a second.
    positions: useStore().getState().positions,
    unread: useSelector((state) => state.unread),
    now: serverNow(),
  });
  return { board, queries: [sync, drivers, trucks] };
};
