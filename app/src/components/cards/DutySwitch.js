import { View } from "react-native";
import { BORDER, ICON, RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Tappable from "../ui/Tappable.js";

/** The whole row is the switch: the platform's own is too small for a glove. */
const DutySwitch = ({ onDuty, sharing, onPress }) => {
  const styles = useStyles();
  const { home: words } = useWords();
  return (
    <Tappable
      role="switch"
      label={words.onDuty}
      aria-checked={onDuty}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.words}>
        <AppText type="strong">{onDuty ? words.onDuty : words.offDuty}</AppText>
        <AppText type="caption" color="muted">
          {words.sharing[sharing]}
        </AppText>
      </View>
      <View style={[styles.track, onDuty && styles.on]}>
        <View style={styles.thumb}>
          <Icon
            name={onDuty ? "check" : "close"}
            size={ICON.small}
            color={onDuty ? "good" : "muted"}
          />
        </View>
      </View>
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  row: {
    minHeight: TARGET.main,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  track: {
    width: TARGET.main,
    padding: BORDER.card,
    borderRadius: RADIUS.round,
    backgroundColor: colors.muted,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.good },
  thumb: {
    width: ICON.large,
    height: ICON.large,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.page,
  },
}));

export default DutySwitch;
