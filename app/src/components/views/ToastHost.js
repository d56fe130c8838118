import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { RADIUS, SPACE, themed } from "../../theme.js";
import AppText from "../ui/AppText.js";

const ToastBody = ({ text, about }) => {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, about && styles.twoLines]}>
      <AppText type="strong" color="page" center>
        {text}
      </AppText>
      {about && (
        <AppText color="page" center>
          {about}
        </AppText>
      )}
    </View>
  );
};

// A hidden toast is only moved off screen, where a screen reader would still find it.
const LOOKS = {
  success: ({ text1, text2, isVisible }) => isVisible && <ToastBody text={text1} about={text2} />,
};

/** Toasts never take a tap, so they cannot block what is under them. */
const ToastHost = () => (
  <View pointerEvents="none" style={StyleSheet.absoluteFill}>
    <Toast
      config={LOOKS}
      topOffset={useSafeAreaInsets().top + SPACE.s}
      visibilityTime={5000}
      swipeable={false}
    />
  </View>
);

const useStyles = themed((colors) => ({
  toast: {
    alignSelf: "stretch",
    pointerEvents: "none",
    marginHorizontal: SPACE.s,
    padding: SPACE.l,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.text,
    boxShadow: colors.shadow,
  },
  twoLines: { paddingVertical: SPACE.xs },
}));

export default ToastHost;
