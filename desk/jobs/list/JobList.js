import { useState } from "react";
import DialogButton from "../../ui/DialogButton.js";
import { useSettled } from "../../ui/useSettled.js";
import { useWords } from "../../words/useWords.js";
import NewJobDialog from "../forms/NewJobDialog.js";
import DayLists from "./DayLists.js";
import { faultOfDays } from "../../days.js";
import ExportDialog from "./ExportDialog.js";
import FoundJobs from "./FoundJobs.js";
import SearchFields, { isSearching, NO_SEARCH } from "./SearchFields.js";

const JobList = ({ jobId }) => {
  const words = useWords();
  const [typed, setTyped] = useState(NO_SEARCH);
  const search = useSettled(typed);
  return (
    <div className="job-list">
      <div className="row">
        <DialogButton dialog={NewJobDialog} look="solid">
          {words.newJob.title}
        </DialogButton>
        <DialogButton dialog={ExportDialog} needs="read">
          {words.list.export}
        </DialogButton>
      </div>
      <SearchFields search={typed} onChange={setTyped} />
      {isSearching(search) ? (
        !faultOfDays(search) && <FoundJobs search={search} jobId={jobId} />
      ) : (
        <DayLists jobId={jobId} />
      )}
    </div>
  );
};

export default JobList;
