import State from "../ui/State.js";
import { jobLink } from "../hashRoute.js";
import { describePosition, describeTruck } from "./words.js";

const DriverLine = ({ driver, now, children }) => {
  const { displayName, username, duty, job, truck, position } = driver;
  const facts = [
    username,
    truck ? describeTruck(truck) : "No truck",
    describePosition(position, now),
  ];
  return (
    <li className="row spread">
      <div>
        <p className="row">
          <strong>{displayName}</strong> <State of={duty} />{" "}
          {job && <a href={jobLink(job)}>{job.reference}</a>}
        </p>
        <small className="muted">{facts.join(" · ")}</small>
      </div>
      {children}
    </li>
  );
};

export default DriverLine;
