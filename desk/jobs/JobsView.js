import Overview from "../fleet/Overview.js";
import { viewLink } from "../hashRoute.js";
import { useWords } from "../words/useWords.js";
import JobList from "./list/JobList.js";
import JobPage from "./page/JobPage.js";
import WithJob from "./WithJob.js";

const OpenJob = ({ jobId }) => {
  const words = useWords();
  return (
    <>
      <a className="back" href={viewLink("jobs")}>
        {words.job.back}
      </a>
      <WithJob jobId={jobId} page={JobPage} />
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
