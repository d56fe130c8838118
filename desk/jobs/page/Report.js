import { api } from "../../store/api.js";
import { useNow } from "../../store/selectors.js";
import Facts from "../../ui/Facts.js";
import Loaded from "../../ui/Loaded.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";

/** The figures that an insurer asks for. */
const Report = ({ job }) => {
  const words = useWords();
  const now = useNow();
  const report = api.useReportQuery(job.id);
  const formats = {
    firstEtaSeconds: words.estimate,
    secondsToContact: words.estimate,
    reachedPickupAt: (time) => words.time(time, now),
    metresToPickup: words.distance,
    metresLoaded: words.distance,
  };
  const factOf = ([name, format]) => {
    const value = report.data[name];
    return [words.report[name], value === null ? words.report.unknown : format(value)];
  };

  return (
    <Section title={words.report.title}>
      <Loaded queries={[report]}>
        {report.data && <Facts className="pair" facts={Object.entries(formats).map(factOf)} />}
      </Loaded>
    </Section>
  );
};

export default Report;
