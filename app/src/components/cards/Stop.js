import { View } from "react-native";
import { BORDER, ICON, SPACE, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";

const MARKS = {
  pickup: { name: "trip-origin", color: "brand" },
  dropoff: { name: "location-on", color: "dropoffPin" },
};

const Stop = ({ stop: { kind, address }, hasConnector, style }) => {
  const styles = useStyles();
  const words = useWords();
  return (
    <View style={[styles.stop, style]}>
      <View style={styles.rail}>
        <Icon {...MARKS[kind]} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={[styles.words, hasConnector && styles.above]}>
        <AppText type="caption" color="muted">
          {words.stop[kind]}
        </AppText>
        <AppText>{address}</AppText>
      </View>
    </View>
  );
};

const useStyles = themed((colors) => ({
  stop: { flexDirection: "row", gap: SPACE.s },
  rail: { width: ICON.medium, alignItems: "center" },
  connector: {
    flex: 1,
    width: BORDER.tile,
    marginVertical: BORDER.tile,
    backgroundColor: colors.rule,
  },
  words: { flex: 1 },
  above: { paddingBottom: SPACE.s },
}));

export default Stop;
