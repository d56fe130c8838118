import { hasReached } from "@tow/rules";
import { useRef, useState } from "react";
import JobStatus from "../JobStatus.js";
import { useFlags } from "../useFlags.js";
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
  const flags = useFlags(job);
  const messageRef = useRef(null);
  // The flag that the message being typed will answer.
  const [answeredId, setAnsweredId] = useState(null);
  const reply = (flag) => {
    setAnsweredId(flag.id);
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
        <JobActions job={job} isFlagged={flags.length > 0} />
      </header>
      {flags.map((flag) => (
        <FlagNotice key={flag.id ?? flag.kind} job={job} flag={flag} onReply={reply} />
      ))}
      {job.status === "offered" ? <Offers job={job} /> : <Progress job={job} />}
      <Receipts job={job} />
      <JobMap job={job} />
      <div className="columns">
        <div className="sections">
          <Comments
            job={job}
            messageRef={messageRef}
            answeredId={answeredId}
            onAnswer={setAnsweredId}
          />
          <Timeline job={job} />
        </div>
        <div className="sections">
          <Trip job={job} />
          {hasReport && <Report job={job} />}
          <Waybills job={job} />
          <ShareLink job={job} />
        </div>
      </div>
    </article>
  );
};

export default JobPage;
