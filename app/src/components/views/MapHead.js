import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import JobMap, { canShowMap } from "../map/JobMap";
import IconButton from "../ui/IconButton.js";
import Header from "./Header.js";

// The panel needs this much for the estimate, the stepper and the buttons; the map gets the rest.
const PANEL_HEIGHT = 470;
const LEAST_MAP_HEIGHT = 220;

/** Active Job's top: the map with Back floating on it, or a plain header where there is no map. */
const MapHead = ({ title, map, onBack }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!canShowMap) return <Header title={title} onBack={onBack} />;
  const mapHeight = Math.max(
    top + LEAST_MAP_HEIGHT,
    Math.min(height * 0.42, height - bottom - PANEL_HEIGHT),
  );
  return (
    <View style={{ height: mapHeight }}>
      <View style={styles.map}>
        <JobMap {...map} padding={{ top, right: 0, bottom: RADIUS.panel, left: SPACE.xl }} />
      </View>
      <IconButton
        label={WORDS.back}
        icon="arrow-back"
        style={[styles.back, { top: top + SPACE.s }]}
        onPress={onBack}
      />
      <View style={styles.lip} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  map: { flex: 1, zIndex: 0, backgroundColor: colors.mapLand },
  back: {
    position: "absolute",
    left: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
  lip: {
    height: RADIUS.panel,
    marginTop: -RADIUS.panel,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.page,
  },
}));

export default MapHead;
