import { hasReached, serviceOf } from "@tow/rules";
import { useWords } from "../common/useWords.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

/** That a job is no tow, when the truck is due, and who it is for. A past job has no `now`. */
const JobTerms = ({ job, now }) => {
  const { job: words, roadside, timeOf } = useWords();
  const isRoadside = serviceOf(job) === "roadside";
  const due = job.dueAt && !(now && hasReached(job.status, "on_scene")) && timeOf(job.dueAt);
  const isLate = now > Date.parse(job.dueAt);
  if (!isRoadside && !due && !job.client) return null;
  return (
    <Row>
      {isRoadside && <StatusText icon="build" color="text" text={roadside} />}
      {due && !isLate && <StatusText icon="alarm" color="text" text={words.dueAt(due)} />}
      {due && isLate && <StatusText color="danger" text={words.wasDueAt(due)} />}
      {job.client && <StatusText icon="business" color="text" text={words.forClient(job.client)} />}
    </Row>
  );
};

export default JobTerms;
