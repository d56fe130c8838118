import { StyleSheet, View } from "react-native";
import { ICON, SPACE } from "../../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** A state: a word and an icon as well as a colour. With no text, nothing. */
const StatusText = ({
  title,
  text,
  isError,
  icon = "error-outline",
  color = isError ? "danger" : "muted",
}) =>
  text ? (
    <View role={isError ? "alert" : undefined} style={styles.line}>
      <Icon name={icon} size={ICON.small} color={color} />
      <View style={styles.words}>
        {title && (
          <AppText type="bold" color={color}>
            {title}
          </AppText>
        )}
        <AppText type="secondary" color={color}>
          {text}
        </AppText>
      </View>
    </View>
  ) : null;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, flexShrink: 1 },
  words: { flexShrink: 1 },
});

export default StatusText;
