import { StyleSheet, View } from "react-native";
import { SPACE, TARGET } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";

const Header = ({ title, subtitle, onBack }) => {
  const words = useWords();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton label={words.back} icon="arrow-back" color="action" onPress={onBack} />
        )}
      </View>
      <View style={styles.words}>
        <AppText role="heading" type="title" color="action" center>
          {title}
        </AppText>
        {subtitle && (
          <AppText type="caption" color="muted" center>
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  side: { width: TARGET.least, minHeight: TARGET.least },
  words: { flex: 1, marginRight: TARGET.least },
});

export default Header;
