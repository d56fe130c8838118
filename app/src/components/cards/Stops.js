import { View } from "react-native";
import { BORDER, ICON, SPACE, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";

const Stop = ({ name, address, icon, color, hasConnector }) => {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <View style={styles.rail}>
        <Icon name={icon} color={color} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={[styles.words, hasConnector && styles.above]}>
        <AppText type="caption" color="muted">
          {name}
        </AppText>
        <AppText>{address}</AppText>
      </View>
    </View>
  );
};

const Stops = ({ job }) => (
  <View>
    <Stop
      name={WORDS.pickup}
      address={job.pickupAddress}
      icon="trip-origin"
      color="brand"
      hasConnector
    />
    <Stop name={WORDS.dropoff} address={job.dropAddress} icon="location-on" color="dropoffPin" />
  </View>
);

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

export default Stops;
