import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, TARGET } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";

const Header = ({ title, subtitle, color = "action", onBack, right }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACE.xs }]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton label={WORDS.back} icon="arrow-back" color={color} onPress={onBack} />
        )}
      </View>
      <View style={styles.words}>
        <AppText role="heading" type="title" color={color} center>
          {title}
        </AppText>
        {subtitle && (
          <AppText type="secondary" color="muted" center numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  side: { width: TARGET.least, minHeight: TARGET.least },
  words: { flex: 1 },
});

export default Header;
