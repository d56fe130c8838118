import { View } from "react-native";
import { RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

const RoundButton = ({ label, icon, unread = 0, onPress }) => {
  const styles = useStyles();
  const hint = unread > 0 ? WORDS.job.unread(unread) : undefined;
  return (
    <Tappable label={label} accessibilityHint={hint} style={styles.button} onPress={onPress}>
      <View style={styles.disc}>
        <Icon name={icon} color="onAction" />
        {unread > 0 && (
          <View style={styles.badge}>
            <AppText type="tag" color="onWarning">
              {unread}
            </AppText>
          </View>
        )}
      </View>
      <AppText type="secondary" center>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  button: { flex: 1, alignItems: "center", gap: SPACE.xs },
  disc: {
    width: TARGET.button,
    height: TARGET.button,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.action,
  },
  badge: {
    position: "absolute",
    top: -SPACE.xs,
    right: -SPACE.s,
    minWidth: SPACE.xl,
    alignItems: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warning,
  },
}));

export default RoundButton;
