import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ICON, SPACE, useColors } from "../../theme.js";
import TruckArt from "../cards/TruckArt.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Icon from "../ui/Icon.js";

/** A screen's empty or failed state; with no `text`, its loading state. `isPlain` has no picture. */
const Placeholder = ({ icon, text, hint, action, isPlain }) => {
  const { brand } = useColors();
  const words = useWords();
  const picture = icon ? (
    <Icon name={icon} size={ICON.ring} color="rule" />
  ) : (
    <TruckArt kind="flatbed" size={ICON.hero} color="rule" />
  );
  return (
    <View style={styles.middle}>
      {!text && <ActivityIndicator aria-label={words.loading} size="large" color={brand} />}
      {text && !isPlain && picture}
      {text && (
        <AppText type="strong" center>
          {text}
        </AppText>
      )}
      {hint && (
        <AppText type="secondary" color="muted" center>
          {hint}
        </AppText>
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
