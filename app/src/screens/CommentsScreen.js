import { ScrollView } from "react-native";
import { useComments } from "../components/comments/useComments.js";
import { useWords } from "../components/common/useWords.js";
import Button from "../components/ui/Button.js";
import Row from "../components/ui/Row.js";
import Composer from "../components/views/Composer.js";
import Frame from "../components/views/Frame.js";
import Header from "../components/views/Header.js";
import Placeholder from "../components/views/Placeholder.js";
import Thread from "../components/views/Thread.js";
import { SPACE, themed } from "../theme.js";

const CommentsScreen = ({ job }) => {
  const styles = useStyles();
  const { comments: words } = useWords();
  const { state, actions } = useComments(job);

  const foot = (
    <>
      {state.unseenAt && (
        <Button
          label={words.unseen[state.unseenAt]}
          icon={state.unseenAt === "below" ? "arrow-downward" : "arrow-upward"}
          size="small"
          onPress={actions.showUnread}
        />
      )}
      <Composer {...state.composer} onType={actions.type} onSend={actions.send} />
    </>
  );

  return (
    <Frame
      head={<Header title={words.title} subtitle={words.subtitle(job)} onBack={actions.back} />}
      notices={state.notices}
      isCrowded
      foot={foot}
    >
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.thread}
        {...state.scrolling}
      >
        {state.thread.length === 0 && (
          <Placeholder icon="chat" text={words.empty} hint={words.emptyHint} />
        )}
        <Thread
          thread={state.thread}
          driverId={state.driverId}
          refOf={state.refOf}
          onRetry={actions.retry}
        />
        {!state.composer.draft && (
          <Row style={styles.replies}>
            {words.replies.map((reply) => (
              <Button
                key={reply}
                label={reply}
                look="outline"
                size="tile"
                style={styles.reply}
                onPress={() => actions.reply(reply)}
              />
            ))}
          </Row>
        )}
      </ScrollView>
    </Frame>
  );
};

const useStyles = themed((colors) => ({
  scroller: { flex: 1, backgroundColor: colors.ground },
  thread: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  replies: { rowGap: SPACE.s },
  reply: { flexGrow: 1, backgroundColor: colors.page },
}));

export default CommentsScreen;
