import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Tappable from "../ui/Tappable.js";

/** The first line of the job's notes, and all of them after a tap. */
const FoldedNotes = ({ notes }) => {
  const words = useWords();
  const [isOpen, setIsOpen] = useState(false);
  if (!notes) return null;
  return (
    <Tappable aria-expanded={isOpen} style={styles.row} onPress={() => setIsOpen(!isOpen)}>
      <Icon name="sticky-note-2" />
      <View style={styles.words}>
        <AppText type="caption" color="muted">
          {words.notes}
        </AppText>
        <AppText numberOfLines={isOpen ? undefined : 1}>{notes}</AppText>
      </View>
      <Icon name={isOpen ? "expand-less" : "expand-more"} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  words: { flex: 1 },
});

export default FoldedNotes;
