import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme.js";
import AppText from "../ui/AppText.js";
import ProgressBar from "../ui/ProgressBar.js";
import Row from "../ui/Row.js";

const NEARLY_OVER = 0.2;

/** A heading and the time left, over a draining bar. A closed offer has no `countdown`. */
const Countdown = ({ heading, countdown }) => {
  const share = countdown?.share ?? 0;
  const isUrgent = share < NEARLY_OVER;
  return (
    <View style={styles.countdown}>
      <Row isSpread>
        <AppText type="strong">{heading}</AppText>
        {countdown && (
          <AppText role="timer" type="figure" color={isUrgent ? "danger" : "action"}>
            {countdown.text}
          </AppText>
        )}
      </Row>
      <ProgressBar label={heading} share={share} color={isUrgent ? "danger" : "brand"} />
    </View>
  );
};

const styles = StyleSheet.create({ countdown: { gap: SPACE.xs } });

export default Countdown;
