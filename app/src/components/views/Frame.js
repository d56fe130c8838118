import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, themed } from "../../theme.js";
import Notices from "./Notices.js";

/**
 * Every screen's frame: a `head`, pinned `notices`, a middle that its children fill, and a pinned
 * `foot` that stays above the keyboard. It clears the status bar, unless it `isFullBleed`.
 */
const Frame = ({ head, notices = [], foot, isFullBleed, isCrowded, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!isFullBleed && <View style={{ height: top }} />}
      {head}
      <Notices notices={notices} isCrowded={isCrowded} />
      {children}
      {foot && <View style={styles.foot}>{foot}</View>}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
};

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  foot: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.m },
}));

export default Frame;
