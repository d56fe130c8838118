import { View } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, themed, useIsLargeText } from "../../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

/** A ruled row: an outlined icon tile, a bold line, whatever else, and a chevron. */
const TileRow = ({ icon, color = "brand", title, children, ...tappable }) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Tappable style={styles.row} {...tappable}>
      {!isLargeText && (
        <View style={styles.tile}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.words}>
        <AppText type="strong">{title}</AppText>
        {children}
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
};

const useStyles = themed((colors) => ({
  row: {
    minHeight: TARGET.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  tile: {
    width: TARGET.least,
    height: TARGET.least,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: BORDER.tile,
    borderColor: colors.brand,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, gap: BORDER.tile },
}));

export default TileRow;
