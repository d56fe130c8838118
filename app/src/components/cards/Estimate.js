import { StyleSheet } from "react-native";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

/** The time to the next stop and the arrival time, or why there is none. */
const Estimate = ({ estimate }) => {
  if (!estimate) return null;
  if (estimate.why) return <StatusText icon="schedule" text={estimate.why} />;
  return (
    <Row isSpread style={styles.baseline}>
      <AppText type="figure">{estimate.time}</AppText>
      <AppText type="secondary" color="muted">
        {estimate.arrival}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ baseline: { alignItems: "baseline", rowGap: 0 } });

export default Estimate;
