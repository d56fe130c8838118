import { shallowEqual, useSelector } from "react-redux";
import { api } from "../../store/api.js";
import { useWords } from "../../words/useWords.js";
import { spanOfDays } from "../../days.js";
import JobCards from "./JobCards.js";

const FoundJobs = ({ search, jobId }) => {
  const { list: words } = useWords();
  const pages = api.useJobPagesInfiniteQuery({ q: search.q.trim(), ...spanOfDays(search) });
  const found = pages.currentData?.pages.flat().map(({ id }) => id) ?? [];
  const ids = useSelector(({ jobs }) => found.filter((id) => id in jobs), shallowEqual);
  return (
    <JobCards
      title={words.found}
      ids={ids}
      jobId={jobId}
      whenNone={words.noneFound}
      pages={pages}
    />
  );
};

export default FoundJobs;
