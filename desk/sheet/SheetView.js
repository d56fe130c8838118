import { openJob } from "../hashRoute.js";
import WithJob from "../jobs/WithJob.js";
import { api } from "../store/api.js";
import Loaded from "../ui/Loaded.js";
import { useWords } from "../words/useWords.js";
import JobSheet from "./JobSheet.js";

const Preview = ({ job }) => {
  const words = useWords();
  const [log, track] = [api.useLogQuery(job.id), api.useTrackQuery(job.id)];
  return (
    <Loaded queries={[log, track, api.useReportQuery(job.id)]}>
      <div className="row on-screen">
        <button className="solid" onClick={() => window.print()}>
          {words.sheet.print}
        </button>
        <button className="quiet" onClick={() => openJob(job)}>
          {words.form.close}
        </button>
      </div>
      <JobSheet job={job} log={log.data} track={track.data} />
    </Loaded>
  );
};

const SheetView = ({ jobId }) => (
  <div className="scrolls">
    <div className="pane sheet-view stack">
      <WithJob jobId={jobId} page={Preview} />
    </div>
  </div>
);

export default SheetView;
