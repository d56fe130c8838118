import { View } from "react-native";
import { BORDER, SPACE, themed } from "../../../theme.js";
import { WORDS } from "../../../words.js";
import Button from "../../cards/Button.js";
import Counter from "../../cards/Counter.js";
import Field from "../../cards/Field.js";
import Glyph from "../../cards/Glyph.js";
import Label from "../../cards/Label.js";
import Remark from "../../cards/Remark.js";
import Tappable from "../../cards/Tappable.js";
import Dialog from "../Dialog.js";

/** Preset reasons, since gloves type badly, over a field for any other. `form` is from `useReason`. */
const ReasonDialog = ({ form, title, presets, fieldLabel, submitLabel }) => {
  const styles = useStyles();
  if (!form.isOpen) return null;
  const buttons = (
    <>
      <Counter left={form.left} />
      <Remark isError text={form.error} />
      <Button
        label={submitLabel}
        isBusy={form.isBusy}
        disabled={form.left < 0}
        onPress={form.submit}
      />
      <Button label={WORDS.notNow} look="plain" onPress={form.close} />
    </>
  );
  return (
    <Dialog hasField title={title} buttons={buttons} onClose={form.close}>
      <View role="radiogroup">
        {presets.map((preset) => (
          <Tappable
            key={preset}
            role="radio"
            aria-checked={form.reason === preset}
            style={styles.preset}
            onPress={() => form.type(preset)}
          >
            <Glyph
              name={form.reason === preset ? "radio-button-checked" : "radio-button-unchecked"}
            />
            <Label type="bold">{preset}</Label>
          </Tappable>
        ))}
      </View>
      <Field isLabelInside label={fieldLabel} value={form.reason} onChangeText={form.type} />
    </Dialog>
  );
};

const useStyles = themed((colors) => ({
  preset: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    borderTopWidth: BORDER.rule,
    borderColor: colors.rule,
  },
}));

export default ReasonDialog;
