import { onGlobe, samplePlaces } from "../../../demo/town.js";
import { RING } from "../../../demo/town/plan.js";
import { importTown } from "../../../e2e/town.js";
import { openWorld } from "../support/world.js";

/** A world with the demo's map, so that routes and estimates are real. */
export const openTown = async () => {
  const world = await openWorld({ prepare: importTown });
  const findRoad = async (from, to) => {
    const { roads } = world.server.app().services;
    return [...(await roads.route({ stops: [from, to], truckType: "flatbed" })).points, to];
  };
  return { ...world, town: { ...samplePlaces(), ringRoad: RING.map(onGlobe), findRoad } };
};
