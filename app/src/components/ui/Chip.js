import { View } from "react-native";
import { RADIUS, SPACE, themed } from "../../theme.js";
import AppText from "./AppText.js";

/** Solid blue, or grey for a number plate. */
const Chip = ({ text, isPlate, type = "tag" }) => {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isPlate && styles.plate]}>
      <AppText type={type} color={isPlate ? "onChip" : "onAction"}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = themed((colors) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.action,
  },
  plate: { backgroundColor: colors.chip },
}));

export default Chip;
