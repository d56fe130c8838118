import { hasEnded } from "@tow/rules";
import { useRef } from "react";
import DialogButton from "../ui/DialogButton.js";
import Notice from "../ui/Notice.js";
import State from "../ui/State.js";
import Comments from "./Comments.js";
import { CancelDialog, EditJobDialog, OfferAgainDialog } from "./JobDialogs.js";
import JobMap from "./JobMap.js";
import Progress from "./Progress.js";
import ShareLink from "./ShareLink.js";
import Timeline from "./Timeline.js";
import Trip from "./Trip.js";
import Waybills from "./Waybills.js";

const JobPage = ({ job, board: { drivers, now } }) => {
  const messageRef = useRef(null);
  const isOver = hasEnded(job.status);
  const reply = <button onClick={() => messageRef.current.focus()}>Reply</button>;

  return (
    <article className="job stack" aria-labelledby="job-title">
      <header className="row spread">
        <div>
          <h2 id="job-title">{job.reference}</h2>
          <p role="status">
            <State of={job.status} />
          </p>
        </div>
        <div className="row">
          <DialogButton
            dialog={OfferAgainDialog}
            look={job.flags.length > 0 ? "solid" : undefined}
            hidden={job.status !== "offered"}
            job={job}
            drivers={drivers}
          >
            Offer again
          </DialogButton>
          <DialogButton dialog={EditJobDialog} hidden={isOver} job={job}>
            Edit
          </DialogButton>
          <DialogButton dialog={CancelDialog} look="danger" hidden={isOver} job={job}>
            Cancel job
          </DialogButton>
        </div>
      </header>
      {job.flags.map(({ title, detail, needsReply }) => (
        <Notice key={title} action={needsReply && reply}>
          <strong>{title}.</strong> {detail}
        </Notice>
      ))}
      <Progress job={job} now={now} />
      <JobMap job={job} />
      <div className="columns">
        <Timeline job={job} now={now} />
        <Trip job={job} />
        <Comments job={job} now={now} messageRef={messageRef} />
        <div className="sections">
          <Waybills job={job} now={now} />
          <ShareLink job={job} />
        </div>
      </div>
    </article>
  );
};

export default JobPage;
