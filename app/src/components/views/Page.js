import { useEffect, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, themed } from "../../theme.js";
import Banners from "./Banners.js";

// A closing dialog hands focus back to its button, which would scroll a new banner away again.
const DIALOG_CLOSES_MS = 200;

/**
 * Every screen's frame: a `head`, scrolling content and a pinned `foot` that stays above the
 * keyboard. A head that is given clears the status bar itself. `isFixed` content fills the middle.
 * `banners` lead the content, and a new one is scrolled into view. `staysAtEnd` is for a thread.
 */
const Page = ({ head, foot, banners = [], isFixed, staysAtEnd, contentStyle, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const showEnd = staysAtEnd ? () => scroller.current?.scrollToEnd({ animated: false }) : undefined;

  const warnings = banners
    .filter(({ tone }) => tone !== "quiet")
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (!warnings) return undefined;
    const timer = setTimeout(() => scroller.current?.scrollTo({ y: 0 }), DIALOG_CLOSES_MS);
    return () => clearTimeout(timer);
  }, [warnings]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {head ?? <View style={{ height: top }} />}
      {isFixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
          ref={scroller}
          onContentSizeChange={showEnd}
          onLayout={showEnd}
        >
          <Banners banners={banners} />
          {children}
        </ScrollView>
      )}
      {foot && <View style={styles.foot}>{foot}</View>}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
};

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fixed: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  foot: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
}));

export default Page;
