import { StyleSheet } from "react-native";
import { SPACE } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import RoundButton from "../ui/RoundButton.js";
import Row from "../ui/Row.js";

/** One with nothing to open has no button. */
const JobShortcuts = ({ unread, onComments, onDocuments, onCallCustomer, onCallDispatch }) => {
  const words = useWords();
  const shortcuts = [
    {
      label: words.comments.title,
      icon: "chat",
      badge: unread,
      accessibilityHint: unread > 0 ? words.job.unread(unread) : undefined,
      onPress: onComments,
    },
    { label: words.documents.title, icon: "description", onPress: onDocuments },
    { label: words.job.callCustomer, icon: "call", onPress: onCallCustomer },
    { label: words.callDispatch, icon: "headset-mic", onPress: onCallDispatch },
  ];
  return (
    <Row style={styles.row}>
      {shortcuts
        .filter(({ onPress }) => onPress)
        .map((shortcut) => (
          <RoundButton key={shortcut.icon} style={styles.shortcut} {...shortcut} />
        ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", marginHorizontal: -SPACE.s, marginTop: SPACE.xs },
  shortcut: { flexGrow: 1 },
});

export default JobShortcuts;
