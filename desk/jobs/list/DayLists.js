import { ENDED_STATUSES } from "@tow/rules";
import { shallowEqual, useSelector } from "react-redux";
import { api } from "../../store/api.js";
import { selectJobLists } from "../../store/selectors.js";
import { useWords } from "../../words/useWords.js";
import ChimeSwitch from "./ChimeSwitch.js";
import JobCards from "./JobCards.js";

const ENDED = { status: ENDED_STATUSES.join(), sort: "ended" };

/** The jobs that need attention, the calls that wait, those in progress, and those that ended last. */
const DayLists = ({ jobId }) => {
  const { list: words } = useWords();
  const pages = api.useJobPagesInfiniteQuery(ENDED);
  // The desk may know older jobs than the last page, but not all that lie between.
  const listedFrom = pages.hasNextPage ? pages.data.pages.at(-1).at(-1).endedAt : "";
  const flagged = useSelector((state) => selectJobLists(state).flagged, shallowEqual);
  const waiting = useSelector((state) => selectJobLists(state).waiting, shallowEqual);
  const open = useSelector((state) => selectJobLists(state).open, shallowEqual);
  const isAnyEnded = useSelector((state) => flagged.some((id) => state.jobs[id].endedAt));
  const ended = useSelector(
    (state) => selectJobLists(state).ended.filter((id) => state.jobs[id].endedAt >= listedFrom),
    shallowEqual,
  );

  return (
    <>
      <JobCards
        title={words.flagged}
        action={<ChimeSwitch />}
        ids={flagged}
        jobId={jobId}
        whenNone={words.noneFlagged}
      />
      <JobCards
        title={words.waiting}
        ids={waiting}
        jobId={jobId}
        whenNone={flagged.length > 0 ? words.noOthers : words.noneWaiting}
      />
      <JobCards
        title={words.open}
        ids={open}
        jobId={jobId}
        whenNone={flagged.length > 0 ? words.noOthers : words.noneOpen}
      />
      <JobCards
        title={words.ended}
        ids={ended}
        jobId={jobId}
        whenNone={isAnyEnded ? words.noOthers : words.noneEnded}
        pages={pages}
      />
    </>
  );
};

export default DayLists;
