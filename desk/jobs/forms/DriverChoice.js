import { readableRange } from "@tow/rules";
import { useSelector } from "react-redux";
import { dutyOf } from "../../store/duty.js";
import { selectFleet } from "../../store/selectors.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";
import { selectObstacle } from "./useOffer.js";

/** A driver who can be offered `job`. `rank` is their row of the ranking, if they have one. */
const DriverChoice = ({ id, job, rank, isChosen, onToggle }) => {
  const words = useWords();
  const fleet = useSelector(selectFleet);
  const driver = fleet.drivers[id];
  const truck = useSelector((state) => state.trucks[driver.truckId]);
  const obstacle = useSelector((state) => selectObstacle(state, id, job));
  const duty = dutyOf(driver, fleet);
  const state = (duty === "free" && obstacle) || duty;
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
      <span className="figure">
        {rank && <strong>{words.estimate(rank.etaSeconds, rank.approximate)}</strong>}{" "}
        <small className="muted">
          {rank && state === "free" ? (
            words.range(readableRange(rank))
          ) : (
            <State of={state}>
              {rank?.freeInSeconds ? words.offer.freeIn(words.estimate(rank.freeInSeconds)) : null}
            </State>
          )}
        </small>
      </span>
    </label>
  );
};

export default DriverChoice;
