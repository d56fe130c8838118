import { Text } from "react-native";
import { TYPE, useColors } from "../../theme.js";

/** All text. `type` names a style of the theme, and `color` one of its colours. */
const AppText = ({ type = "body", color = "text", center, style, ...props }) => {
  const colors = useColors();
  const { style: face, maxFontSizeMultiplier } = TYPE[type];
  const own = {
    color: colors[color],
    flexShrink: 1,
    maxWidth: "100%",
    textAlign: center ? "center" : undefined,
  };
  return (
    <Text style={[face, own, style]} maxFontSizeMultiplier={maxFontSizeMultiplier} {...props} />
  );
};

export default AppText;
