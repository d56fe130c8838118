import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, themed } from "../../theme.js";

/**
 * Every screen's frame: a `head`, scrolling content and a pinned `foot` that stays above the
 * keyboard. A head that is given clears the status bar itself. `isFixed` content fills the middle.
 */
const Page = ({ head, foot, isFixed, style, contentStyle, scrollProps, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, style]}>
      {head ?? <View style={{ height: top }} />}
      {isFixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
          {...scrollProps}
        >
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
