import State from "../ui/State.js";

/** To the API a job that was saved for later is `offered` too. */
const JobStatus = ({ job: { status, offeredAt } }) => (
  <State of={status === "offered" && !offeredAt ? "saved" : status} />
);

export default JobStatus;
