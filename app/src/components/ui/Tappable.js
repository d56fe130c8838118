import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../../theme.js";
import { raiseTapShield } from "./TapShield.js";

/** Anything that can be tapped: never smaller than a gloved thumb, and it shows the press. */
const Tappable = ({ label, style, pressedStyle = styles.pressed, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    onPress={({ nativeEvent }) => {
      raiseTapShield(nativeEvent);
      onPress();
    }}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, minWidth: TARGET.least },
  pressed: { opacity: 0.6 },
});

export default Tappable;
