import { StyleSheet } from "react-native";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

/** The time to the next stop and the arrival time, or why there is none. */
const Estimate = ({ eta }) => {
  const words = useWords();
  if (!eta) return null;
  if (eta.why) return <StatusText icon="schedule" text={words.eta[eta.why]} />;
  return (
    <Row isSpread style={styles.baseline}>
      <AppText type="figure">{words.estimate(eta.etaSeconds, eta.approximate)}</AppText>
      <AppText type="secondary" color="muted">
        {words.eta.arrival(eta.stop.target, words.timeOf(eta.arrivesAt))}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ baseline: { alignItems: "baseline", rowGap: 0 } });

export default Estimate;
