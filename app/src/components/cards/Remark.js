import { StyleSheet, View } from "react-native";
import { ICON, SPACE } from "../../theme.js";
import Glyph from "./Glyph.js";
import Label from "./Label.js";

/** A state in one line: a word and an icon as well as a colour. With no text, nothing. */
const Remark = ({ text, isError, icon = "error-outline", color = isError ? "danger" : "muted" }) =>
  text ? (
    <View role={isError ? "alert" : undefined} style={styles.line}>
      <Glyph name={icon} size={ICON.small} color={color} />
      <Label type="secondary" color={color}>
        {text}
      </Label>
    </View>
  ) : null;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, flexShrink: 1 },
});

export default Remark;
