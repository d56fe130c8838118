import { Refusal } from "../http/refusal.js";

export const noRoute = () => new Refusal(422, "no_route", "No road on the map joins these places");
export const unavailable = (message) => new Refusal(503, "routing_unavailable", message);

/** Turns "no route" and "routing is unavailable" into `value`, and lets real faults through. */
export const unroutedAs = (value) => (error) => {
  if (error instanceof Refusal) return value;
  throw error;
};
