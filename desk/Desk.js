import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import DriversView from "./fleet/DriversView.js";
import TrucksView from "./fleet/TrucksView.js";
import JobsView from "./jobs/JobsView.js";
import Loaded from "./ui/Loaded.js";
import Notice from "./ui/Notice.js";
import { useHashRoute, viewLink } from "./hashRoute.js";
import { useBoard } from "./store/useBoard.js";

const VIEWS = [
  { id: "jobs", name: "Jobs", View: JobsView },
  { id: "drivers", name: "Drivers", View: DriversView },
  { id: "trucks", name: "Trucks", View: TrucksView },
];

const Desk = ({ onSignOut }) => {
  const route = useHashRoute();
  const { board, queries } = useBoard();
  const isCutOff = useSelector((state) => state.link.isCutOff);
  const current = VIEWS.find(({ id }) => id === route.view) ?? VIEWS[0];
  const waiting = board.jobs.filter((job) => job.flags.length > 0).length;

  const main = useRef(null);
  useEffect(() => {
    main.current.scrollTop = 0;
  }, [route.view, route.jobId]);

  useEffect(() => {
    document.title = waiting ? `(${waiting}) Dispatch desk` : "Dispatch desk";
  }, [waiting]);

  return (
    <div className="desk">
      <header className="top">
        <img src="/desk/icon.svg" alt="" width="32" height="32" />
        <h1>Dispatch</h1>
        <nav aria-label="Sections">
          {VIEWS.map(({ id, name }) => (
            <a key={id} href={viewLink(id)} aria-current={id === current.id ? "page" : undefined}>
              {name}
              {id === "jobs" && waiting > 0 && (
                <span className="count">
                  {waiting}
                  <span className="unseen"> waiting for you</span>
                </span>
              )}
            </a>
          ))}
        </nav>
        <button className="quiet" onClick={onSignOut}>
          Sign out
        </button>
      </header>
      <div role="status">
        {isCutOff && <Notice>No connection. What you see may be old. Reconnecting…</Notice>}
      </div>
      <main ref={main}>
        <Loaded queries={queries}>
          <current.View board={board} jobId={route.jobId} />
        </Loaded>
      </main>
    </div>
  );
};

export default Desk;
