import { ActivityIndicator } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, themed, useColors } from "../../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

const INK = { solid: "onAction", danger: "onAction", outline: "action", plain: "action" };

/** `look` is solid, danger, outline or plain. `isMain` is for Accept and Advance. */
const Button = ({ label, icon, look = "solid", isMain, isBusy, disabled, style, onPress }) => {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? "muted" : INK[look];
  return (
    <Tappable
      label={label}
      disabled={disabled}
      aria-busy={Boolean(isBusy)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[look],
        isMain && styles.main,
        disabled && styles.disabled,
        style,
      ]}
      pressedStyle={look === "solid" ? styles.pressed : undefined}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText type="strong" color={ink} center>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  button: {
    minHeight: TARGET.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  main: { minHeight: TARGET.main },
  solid: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: BORDER.control, borderColor: colors.brand },
  pressed: { backgroundColor: colors.pressed },
  disabled: { backgroundColor: colors.bubble, borderColor: colors.bubble },
}));

export default Button;
