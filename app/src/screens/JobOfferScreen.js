import { StyleSheet } from "react-native";
import Countdown from "../components/cards/Countdown.js";
import Facts from "../components/cards/Facts.js";
import JobTerms from "../components/cards/JobTerms.js";
import OfferFigures from "../components/cards/OfferFigures.js";
import Stops from "../components/cards/Stops.js";
import { useWords } from "../components/common/useWords.js";
import { useJobOffer } from "../components/jobOffer/useJobOffer.js";
import ReasonDialog from "../components/modals/Reason/ReasonDialog.js";
import Button from "../components/ui/Button.js";
import Row from "../components/ui/Row.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import { SPACE } from "../theme.js";

const JobOffer = ({ offer }) => {
  const { offer: words, vehicle, notes } = useWords();
  const { state, actions } = useJobOffer(offer);
  const { job, countdown } = state;

  const foot = (
    <Row style={styles.answers}>
      <Button
        label={words.decline}
        look="outline"
        style={styles.decline}
        onPress={actions.askDecline}
      />
      <Button
        size="main"
        label={words.accept}
        isBusy={state.isAccepting}
        style={styles.accept}
        onPress={actions.accept}
      />
    </Row>
  );

  return (
    <Page
      head={<Header title={words.title} onBack={actions.back} />}
      notices={state.notices}
      banners={state.banners}
      foot={foot}
      contentStyle={styles.content}
    >
      <Countdown heading={job.reference} countdown={countdown} />
      <JobTerms job={job} now={state.now} />
      <Stops job={job} />
      {countdown && state.eta && <OfferFigures eta={state.eta} tow={state.tow} />}
      <Facts
        facts={[
          [vehicle, job.vehicleDesc],
          [notes, job.notes],
        ]}
      />
      <ReasonDialog
        form={state.decline}
        title={words.declineTitle}
        presets={words.reasons}
        fieldLabel={words.reason}
        submitLabel={words.decline}
      />
    </Page>
  );
};

// Another offer can take this one's place, and must not inherit its dialog or its reason.
const JobOfferScreen = ({ route: { params } }) => <JobOffer key={params.offer.id} {...params} />;

const styles = StyleSheet.create({
  content: { gap: SPACE.s, paddingVertical: SPACE.xs },
  answers: { alignItems: "stretch", columnGap: SPACE.l, rowGap: SPACE.s },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 4 },
});

export default JobOfferScreen;
