import { shallowEqual, useSelector } from "react-redux";
import { selectDriversByDuty } from "../store/selectors.js";
import Section from "../ui/Section.js";
import WindowedList from "../ui/WindowedList.js";
import { useWords } from "../words/useWords.js";
import DriverLine from "./DriverLine.js";
import { ROW_PX } from "./FleetList.js";
import FleetMap, { WORKING } from "./FleetMap.js";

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

/** What the desk shows when no job is open: where everyone is, and who is free. */
const Overview = () => (
  <div className="overview sections">
    <FleetMap />
    <OnDuty />
  </div>
);

export default Overview;
