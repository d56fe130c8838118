import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import Button from "../ui/Button.js";
import Row from "../ui/Row.js";

/** The foot of Home and of Truck Select. */
const ShiftLinks = ({ onOpen, onCallDispatch }) => {
  const words = useWords();
  const isLargeText = useIsLargeText();
  const links = [
    { label: words.history.title, icon: "history", onPress: () => onOpen("History") },
    { label: words.settings.title, icon: "settings", onPress: () => onOpen("Settings") },
    { label: words.callDispatch, icon: "headset-mic", onPress: onCallDispatch, style: styles.call },
  ];
  return (
    <Row style={!isLargeText && styles.oneLine}>
      {links
        .filter(({ onPress }) => onPress)
        .map(({ icon, ...link }) => (
          <Button
            key={icon}
            icon={!isLargeText && icon}
            look="outline"
            size="tile"
            style={styles.link}
            {...link}
          />
        ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  oneLine: { flexWrap: "nowrap", alignItems: "stretch" },
  link: { flexGrow: 1 },
  call: { flexGrow: 1, flexShrink: 1 },
});

export default ShiftLinks;
