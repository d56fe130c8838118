import { View } from "react-native";
import { BORDER, SPACE, themed } from "../../../theme.js";
import { useWords } from "../../common/useWords.js";
import AppText from "../../ui/AppText.js";
import Button from "../../ui/Button.js";
import CharacterCounter from "../../ui/CharacterCounter.js";
import Field from "../../ui/Field.js";
import Icon from "../../ui/Icon.js";
import StatusText from "../../ui/StatusText.js";
import Tappable from "../../ui/Tappable.js";
import Dialog from "../Dialog.js";

/** Preset reasons, since gloves type badly, over a field for any other. `form` is from `useReason`. */
const ReasonDialog = ({ form, title, presets, fieldLabel, submitLabel }) => {
  const styles = useStyles();
  const words = useWords();
  if (!form.isOpen) return null;
  const buttons = (
    <>
      <CharacterCounter left={form.left} />
      <StatusText isError text={form.error} />
      <Button
        label={submitLabel}
        isBusy={form.isBusy}
        disabled={form.left < 0}
        onPress={form.submit}
      />
      <Button label={words.notNow} look="plain" onPress={form.close} />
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
            <Icon
              name={form.reason === preset ? "radio-button-checked" : "radio-button-unchecked"}
            />
            <AppText type="bold">{preset}</AppText>
          </Tappable>
        ))}
      </View>
      <Field label={fieldLabel} value={form.reason} onChangeText={form.type} />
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
