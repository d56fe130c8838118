import { View } from "react-native";
import { BORDER, SPACE, themed } from "../../theme.js";
import AppText from "../ui/AppText.js";
import Chip from "../ui/Chip.js";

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
            <AppText style={styles.value}>{value}</AppText>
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
