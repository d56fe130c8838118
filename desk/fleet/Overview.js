import Loaded from "../ui/Loaded.js";
import MapBox from "../ui/MapBox.js";
import Section from "../ui/Section.js";
import { api } from "../store/api.js";
import { formatAge, formatSpan } from "../time.js";
import DriverLine from "./DriverLine.js";
import { markerOf } from "./words.js";

const describeAccuracy = ({ legs, medianErrorPercent, medianErrorSeconds }) => {
  if (!legs || medianErrorPercent === null) return "No finished drives to judge them by yet.";
  const drives = legs === 1 ? "drive" : `${legs} drives`;
  const error = `${formatSpan(medianErrorSeconds)} (${Math.round(medianErrorPercent)}%)`;
  return `Over the last ${drives}, the typical estimate was off by ${error}.`;
};

/** What the desk shows when no job is open: where everyone is, and who is free. */
const Overview = ({ board: { drivers, now } }) => {
  const accuracy = api.useAccuracyQuery();
  const working = drivers.filter(({ duty }) => duty === "free" || duty === "busy");
  const [free, busy] = ["free", "busy"].map((duty) => working.filter((one) => one.duty === duty));
  const trucks = working
    .filter((driver) => driver.position)
    .map((driver) =>
      markerOf(
        driver,
        `${driver.truck?.unitNumber ?? driver.displayName}, ${formatAge(driver.position.recordedAt, now)}`,
      ),
    );

  return (
    <div className="overview sections">
      <MapBox label="Drivers on duty" trucks={trucks} />
      <Section title={`On duty: ${free.length} free`} heading="h2">
        {working.length === 0 && (
          <p className="muted">Nobody. A driver takes a truck in the app, then goes on duty.</p>
        )}
        <ul className="rows">
          {[...free, ...busy].map((driver) => (
            <DriverLine key={driver.id} driver={driver} now={now} />
          ))}
        </ul>
      </Section>
      <Section title="Arrival estimates" heading="h2">
        <Loaded queries={[accuracy]}>
          <p>{accuracy.data && describeAccuracy(accuracy.data)}</p>
        </Loaded>
      </Section>
    </div>
  );
};

export default Overview;
