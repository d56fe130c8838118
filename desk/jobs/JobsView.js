import { useSelector } from "react-redux";
import Overview from "../fleet/Overview.js";
import { viewLink } from "../hashRoute.js";
import { api } from "../store/api.js";
import Loaded from "../ui/Loaded.js";
import { useWords } from "../words/useWords.js";
import JobList from "./list/JobList.js";
import JobPage from "./page/JobPage.js";

/** A link may name a job that is too old to have been listed. */
const UnlistedJob = ({ jobId }) => <Loaded queries={[api.useJobQuery(jobId)]} />;

const OpenJob = ({ jobId }) => {
  const words = useWords();
  const job = useSelector(({ jobs }) => Object.hasOwn(jobs, jobId) && jobs[jobId]);
  return (
    <>
      <a className="back" href={viewLink("jobs")}>
        {words.job.back}
      </a>
      {job ? <JobPage job={job} /> : <UnlistedJob jobId={jobId} />}
    </>
  );
};

const JobsView = ({ jobId }) => (
  <div className={jobId ? "jobs has-job" : "jobs"}>
    <div className="scrolls side">
      <JobList jobId={jobId} />
    </div>
    <div key={jobId} className="scrolls">
      <div className="pane">{jobId ? <OpenJob jobId={jobId} /> : <Overview />}</div>
    </div>
  </div>
);

export default JobsView;
