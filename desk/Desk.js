import { useSelector } from "react-redux";
import { useChime } from "./chime.js";
import CompanyView from "./company/CompanyView.js";
import DriversView from "./fleet/DriversView.js";
import TrucksView from "./fleet/TrucksView.js";
import { useHashRoute, viewLink } from "./hashRoute.js";
import JobsView from "./jobs/JobsView.js";
import SheetView from "./sheet/SheetView.js";
import { api } from "./store/api.js";
import { selectJobLists } from "./store/selectors.js";
import LanguageButtons from "./ui/LanguageButtons.js";
import Loaded from "./ui/Loaded.js";
import Notice from "./ui/Notice.js";
import { useTitle } from "./ui/useTitle.js";
import { useWords } from "./words/useWords.js";

const TABS = { jobs: JobsView, drivers: DriversView, trucks: TrucksView, company: CompanyView };
const VIEWS = { ...TABS, sheet: SheetView };

// Every answer sets the desk's clock, and a desk that only listens would get none.
const KEEP_CLOCK_SET = { pollingInterval: 60_000 };

const Desk = ({ onSignOut }) => {
  const words = useWords();
  const route = useHashRoute();
  const view = Object.hasOwn(VIEWS, route.view) ? route.view : "jobs";
  const View = VIEWS[view];
  const queries = [
    api.useSyncJobsQuery(),
    api.useDriversQuery(),
    api.useTrucksQuery(),
    api.useMapQuery(),
    api.useCurrentKeyQuery(),
    api.useCompanyQuery(undefined, KEEP_CLOCK_SET),
  ];
  const isCutOff = useSelector((state) => state.connection.isCutOff);
  const waiting = useSelector((state) => selectJobLists(state).flagged.length);
  // The title names the file that a job sheet is printed to.
  const printed = useSelector(({ jobs }) => view === "sheet" && jobs[route.jobId]?.reference);
  useTitle(printed || (waiting ? `(${waiting}) ${words.desk.title}` : words.desk.title));
  useChime(queries.every(({ data }) => data));

  return (
    <div className="desk">
      <header className="top on-screen">
        <img src="/desk/icon.svg" alt="" width="32" height="32" />
        <h1>{words.desk.dispatch}</h1>
        <nav aria-label={words.desk.sections}>
          {Object.keys(TABS).map((id) => (
            <a key={id} href={viewLink(id)} aria-current={id === view ? "page" : undefined}>
              {words.desk.views[id]}
              {id === "jobs" && waiting > 0 && (
                <span className="count">
                  {waiting}
                  <span className="unseen"> {words.desk.waiting}</span>
                </span>
              )}
            </a>
          ))}
        </nav>
        <LanguageButtons />
        <button className="quiet" onClick={onSignOut}>
          {words.desk.signOut}
        </button>
      </header>
      <div role="status" className="on-screen">
        {isCutOff && <Notice>{words.desk.cutOff}</Notice>}
      </div>
      <main>
        <Loaded queries={queries}>
          <View jobId={route.jobId} />
        </Loaded>
      </main>
    </div>
  );
};

export default Desk;
