import { View } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

/** A disc over its label. It is as wide as its longest line, so no word is ever broken. */
const RoundButton = ({ label, icon, badge = 0, style, ...tappable }) => {
  const styles = useStyles();
  return (
    <Tappable label={label} style={[styles.button, style]} {...tappable}>
      <View style={styles.disc}>
        <Icon name={icon} color="onAction" />
        {badge > 0 && (
          <View style={styles.badge}>
            <AppText type="badge" color="onWarning">
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <AppText type="caption" center>
        {label.replace(" ", "\n")}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  button: { alignItems: "center", gap: BORDER.tile },
  disc: {
    width: TARGET.least,
    height: TARGET.least,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.action,
  },
  badge: {
    position: "absolute",
    top: -SPACE.xs,
    right: -SPACE.s,
    minWidth: SPACE.l + SPACE.xs,
    alignItems: "center",
    padding: BORDER.card,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warning,
  },
}));

export default RoundButton;
