import { View } from "react-native";
import { BORDER, RADIUS, SPACE, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";
import Tappable from "./Tappable.js";

/** Amber, or grey when its `tone` is quiet. `action` is `{label, onPress}`. */
const Banner = ({ tone, icon = "warning-amber", title, text, action, onDismiss }) => {
  const styles = useStyles();
  const ink = tone === "quiet" ? "text" : "onWarning";
  return (
    <View role={tone === "quiet" ? "status" : "alert"} style={[styles.banner, styles[tone]]}>
      <View style={styles.line}>
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          {title && (
            <AppText type="bold" color={ink}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText type="secondary" color={ink}>
              {text}
            </AppText>
          )}
        </View>
        {onDismiss && (
          <IconButton label={WORDS.dismiss} icon="close" color={ink} onPress={onDismiss} />
        )}
      </View>
      {action && (
        <Tappable style={styles.action} onPress={() => action.onPress()}>
          <AppText type="strong" color={ink} center>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  banner: {
    padding: SPACE.s,
    gap: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warning,
  },
  quiet: { backgroundColor: colors.bubble },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  words: { flex: 1 },
  action: {
    justifyContent: "center",
    borderWidth: BORDER.tile,
    borderColor: colors.onWarning,
    borderRadius: RADIUS.control,
  },
}));

export default Banner;
