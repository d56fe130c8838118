import { serviceOf } from "@tow/rules";
import { useActiveJob } from "../components/activeJob/useActiveJob.js";
import CallButtons from "../components/cards/CallButtons.js";
import Estimate from "../components/cards/Estimate.js";
import FoldedNotes from "../components/cards/FoldedNotes.js";
import JobTerms from "../components/cards/JobTerms.js";
import NextStop from "../components/cards/NextStop.js";
import Reminder from "../components/cards/Reminder.js";
import Stepper from "../components/cards/Stepper.js";
import Stop from "../components/cards/Stop.js";
import Vehicle from "../components/cards/Vehicle.js";
import { useWords } from "../components/common/useWords.js";
import AdvanceDialog from "../components/modals/Question/AdvanceDialog.js";
import ReasonDialog from "../components/modals/Reason/ReasonDialog.js";
import Button from "../components/ui/Button.js";
import Banners from "../components/views/Banners.js";
import Frame from "../components/views/Frame.js";
import JobDetails from "../components/views/JobDetails.js";
import JobPanel from "../components/views/JobPanel.js";
import JobShortcuts from "../components/views/JobShortcuts.js";
import MapHead from "../components/views/MapHead.js";

const ActiveJobScreen = ({ job }) => {
  const { job: words, call } = useWords();
  const { state, actions } = useActiveJob(job);
  const { advance, cancelRequest, stops } = state;

  const glance = (
    <>
      <Stepper reference={job.reference} steps={state.steps} />
      <Estimate eta={state.eta} />
      <NextStop stop={stops.current} onNavigate={actions.navigate} />
      {stops.upcoming && <Stop stop={stops.upcoming} />}
      <Banners banners={state.lastBanners} />
      <Vehicle job={job} />
      <JobTerms job={job} now={state.now} />
      <FoldedNotes notes={job.notes} />
      <JobShortcuts
        unread={state.unread}
        onComments={() => actions.open("Comments")}
        onDocuments={serviceOf(job) === "tow" && (() => actions.open("Documents"))}
        onCallCustomer={actions.callCustomer}
        onCallDispatch={actions.callDispatch}
      />
      <CallButtons calls={actions.otherCalls.customer} labelOf={call} />
    </>
  );

  const foot = (
    <>
      {state.reminder && <Reminder reminder={state.reminder} onPress={advance.ask} />}
      <Button size="main" label={words.advance(advance.next)} onPress={advance.ask} />
    </>
  );

  return (
    <Frame
      isFullBleed
      head={<MapHead map={state.map} onBack={actions.back} />}
      notices={state.notices}
      foot={foot}
    >
      <JobPanel status={job.status} banners={state.banners} glance={glance}>
        <JobDetails
          job={job}
          stop={stops.other}
          steps={state.steps}
          dispatchCalls={actions.otherCalls.dispatch}
          onCancelRequest={cancelRequest.open}
        />
      </JobPanel>
      <AdvanceDialog job={job} form={advance} lacksWaybill={state.lacksWaybill} />
      <ReasonDialog
        form={cancelRequest}
        title={words.cancelTitle}
        presets={words.cancelReasons}
        fieldLabel={words.cancelReason}
        submitLabel={words.sendRequest}
      />
    </Frame>
  );
};

export default ActiveJobScreen;
