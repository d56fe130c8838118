import { api } from "../../store/api.js";
import { useNow } from "../../store/selectors.js";
import Loaded from "../../ui/Loaded.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";
import { describeEntry } from "./logEntries.js";

const LATE_S = 60;

/** A step confirmed with no signal reaches dispatch later, so both times are shown. */
const Entry = ({ entry, now }) => {
  const words = useWords();
  const { at, receivedAt, timeUncertain } = entry;
  const { title, notes, warning } = describeEntry(entry, words, now);
  const delay = (Date.parse(receivedAt) - Date.parse(at)) / 1000;
  return (
    <tr>
      <th scope="row">
        {title}{" "}
        {notes.map((note, index) => (
          <small key={index} className="note muted">
            {note}{" "}
          </small>
        ))}
        {warning && <small className="flag">{warning}</small>}
      </th>
      <td>
        {words.time(at, now)}{" "}
        {timeUncertain && <small className="error">{words.log.uncertain}</small>}
      </td>
      <td className={delay >= LATE_S ? undefined : "muted"}>
        {receivedAt && words.time(receivedAt, now)}{" "}
        {delay >= LATE_S && <small>{words.log.later(words.span(delay))}</small>}
      </td>
    </tr>
  );
};

const Timeline = ({ job }) => {
  const { log: words } = useWords();
  const now = useNow();
  const log = api.useLogQuery(job.id);
  return (
    <Section title={words.title}>
      <Loaded queries={[log]}>
        <table className="timeline">
          <thead>
            <tr>
              <th>{words.step}</th>
              <th>{words.time}</th>
              <th>{words.received}</th>
            </tr>
          </thead>
          <tbody>
            {log.data?.map((entry, index) => (
              <Entry key={index} entry={entry} now={now} />
            ))}
          </tbody>
        </table>
      </Loaded>
    </Section>
  );
};

export default Timeline;
