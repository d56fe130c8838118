import { View } from "react-native";
import { BORDER, RADIUS, themed, useColors } from "../../theme.js";

/** `share` runs from 0 to 1. */
const ProgressBar = ({ label, share, color = "brand" }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <View style={[styles.filled, { backgroundColor, width: `${share * 100}%` }]} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  track: {
    height: BORDER.bar,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: colors.bubble,
  },
  filled: { flex: 1 },
}));

export default ProgressBar;
