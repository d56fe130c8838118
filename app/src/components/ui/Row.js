import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme.js";

/** Things side by side, which wrap when text is large. `isSpread` pushes them to both edges. */
const Row = ({ isSpread, style, ...props }) => (
  <View style={[styles.line, isSpread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
  spread: { justifyContent: "space-between" },
});

export default Row;
