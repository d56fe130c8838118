import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE, useIsSmallPhone } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import Button from "../ui/Button.js";
import Banners from "./Banners.js";

const RULINGS = ["cancelled", "handedOver", "jobGoesOn", "missedChange"];
const QUESTIONS = ["offer", "reminder"];

/** For the warnings of a dialog, which would hide them. */
export const offersIn = (notices) =>
  notices.filter(({ code }) => code === "offer").map(({ title }) => title);

const isRulingAndComment = (a, b) => RULINGS.includes(a.code) && b.code === "comment";

// The comment beside a cancellation may say where to leave the car, so neither hides the other.
const goTogether = (a, b) =>
  a.jobId === b.jobId && (isRulingAndComment(a, b) || isRulingAndComment(b, a));

/**
 * Each that `staysInView`, then the newest, and the rest folded into one line. They never take the
 * whole screen, and take less of one that `isCrowded`.
 */
const Notices = ({ notices, isCrowded }) => {
  const { warnings } = useWords();
  const isSmallPhone = useIsSmallPhone();
  const [unfoldedUnder, setUnfoldedUnder] = useState(null);
  // The next offer can come a second after a cancellation, and must not fold it away.
  const newest = notices.find(({ code }) => !QUESTIONS.includes(code)) ?? notices[0];
  if (!newest) return null;
  const partner = notices.filter((notice) => goTogether(newest, notice)).slice(0, 1);
  const inFull = [...new Set([...notices.filter((it) => it.staysInView), newest, ...partner])];
  const folded = notices.filter((notice) => !inFull.includes(notice));
  const isUnfolded = unfoldedUnder === newest.id;
  return (
    <ScrollView
      key={`${inFull[0].id} ${newest.id}`}
      persistentScrollbar
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, isCrowded && styles.low]}
      contentContainerStyle={[styles.stack, isSmallPhone && styles.wide]}
    >
      <Banners banners={isUnfolded ? [...inFull, ...folded] : inFull} />
      {folded.length > 0 && (
        <Button
          label={isUnfolded ? warnings.fewer : warnings.more(folded.length)}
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
  low: { maxHeight: "27%" },
  stack: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  wide: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});

export default Notices;
