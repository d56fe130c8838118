import { quantiles } from "./statistics.js";

/** The middle of a list of numbers, or null for an empty one. */
export const median = (values) => (values.length === 0 ? null : quantiles(values, [0.5])[0]);
