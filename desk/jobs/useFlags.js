import { shallowEqual, useSelector } from "react-redux";
import { flagsOf } from "../store/attention.js";
import { selectFleet } from "../store/selectors.js";

const areSame = (a, b) =>
  a.length === b.length && a.every((flag, index) => shallowEqual(flag, b[index]));

export const useFlags = (job) => useSelector((state) => flagsOf(job, selectFleet(state)), areSame);
