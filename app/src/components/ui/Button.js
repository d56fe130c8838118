import { ActivityIndicator } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, themed, useColors } from "../../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

const INK = { solid: "onAction", danger: "onAction", outline: "action", plain: "action" };
const TEXT_TYPES = { main: "strong", usual: "strong", small: "bold", tile: "tag" };

/**
 * `look` is solid, danger, outline or plain. `size` is usual, small, main (Accept and Advance)
 * or tile (the icon over the label).
 */
const Button = ({ label, icon, look = "solid", size = "usual", isBusy, style, ...tappable }) => {
  const styles = useStyles();
  const colors = useColors();
  const { disabled } = tappable;
  const ink = disabled ? "muted" : INK[look];
  return (
    <Tappable
      label={label}
      aria-busy={Boolean(isBusy)}
      style={[styles.button, styles[look], styles[size], disabled && styles.disabled, style]}
      pressedStyle={look === "solid" ? styles.pressed : undefined}
      {...tappable}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText type={TEXT_TYPES[size]} color={ink} center>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  usual: { minHeight: TARGET.button },
  main: { minHeight: TARGET.main },
  tile: { flexDirection: "column", paddingHorizontal: SPACE.xs },
  solid: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: BORDER.control, borderColor: colors.brand },
  pressed: { backgroundColor: colors.pressed },
  disabled: { backgroundColor: colors.bubble, borderColor: colors.bubble },
}));

export default Button;
