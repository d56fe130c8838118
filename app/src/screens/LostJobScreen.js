import { stopsOf } from "@tow/rules";
import CallButtons from "../components/cards/CallButtons.js";
import Facts from "../components/cards/Facts.js";
import JobTerms from "../components/cards/JobTerms.js";
import NextStop from "../components/cards/NextStop.js";
import Timeline from "../components/cards/Timeline.js";
import { useWords } from "../components/common/useWords.js";
import { useLostJob } from "../components/lostJob/useLostJob.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import Button from "../components/ui/Button.js";
import Header from "../components/views/Header.js";
import { contactOf } from "../components/views/JobDetails.js";
import LinkTiles from "../components/views/LinkTiles.js";
import { offersIn } from "../components/views/Notices.js";
import Page from "../components/views/Page.js";
import Thread from "../components/views/Thread.js";

/** A job that the server no longer gives this driver, who may still have its car. */
const LostJobScreen = ({ job }) => {
  const words = useWords();
  const { lostJob } = words;
  const { state, actions } = useLostJob(job);
  return (
    <Page
      head={<Header title={job.reference} onBack={actions.back} />}
      notices={state.notices}
      banners={[{ id: "lost", title: lostJob.title, text: lostJob.text }]}
      scroller={state.scroller}
      foot={
        <LinkTiles
          screens={state.links}
          onOpen={actions.open}
          onCallDispatch={actions.callDispatch}
        />
      }
    >
      <JobTerms job={job} />
      {stopsOf(job).map((stop) => (
        <NextStop key={stop.kind} stop={stop} onNavigate={actions.navigateTo(stop)} />
      ))}
      <Facts
        facts={[
          [words.vehicle, job.vehicleDesc],
          [words.notes, job.notes],
          [words.receivedBy, job.receivedBy],
          [words.job.customer, contactOf(job)],
        ]}
      />
      <CallButtons calls={actions.customerCalls} labelOf={words.call} />
      <Timeline steps={state.steps} />
      <Thread
        thread={state.thread}
        driverId={state.driverId}
        refOf={state.refOf}
        onRetry={actions.retryComments}
      />
      <Button label={lostJob.remove} look="plain" size="small" onPress={actions.askRemove} />
      {state.isRemoving && (
        <QuestionDialog
          title={lostJob.removeTitle}
          text={lostJob.removeText}
          warnings={offersIn(state.notices)}
          choices={[{ label: lostJob.confirm, look: "danger", onPress: actions.remove }]}
          closeLabel={lostJob.keep}
          onClose={actions.keep}
        />
      )}
    </Page>
  );
};

export default LostJobScreen;
