import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import JobMap, { canShowMap } from "../map/JobMap";
import IconButton from "../ui/IconButton.js";
import Header from "./Header.js";

const LEAST_MAP_HEIGHT = 2 * TARGET.least;
const CLEAR_OF_CONTROLS = { right: 0, bottom: SPACE.m, left: SPACE.s + TARGET.least };

/** Active Job's top: the map in whatever room the panel leaves, with Back floating on it. */
const MapHead = ({ map, onBack }) => {
  const styles = useStyles();
  const words = useWords();
  const { top } = useSafeAreaInsets();
  if (!canShowMap) {
    return (
      <View style={{ paddingTop: top }}>
        <Header title={words.job.title} onBack={onBack} />
      </View>
    );
  }
  return (
    <View style={[styles.growing, { minHeight: top + LEAST_MAP_HEIGHT }]}>
      <View style={styles.map}>
        <JobMap {...map} padding={{ ...CLEAR_OF_CONTROLS, top: top + SPACE.m }} />
      </View>
      <IconButton
        label={words.back}
        icon="arrow-back"
        style={[styles.back, { top: top + SPACE.s }]}
        onPress={onBack}
      />
      <View style={styles.lip} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  growing: { flexGrow: 100, maxHeight: "45%" },
  map: { flex: 1, zIndex: 0, backgroundColor: colors.mapLand },
  back: {
    position: "absolute",
    left: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
  lip: {
    height: SPACE.m,
    marginTop: -SPACE.m,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.page,
  },
}));

export default MapHead;
