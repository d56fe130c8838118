import { StyleSheet } from "react-native";
import Countdown from "../components/cards/Countdown.js";
import DutySwitch from "../components/cards/DutySwitch.js";
import Estimate from "../components/cards/Estimate.js";
import Stops from "../components/cards/Stops.js";
import { useHome } from "../components/home/useHome.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import Card from "../components/ui/Card.js";
import Chip from "../components/ui/Chip.js";
import Row from "../components/ui/Row.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import ShiftHead from "../components/views/ShiftHead.js";
import { WORDS } from "../words.js";

const words = WORDS.home;

const HomeScreen = ({ driver }) => {
  const { state, actions } = useHome();
  const { truck, job, offers, onDuty } = state;

  const head = truck && (
    <>
      <ShiftHead driver={driver} truck={truck} />
      <DutySwitch onDuty={onDuty} onPress={actions.toggleDuty} />
    </>
  );
  const foot = (
    <Row>
      <Button
        label={WORDS.history.title}
        icon="history"
        look="outline"
        style={styles.half}
        onPress={() => actions.open("History")}
      />
      <Button
        label={WORDS.settings.title}
        icon="settings"
        look="outline"
        style={styles.half}
        onPress={() => actions.open("Settings")}
      />
    </Row>
  );

  return (
    <Page head={head} foot={foot} banners={state.banners}>
      {job && (
        <Card label={words.activeJob(job)} onPress={() => actions.open("ActiveJob")}>
          <Row isSpread>
            <AppText type="strong">{job.reference}</AppText>
            <Chip type="bold" text={WORDS.status[job.status]} />
          </Row>
          <Estimate estimate={state.estimate} />
          <Stops job={job} />
        </Card>
      )}
      {offers.map(({ offer, countdown }) => (
        <Card key={offer.id} label={words.offer(offer)} onPress={() => actions.openOffer(offer)}>
          <Countdown heading={offer.reference} countdown={countdown} />
          <Stops job={offer} />
        </Card>
      ))}
      {!job && offers.length === 0 && (
        <Placeholder text={words.empty} hint={onDuty ? words.waitHint : words.dutyHint} />
      )}
      {state.isLeaving && (
        <QuestionDialog
          title={words.leaveTitle}
          text={words.leaveText}
          choices={[{ label: words.leave, onPress: actions.goOffDuty }]}
          closeLabel={words.stay}
          onClose={actions.stayOnDuty}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

export default HomeScreen;
