import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import RoundButton from "../ui/RoundButton.js";
import Row from "../ui/Row.js";
import Stop from "./Stop.js";

/** Where the truck is going or standing, with Navigate beside it while there is a way to go. */
const NextStop = ({ stop, onNavigate }) => {
  const words = useWords();
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.row}>
      <Stop stop={stop} style={isLargeText ? styles.wholeLine : styles.beside} />
      {onNavigate && (
        <RoundButton label={words.job.navigate} icon="navigation" onPress={onNavigate} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  beside: { flex: 1 },
  wholeLine: { width: "100%" },
});

export default NextStop;
