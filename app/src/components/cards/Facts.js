import { View } from "react-native";
import { BORDER, SPACE, themed } from "../../theme.js";
import Chip from "./Chip.js";
import Label from "./Label.js";

/** `facts` are `[name, value]` pairs. One with no value is left out. */
const Facts = ({ facts }) => {
  const styles = useStyles();
  return (
    <View>
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Chip text={name} />
            <Label style={styles.value}>{value}</Label>
          </View>
        ))}
    </View>
  );
};

const useStyles = themed((colors) => ({
  fact: {
    alignItems: "flex-start",
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
    borderTopWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  value: { alignSelf: "stretch" },
}));

export default Facts;
