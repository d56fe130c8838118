import Loaded from "../../ui/Loaded.js";
import Section from "../../ui/Section.js";
import WindowedList from "../../ui/WindowedList.js";
import { useWords } from "../../words/useWords.js";
import JobCard from "./JobCard.js";

const CARD_PX = 78;

/** A titled list of jobs. `pages` is the query behind it, when it comes a page at a time. */
const JobCards = ({ title, action, ids, jobId, whenNone, pages }) => {
  const words = useWords();
  return (
    <Section title={title} heading="h2" action={action}>
      <div>
        <WindowedList className="cards" ids={ids} rowPx={CARD_PX}>
          {(id) => <JobCard id={id} isCurrent={id === jobId} />}
        </WindowedList>
        <Loaded queries={pages ? [pages] : []}>
          {ids.length === 0 && <p className="muted">{whenNone}</p>}
        </Loaded>
      </div>
      {pages?.isFetchNextPageError && (
        <p role="alert" className="error">
          {words.refusal(pages.error)}
        </p>
      )}
      {pages?.hasNextPage && (
        <button onClick={() => pages.fetchNextPage()}>{words.list.showOlder}</button>
      )}
    </Section>
  );
};

export default JobCards;
