import { useSelector } from "react-redux";
import { api } from "../store/api.js";
import Loaded from "../ui/Loaded.js";

const UnlistedJob = ({ jobId }) => <Loaded queries={[api.useJobQuery(jobId)]} />;

/** Shows `page` for a job, which is fetched first if it is too old to have been listed. */
const WithJob = ({ jobId, page: Page }) => {
  const job = useSelector(({ jobs }) => Object.hasOwn(jobs, jobId) && jobs[jobId]);
  return job ? <Page job={job} /> : <UnlistedJob jobId={jobId} />;
};

export default WithJob;
