import { useSelector } from "react-redux";
import { jobLink } from "../hashRoute.js";
import { dutyOf } from "../store/duty.js";
import { selectFleet } from "../store/selectors.js";
import PhoneLink from "../ui/PhoneLink.js";
import State from "../ui/State.js";
import { useWords } from "../words/useWords.js";
import { describePosition } from "./describe.js";

const DriverLine = ({ id, note, children }) => {
  const words = useWords();
  const driver = useSelector((state) => state.drivers[id]);
  const { displayName, username, phone, truckId, activeJobId } = driver;
  const truck = useSelector((state) => state.trucks[truckId]);
  const reference = useSelector((state) => state.jobs[activeJobId]?.reference);
  const duty = useSelector((state) => dutyOf(driver, selectFleet(state)));
  const whereabouts = useSelector((state) =>
    describePosition(state.positions[id], selectFleet(state).now, words),
  );
  const facts = [username, truck ? words.truck(truck) : words.fleet.noTruck, whereabouts, note];

  return (
    <div className="row spread">
      <div className="grows">
        <p className="row">
          <strong>{displayName}</strong> <State of={duty} />{" "}
          {reference && <a href={jobLink({ id: activeJobId })}>{reference}</a>}{" "}
          {phone && <PhoneLink phone={phone} />}
        </p>
        <small className="muted">{facts.filter(Boolean).join(" · ")}</small>
      </div>
      {children}
    </div>
  );
};

export default DriverLine;
