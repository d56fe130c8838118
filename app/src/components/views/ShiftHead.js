import { View } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, themed, useIsLargeText } from "../../theme.js";
import TruckArt from "../cards/TruckArt.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Chip from "../ui/Chip.js";
import Row from "../ui/Row.js";

/** Home's blue top: who is driving what. */
const ShiftHead = ({ driver, truck }) => {
  const styles = useStyles();
  const words = useWords();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.head}>
      {!isLargeText && (
        <View style={styles.ring}>
          <TruckArt kind={truck.type} size={TARGET.main * 0.65} color="onAction" behind="action" />
        </View>
      )}
      <View style={styles.words}>
        <AppText role="heading" type="strong" color="onAction">
          {driver.displayName}
        </AppText>
        <Row>
          <AppText color="onAction">{words.unit(truck)}</AppText>
          <Chip isPlate text={truck.plate} />
        </Row>
      </View>
    </View>
  );
};

const useStyles = themed((colors) => ({
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    backgroundColor: colors.action,
  },
  ring: {
    width: TARGET.main,
    height: TARGET.main,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: BORDER.control,
    borderColor: colors.onAction,
    borderRadius: RADIUS.round,
  },
  words: { flex: 1, gap: SPACE.xs },
}));

export default ShiftHead;
