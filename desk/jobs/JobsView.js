import Overview from "../fleet/Overview.js";
import Loaded from "../ui/Loaded.js";
import { viewLink } from "../hashRoute.js";
import { api } from "../store/api.js";
import JobList from "./JobList.js";
import JobPage from "./JobPage.js";

/** A link may name a job that is too old to have been listed. */
const UnlistedJob = ({ jobId }) => <Loaded queries={[api.useJobQuery(jobId)]} />;

const JobsView = ({ board, jobId }) => {
  const job = board.jobs.find(({ id }) => id === jobId);
  return (
    <div className={jobId ? "jobs has-job" : "jobs"}>
      <JobList board={board} jobId={jobId} />
      <div key={jobId} className="pane">
        {jobId && (
          <a className="back" href={viewLink("jobs")}>
            ← All jobs
          </a>
        )}
        {!jobId && <Overview board={board} />}
        {jobId && (job ? <JobPage job={job} board={board} /> : <UnlistedJob jobId={jobId} />)}
      </div>
    </div>
  );
};

export default JobsView;
