import { hasReached } from "@tow/rules";
import { useRef } from "react";
import { useDispatch } from "react-redux";
import { useAccess } from "../../store/access.js";
import { draftChanged } from "../../store/drafts.js";
import JobStatus from "../JobStatus.js";
import Comments from "./Comments.js";
import FlagNotice from "./FlagNotice.js";
import JobActions from "./JobActions.js";
import JobMap from "./JobMap.js";
import Offers from "./Offers.js";
import Progress from "./Progress.js";
import Receipts from "./Receipts.js";
import Report from "./Report.js";
import ShareLink from "./ShareLink.js";
import Timeline from "./Timeline.js";
import Trip from "./Trip.js";
import Waybills from "./Waybills.js";

const JobPage = ({ job }) => {
  const dispatch = useDispatch();
  const mayShare = useAccess("dispatch");
  const messageRef = useRef(null);
  const reply = ({ id: flagId, assignmentSeq }) => {
    dispatch(draftChanged({ jobId: job.id, flagId, assignmentSeq }));
    messageRef.current.focus();
  };
  const hasReport =
    job.assignments.length > 0 && (job.endedAt || hasReached(job.status, "delivered"));

  return (
    <article className="job stack" aria-labelledby="job-title">
      <header className="row spread">
        <div>
          <h2 id="job-title">{job.reference}</h2>
          <p role="status">
            <JobStatus job={job} />
          </p>
        </div>
        <JobActions job={job} />
      </header>
      {job.attention.map((flag) => (
        <FlagNotice key={flag.id} job={job} flag={flag} onReply={reply} />
      ))}
      {job.status === "offered" ? <Offers job={job} /> : <Progress job={job} />}
      <Receipts job={job} />
      <JobMap job={job} />
      <div className="columns">
        <div className="sections">
          <Comments job={job} messageRef={messageRef} />
          <Timeline job={job} />
        </div>
        <div className="sections">
          <Trip job={job} />
          {hasReport && <Report job={job} />}
          {job.service === "tow" && <Waybills job={job} />}
          {mayShare && <ShareLink job={job} />}
        </div>
      </div>
    </article>
  );
};

export default JobPage;
