import { useSelector } from "react-redux";
import { selectFleet } from "../store/selectors.js";
import State from "../ui/State.js";
import { isBooked } from "./waiting.js";

/** To the API a job that was saved for later, or booked ahead, is `offered` too. */
const stateOf = (job, now) => {
  if (job.status !== "offered" || job.offers.some(({ state }) => state === "open"))
    return job.status;
  return isBooked(job, now) ? "booked" : "saved";
};

const JobStatus = ({ job }) => (
  <State of={useSelector((state) => stateOf(job, selectFleet(state).now))} />
);

export default JobStatus;
