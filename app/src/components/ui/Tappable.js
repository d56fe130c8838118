import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "../../theme.js";

/** Anything that can be tapped: never smaller than a gloved thumb, and it shows the press. */
const Tappable = ({ label, style, pressedStyle = styles.pressed, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, minWidth: TARGET.least },
  pressed: { opacity: 0.6 },
});

export default Tappable;
