import { hasEnded } from "@tow/rules";
import DialogButton from "../ui/DialogButton.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import { api } from "../store/api.js";
import JobCard from "./JobCard.js";
import { NewJobDialog } from "./JobDialogs.js";

const JobList = ({ board, jobId }) => {
  const pages = api.useEndedJobsInfiniteQuery();
  const urgent = board.jobs.filter((job) => job.flags.length > 0);
  const calm = board.jobs.filter((job) => job.flags.length === 0);
  const open = calm.filter((job) => !hasEnded(job.status));
  // The desk may know older jobs than the last page, but not all that lie between.
  const listedFrom = pages.hasNextPage ? pages.data.pages.at(-1).at(-1).createdAt : "";
  const ended = calm.filter((job) => hasEnded(job.status) && job.createdAt >= listedFrom);

  const cards = (jobs, whenNone) =>
    jobs.length === 0 ? (
      <p className="muted">{whenNone}</p>
    ) : (
      <ul className="stack">
        {jobs.map((job) => (
          <JobCard key={job.id} job={job} now={board.now} isCurrent={job.id === jobId} />
        ))}
      </ul>
    );

  return (
    <div className="job-list">
      <DialogButton dialog={NewJobDialog} look="solid" drivers={board.drivers}>
        New job
      </DialogButton>
      <Section title="Needs attention" heading="h2">
        {cards(urgent, "Nothing right now.")}
      </Section>
      <Section title="In progress" heading="h2">
        {cards(open, "No jobs right now.")}
      </Section>
      <Section title="Ended" heading="h2">
        <Loaded queries={[pages]}>{cards(ended, "None yet.")}</Loaded>
        {pages.isFetchNextPageError && (
          <p role="alert" className="error">
            {pages.error.message}
          </p>
        )}
        {pages.hasNextPage && <button onClick={() => pages.fetchNextPage()}>Show older</button>}
      </Section>
    </div>
  );
};

export default JobList;
