import { StyleSheet, View } from "react-native";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

/** The time to the next stop, its range and the arrival time, or why there is none. */
const Estimate = ({ eta }) => {
  const words = useWords();
  if (!eta) return null;
  if (eta.why) return <StatusText icon="schedule" text={words.eta[eta.why]} />;
  return (
    <Row isSpread style={styles.row}>
      <AppText type="figure">{words.estimate(eta.seconds, eta.approximate)}</AppText>
      <View style={styles.beside}>
        <AppText type="secondary" color="muted">
          {words.eta.arrival(eta.target, words.timeOf(eta.at))}
        </AppText>
        {eta.highSeconds !== null && (
          <AppText type="caption" color="muted">
            {words.eta.range(eta)}
          </AppText>
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  beside: { flexShrink: 1, alignItems: "flex-end" },
});

export default Estimate;
