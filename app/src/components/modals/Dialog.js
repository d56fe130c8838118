import { useRef } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TARGET, themed, useIsLargeText, useIsSmallPhone } from "../../theme.js";
import AppText from "../ui/AppText.js";
import TapShield from "../ui/TapShield.js";

/**
 * A dialog on a scrim that ignores taps. It keeps clear of the page's pinned button, so the second
 * half of a double tap can never confirm, unless it `hasField` and needs that room for the keyboard.
 * A field comes last, and is kept in view while the driver `isTyping`.
 */
const Dialog = ({ title, buttons, isTyping, hasField = isTyping, onClose, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Large text leaves no room to pin the buttons.
  const isLargeText = useIsLargeText();
  const isSmallPhone = useIsSmallPhone();
  const scroller = useRef(null);
  const showField = () =>
    isTyping && !isLargeText && scroller.current?.scrollToEnd({ animated: false });
  const clearance = {
    marginTop: top + SPACE.m,
    marginBottom: bottom + (hasField ? SPACE.m : TARGET.main + SPACE.xl),
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, isSmallPhone && styles.tight, clearance]}>
          <ScrollView
            ref={scroller}
            persistentScrollbar
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.stack}
            onLayout={showField}
          >
            <AppText role="heading" type="title" color="action">
              {title}
            </AppText>
            {children}
            {isLargeText && buttons}
          </ScrollView>
          {!isLargeText && <View style={styles.stack}>{buttons}</View>}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
};

const useStyles = themed((colors) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  dialog: {
    width: "90%",
    maxWidth: 440,
    flexShrink: 1,
    gap: SPACE.m,
    padding: SPACE.l,
    paddingBottom: SPACE.s,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
  tight: { width: "94%", gap: SPACE.s, padding: SPACE.m },
  stack: { gap: SPACE.s },
}));

export default Dialog;
