import { View } from "react-native";
import Bubble from "../components/cards/Bubble.js";
import { useComments } from "../components/comments/useComments.js";
import CharacterCounter from "../components/ui/CharacterCounter.js";
import Field from "../components/ui/Field.js";
import IconButton from "../components/ui/IconButton.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import { RADIUS, SPACE, TARGET, themed } from "../theme.js";
import { WORDS } from "../words.js";

const words = WORDS.comments;

const CommentsScreen = ({ job }) => {
  const styles = useStyles();
  const { state, actions } = useComments(job);

  const composer = (
    <>
      <CharacterCounter left={state.left} />
      <View style={styles.composer}>
        <View style={styles.field}>
          <Field
            multiline
            isLabelInside
            label={words.message}
            value={state.draft}
            error={state.error}
            onChangeText={actions.type}
          />
        </View>
        <IconButton
          label={words.send}
          icon="send"
          color={state.canSend ? "onAction" : "muted"}
          disabled={!state.canSend}
          style={[styles.send, state.canSend && styles.ready]}
          onPress={actions.send}
        />
      </View>
    </>
  );

  return (
    <Page
      head={<Header title={words.title} subtitle={words.subtitle(job)} onBack={actions.back} />}
      foot={composer}
      contentStyle={styles.thread}
      staysAtEnd
    >
      {state.thread.length === 0 && (
        <Placeholder icon="chat" text={words.empty} hint={words.emptyHint} />
      )}
      {state.thread.map((comment) => (
        <Bubble key={comment.id} comment={comment} onRetry={actions.retry} />
      ))}
    </Page>
  );
};

const useStyles = themed((colors) => ({
  thread: { justifyContent: "flex-end", backgroundColor: colors.ground },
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

export default CommentsScreen;
