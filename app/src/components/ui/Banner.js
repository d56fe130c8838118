import { View } from "react-native";
import {
  BORDER,
  RADIUS,
  SPACE,
  themed,
  useColors,
  useIsLargeText,
  useIsSmallPhone,
} from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconButton from "./IconButton.js";
import Tappable from "./Tappable.js";

// With less room than this for the words, a button goes under them.
const LEAST_WORDS_WIDTH = 160;

/** Amber, or grey when its `tone` is quiet. `action` is `{label, onPress}`. */
const Banner = ({ tone, icon = "warning-amber", title, text, action, onDismiss }) => {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const isLargeText = useIsLargeText();
  const hasIcon = !(useIsSmallPhone() && (action || onDismiss)) && !isLargeText;
  const ink = tone === "quiet" ? "text" : "onWarning";
  return (
    <View role={tone === "quiet" ? "status" : "alert"} style={[styles.banner, styles[tone]]}>
      <View style={styles.body}>
        <View style={[styles.message, isLargeText && styles.wholeLine]}>
          {hasIcon && <Icon name={icon} color={ink} />}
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
        </View>
        {action && (
          <Tappable style={[styles.action, { borderColor: colors[ink] }]} onPress={action.onPress}>
            <AppText type="bold" color={ink} center>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={words.dismiss}
          icon="close"
          color={ink}
          style={[styles.dismiss, isLargeText && styles.atTop]}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warning,
  },
  quiet: { backgroundColor: colors.bubble },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.xs,
  },
  message: {
    flexGrow: 100,
    flexBasis: LEAST_WORDS_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
  },
  dismiss: { marginRight: -SPACE.s },
  atTop: { alignSelf: "flex-start" },
  wholeLine: { flexBasis: "100%" },
  words: { flex: 1, paddingVertical: BORDER.tile },
  action: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    marginVertical: SPACE.xs / 2,
    paddingHorizontal: SPACE.s,
    borderWidth: BORDER.tile,
    borderRadius: RADIUS.control,
  },
}));

export default Banner;
