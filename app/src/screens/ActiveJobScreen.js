import { StyleSheet } from "react-native";
import { useActiveJob } from "../components/activeJob/useActiveJob.js";
import Estimate from "../components/cards/Estimate.js";
import Facts from "../components/cards/Facts.js";
import Stepper from "../components/cards/Stepper.js";
import Stops from "../components/cards/Stops.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import ReasonDialog from "../components/modals/Reason/ReasonDialog.js";
import Banner from "../components/ui/Banner.js";
import Button from "../components/ui/Button.js";
import { CancelRow, JobShortcuts } from "../components/views/JobActions.js";
import MapHead from "../components/views/MapHead.js";
import Page from "../components/views/Page.js";
import { SPACE } from "../theme.js";
import { WORDS } from "../words.js";

const words = WORDS.job;

const ActiveJobScreen = ({ job }) => {
  const { state, actions } = useActiveJob(job);
  const { advance, cancelRequest, lacksWaybill } = state;

  return (
    <Page
      head={<MapHead title={job.reference} map={state.map} onBack={actions.back} />}
      foot={<Button isMain label={words.advance(advance.next)} onPress={advance.ask} />}
      contentStyle={styles.panel}
      banners={state.banners}
    >
      <Estimate estimate={state.estimate} />
      <Stepper steps={state.steps} />
      {lacksWaybill && <Banner text={words.noWaybill} />}
      <JobShortcuts
        unread={state.unread}
        onNavigate={actions.navigate}
        onComments={() => actions.open("Comments")}
        onDocuments={() => actions.open("Documents")}
      />
      <Stops job={job} />
      <Facts
        facts={[
          [WORDS.vehicle, job.vehicleDesc],
          [WORDS.reference, job.reference],
          [WORDS.notes, job.notes],
        ]}
      />
      <CancelRow onPress={cancelRequest.open} />

      {advance.isAsking && (
        <QuestionDialog
          title={words.confirmTitle(advance.next)}
          text={words.confirmText(job, advance.next)}
          warning={lacksWaybill && advance.next === "delivered" ? words.noWaybill : null}
          error={advance.error}
          choices={[{ label: words.confirm, isMain: true, onPress: advance.confirm }]}
          closeLabel={words.notYet}
          onClose={advance.close}
        />
      )}
      <ReasonDialog
        form={cancelRequest}
        title={words.cancelTitle}
        presets={words.cancelReasons}
        fieldLabel={words.cancelReason}
        submitLabel={words.sendRequest}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ panel: { gap: SPACE.s, paddingVertical: 0 } });

export default ActiveJobScreen;
