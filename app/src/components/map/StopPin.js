import { View } from "react-native";
import { BORDER, RADIUS, SPACE, themed, useColors } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";

/** A disc on a stem, under a pill that names the stop. */
const StopPin = ({ stop: { kind } }) => {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const [pin, pill] =
    kind === "pickup" ? [colors.brand, colors.action] : [colors.dropoffPin, colors.dropoff];
  return (
    <View style={styles.pin}>
      <View style={[styles.pill, { backgroundColor: pill }]}>
        <AppText type="badge" color="onAction">
          {words.stop[kind]}
        </AppText>
      </View>
      <View style={[styles.disc, { borderColor: pin }]} />
      <View style={[styles.stem, { backgroundColor: pin }]} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  pin: { alignItems: "center" },
  pill: {
    marginBottom: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.panel,
  },
  disc: {
    width: 28,
    height: 28,
    borderWidth: 9,
    borderRadius: RADIUS.round,
    backgroundColor: colors.white,
  },
  stem: { width: BORDER.card, height: SPACE.m },
}));

export default StopPin;
