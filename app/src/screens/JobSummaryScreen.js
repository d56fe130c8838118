import { View } from "react-native";
import Facts from "../components/cards/Facts.js";
import Stops from "../components/cards/Stops.js";
import AppText from "../components/ui/AppText.js";
import Row from "../components/ui/Row.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import { ICON, RADIUS, SPACE, TARGET, themed } from "../theme.js";
import { dayAndTime } from "../times.js";
import { WORDS } from "../words.js";

const JobSummaryScreen = ({ navigation, route }) => {
  const styles = useStyles();
  const { job } = route.params;
  return (
    <Page
      head={<Header title={WORDS.status[job.status]} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.top}>
        <AppText type="figure" color="onAction" center>
          {job.reference}
        </AppText>
      </View>
      <View style={styles.card}>
        <Stops job={job} />
        <Facts
          facts={[
            [WORDS.vehicle, job.vehicleDesc],
            [WORDS.notes, job.notes],
            [WORDS.history.cancelReason, job.cancelReason],
          ]}
        />
        {job.events.map(({ toStatus, at }) => (
          <Row isSpread key={toStatus}>
            <AppText type="bold">{WORDS.status[toStatus]}</AppText>
            <AppText type="secondary" color="muted">
              {dayAndTime(at)}
            </AppText>
          </Row>
        ))}
      </View>
    </Page>
  );
};

const useStyles = themed((colors) => ({
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  top: {
    padding: SPACE.xl,
    paddingBottom: ICON.ring,
    borderBottomLeftRadius: TARGET.least,
    borderBottomRightRadius: TARGET.least,
    backgroundColor: colors.action,
  },
  card: {
    gap: SPACE.s,
    marginTop: -TARGET.row,
    marginHorizontal: SPACE.l,
    padding: SPACE.l,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
}));

export default JobSummaryScreen;
