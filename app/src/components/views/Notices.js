import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import Button from "../ui/Button.js";
import Banners from "./Banners.js";

const ENDINGS = ["cancelled", "handedOver"];

const isEndingAndComment = (a, b) => ENDINGS.includes(a.code) && b.code === "comment";

// The comment beside a cancellation may say where to leave the car, so neither hides the other.
const goTogether = (a, b) =>
  a.jobId === b.jobId && (isEndingAndComment(a, b) || isEndingAndComment(b, a));

/** The newest notice in full, and the rest folded into one line. They never take the whole screen. */
const Notices = ({ notices }) => {
  const { warnings } = useWords();
  const [unfoldedUnder, setUnfoldedUnder] = useState(null);
  const [newest, ...older] = notices;
  if (!newest) return null;
  const inFull = [newest, older.find((notice) => goTogether(newest, notice))].filter(Boolean);
  const foldedCount = notices.length - inFull.length;
  const isUnfolded = unfoldedUnder === newest.id;
  return (
    <ScrollView
      key={newest.id}
      persistentScrollbar
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stack}
    >
      <Banners banners={isUnfolded ? notices : inFull} />
      {foldedCount > 0 && (
        <Button
          label={isUnfolded ? warnings.fewer : warnings.more(foldedCount)}
          icon={isUnfolded ? "expand-less" : "expand-more"}
          look="plain"
          size="small"
          aria-expanded={isUnfolded}
          onPress={() => setUnfoldedUnder(isUnfolded ? null : newest.id)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: "38%" },
  stack: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});

export default Notices;
