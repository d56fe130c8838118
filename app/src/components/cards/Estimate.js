import { StyleSheet } from "react-native";
import Label from "./Label.js";
import Line from "./Line.js";
import Remark from "./Remark.js";

/** The time to the next stop and the arrival time, or why there is none. */
const Estimate = ({ estimate }) => {
  if (!estimate) return null;
  if (estimate.why) return <Remark icon="schedule" text={estimate.why} />;
  return (
    <Line isSpread style={styles.baseline}>
      <Label type="figure">{estimate.time}</Label>
      <Label type="secondary" color="muted">
        {estimate.arrival}
      </Label>
    </Line>
  );
};

const styles = StyleSheet.create({ baseline: { alignItems: "baseline", rowGap: 0 } });

export default Estimate;
