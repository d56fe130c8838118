import { StyleSheet } from "react-native";
import Button from "../components/cards/Button.js";
import Card from "../components/cards/Card.js";
import Chip from "../components/cards/Chip.js";
import Countdown from "../components/cards/Countdown.js";
import DutySwitch from "../components/cards/DutySwitch.js";
import Estimate from "../components/cards/Estimate.js";
import Label from "../components/cards/Label.js";
import Line from "../components/cards/Line.js";
import Stops from "../components/cards/Stops.js";
import { useHome } from "../components/home/useHome.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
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
    <Line>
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
    </Line>
  );

  return (
    <Page head={head} foot={foot} banners={state.banners}>
      {job && (
        <Card label={words.activeJob(job)} onPress={() => actions.open("ActiveJob")}>
          <Line isSpread>
            <Label type="strong">{job.reference}</Label>
            <Chip type="bold" text={WORDS.status[job.status]} />
          </Line>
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
