import { TextInput, View } from "react-native";
import { BORDER, RADIUS, SPACE, TARGET, TYPE, themed, useColors } from "../../theme.js";
import AppText from "./AppText.js";
import StatusText from "./StatusText.js";

/** A labelled field with its error under it. `children` sit inside its right edge. */
const Field = ({ label, isLabelInside, error, children, ...input }) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!isLabelInside && (
        <AppText aria-hidden type="secondary" color="muted">
          {label}
        </AppText>
      )}
      <View style={[styles.box, error && styles.wrong]}>
        <TextInput
          aria-label={label}
          placeholder={isLabelInside ? label : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={TYPE.body.maxFontSizeMultiplier}
          style={styles.input}
          {...input}
        />
        {children}
      </View>
      <StatusText isError text={error} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: TARGET.button,
    flexDirection: "row",
    borderWidth: BORDER.control,
    borderColor: colors.brand,
    borderRadius: RADIUS.control,
  },
  wrong: { borderColor: colors.danger },
  input: {
    ...TYPE.body.style,
    flex: 1,
    minWidth: 0,
    maxHeight: 2 * TARGET.button,
    padding: SPACE.s,
    color: colors.text,
  },
}));

export default Field;
