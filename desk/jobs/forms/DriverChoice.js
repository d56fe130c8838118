import { useSelector } from "react-redux";
import { dutyOf } from "../../store/duty.js";
import { selectFleet } from "../../store/selectors.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";

/** A driver who can be offered a job. `rank` is their row of the ranking, if they have one. */
const DriverChoice = ({ id, rank, isChosen, onToggle }) => {
  const words = useWords();
  const fleet = useSelector(selectFleet);
  const driver = fleet.drivers[id];
  const truck = useSelector((state) => state.trucks[driver?.truckId]);
  if (!driver) return null;
  const duty = dutyOf(driver, fleet);
  const facts = [
    truck && words.truck(truck),
    rank && words.fleet.positionAge(words.age(rank.positionAt, fleet.now)),
  ];

  return (
    <label className="choice driver-choice">
      <input type="checkbox" checked={isChosen} onChange={onToggle} />
      <span className="grows">
        {driver.displayName} <small className="muted">{facts.filter(Boolean).join(" · ")}</small>
      </span>{" "}
      {rank && duty === "free" ? (
        <span className="figure">
          <strong>{words.estimate(rank.etaSeconds, rank.approximate)}</strong>{" "}
          <small className="muted">{words.range(rank.lowSeconds, rank.highSeconds)}</small>
        </span>
      ) : (
        <State of={duty} />
      )}
    </label>
  );
};

export default DriverChoice;
