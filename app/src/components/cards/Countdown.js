import { View } from "react-native";
import { BORDER, RADIUS, SPACE, themed } from "../../theme.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";

const NEARLY_OVER = 0.2;

/** A heading and the time left on one line, over a draining bar. */
const Countdown = ({ heading, countdown: { text, share } }) => {
  const styles = useStyles();
  const isUrgent = share < NEARLY_OVER;
  return (
    <View style={styles.countdown}>
      <Row isSpread>
        <AppText type="strong">{heading}</AppText>
        <AppText type="figure" color={isUrgent ? "danger" : "action"}>
          {text}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.left, isUrgent && styles.urgent, { width: `${share * 100}%` }]} />
      </View>
    </View>
  );
};

const useStyles = themed((colors) => ({
  countdown: { gap: SPACE.xs },
  track: {
    height: BORDER.bar,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: colors.bubble,
  },
  left: { flex: 1, backgroundColor: colors.brand },
  urgent: { backgroundColor: colors.danger },
}));

export default Countdown;
