import { shallowEqual, useSelector } from "react-redux";
import { api } from "../store/api.js";
import { selectDriversByDuty } from "../store/selectors.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import WindowedList from "../ui/WindowedList.js";
import { useWords } from "../words/useWords.js";
import DriverLine from "./DriverLine.js";
import { ROW_PX } from "./FleetList.js";
import FleetMap, { WORKING } from "./FleetMap.js";

// The server learns from a finished leg in its own time, and says nothing when it has.
const EACH_MINUTE = { pollingInterval: 60_000 };

const selectWorking = (state) => WORKING.flatMap((duty) => selectDriversByDuty(state)[duty]);

const OnDuty = () => {
  const { overview: words } = useWords();
  const ids = useSelector(selectWorking, shallowEqual);
  const free = useSelector((state) => selectDriversByDuty(state).free.length);
  return (
    <Section title={words.onDuty(free)} heading="h2">
      {ids.length === 0 && <p className="muted">{words.nobody}</p>}
      <WindowedList className="rows" ids={ids} rowPx={ROW_PX}>
        {(id) => <DriverLine id={id} />}
      </WindowedList>
    </Section>
  );
};

const Accuracy = () => {
  const { overview: words, span } = useWords();
  const accuracy = api.useAccuracyQuery(undefined, EACH_MINUTE);
  const { legs, medianErrorPercent: percent, medianErrorSeconds } = accuracy.data ?? {};
  return (
    <Section title={words.estimates} heading="h2">
      <Loaded queries={[accuracy]}>
        <p>
          {legs && percent !== null
            ? words.accuracy(legs, span(medianErrorSeconds), percent)
            : words.noDrives}
        </p>
      </Loaded>
    </Section>
  );
};

/** What the desk shows when no job is open: where everyone is, and who is free. */
const Overview = () => (
  <div className="overview sections">
    <FleetMap />
    <Accuracy />
    <OnDuty />
  </div>
);

export default Overview;
