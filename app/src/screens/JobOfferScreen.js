import { StyleSheet, View } from "react-native";
import Countdown from "../components/cards/Countdown.js";
import Facts from "../components/cards/Facts.js";
import Stops from "../components/cards/Stops.js";
import { useJobOffer } from "../components/jobOffer/useJobOffer.js";
import ReasonDialog from "../components/modals/Reason/ReasonDialog.js";
import Button from "../components/ui/Button.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import { SPACE } from "../theme.js";
import { WORDS } from "../words.js";

const words = WORDS.offer;

const JobOfferScreen = ({ route }) => {
  const { state, actions } = useJobOffer(route.params.jobId);
  const { job } = state;
  const head = <Header title={words.title} onBack={actions.back} />;
  if (!job) {
    return (
      <Page head={head}>
        <Placeholder icon="timer-off" text={words.closed.expired} />
      </Page>
    );
  }

  const foot = (
    <View style={styles.answers}>
      <Button
        label={words.decline}
        look="outline"
        style={styles.decline}
        onPress={state.decline.open}
      />
      <Button
        isMain
        label={words.accept}
        isBusy={state.isAccepting}
        style={styles.accept}
        onPress={actions.accept}
      />
    </View>
  );

  return (
    <Page head={head} foot={foot} banners={state.banners}>
      <Countdown heading={words.answerIn} countdown={state.countdown} />
      <Stops job={job} />
      <Facts
        facts={[
          [words.timeToPickup, state.estimate],
          [WORDS.vehicle, job.vehicleDesc],
          [WORDS.reference, job.reference],
          [WORDS.notes, job.notes],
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

const styles = StyleSheet.create({
  answers: { flexDirection: "row", gap: SPACE.l },
  decline: { flex: 2 },
  accept: { flex: 3 },
});

export default JobOfferScreen;
