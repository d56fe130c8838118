import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ICON, SPACE, useColors } from "../../theme.js";
import { WORDS } from "../../words.js";
import Button from "../cards/Button.js";
import Glyph from "../cards/Glyph.js";
import Label from "../cards/Label.js";
import TruckArt from "../cards/TruckArt.js";

/** A screen's empty or failed state; with no `text`, its loading state. */
const Placeholder = ({ icon, text, hint, action }) => {
  const { brand } = useColors();
  if (!text) {
    return (
      <ActivityIndicator
        aria-label={WORDS.loading}
        size="large"
        color={brand}
        style={styles.middle}
      />
    );
  }
  return (
    <View style={styles.middle}>
      {icon ? (
        <Glyph name={icon} size={ICON.ring} color="rule" />
      ) : (
        <TruckArt kind="flatbed" size={ICON.hero} color="rule" />
      )}
      <Label type="strong" center>
        {text}
      </Label>
      {hint && (
        <Label type="secondary" color="muted" center>
          {hint}
        </Label>
      )}
      {action && <Button look="outline" style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    padding: SPACE.m,
  },
  action: { alignSelf: "stretch", marginTop: SPACE.s },
});

export default Placeholder;
