import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import Button from "../ui/Button.js";
import Row from "../ui/Row.js";

/** A screen's foot: the `screens` that it leads to, and Call dispatch if there is a number. */
const LinkTiles = ({ screens, onOpen, onCallDispatch }) => {
  const words = useWords();
  const isLargeText = useIsLargeText();
  const looks = {
    History: { label: words.history.title, icon: "history" },
    Settings: { label: words.settings.title, icon: "settings" },
    Comments: { label: words.comments.title, icon: "chat" },
    Documents: { label: words.documents.title, icon: "description" },
  };
  const links = [
    ...screens.map((screen) => ({ ...looks[screen], onPress: () => onOpen(screen) })),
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

export default LinkTiles;
