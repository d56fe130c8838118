import { charactersLeft, isSendable } from "@tow/rules";
import { View } from "react-native";
import { RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import CharacterCounter from "../ui/CharacterCounter.js";
import Field from "../ui/Field.js";
import IconButton from "../ui/IconButton.js";

const Composer = ({ draft, error, onType, onSend }) => {
  const styles = useStyles();
  const { comments: words } = useWords();
  const canSend = isSendable(draft);
  return (
    <>
      <CharacterCounter left={charactersLeft(draft)} />
      <View style={styles.composer}>
        <View style={styles.field}>
          <Field
            multiline
            isLabelInside
            label={words.message}
            value={draft}
            error={error}
            onChangeText={onType}
          />
        </View>
        <IconButton
          label={words.send}
          icon="send"
          color={canSend ? "onAction" : "muted"}
          disabled={!canSend}
          style={[styles.send, canSend && styles.ready]}
          onPress={onSend}
        />
      </View>
    </>
  );
};

const useStyles = themed((colors) => ({
  composer: { flexDirection: "row", alignItems: "flex-end", gap: SPACE.s },
  field: { flex: 1 },
  send: {
    width: TARGET.main,
    height: TARGET.main,
    borderRadius: RADIUS.control,
    backgroundColor: colors.bubble,
  },
  ready: { backgroundColor: colors.action },
}));

export default Composer;
