import { View } from "react-native";
import Bubble from "../cards/Bubble.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";

/** Written by the app or the server, so it is nobody's bubble. */
const SystemComment = ({ comment: { system, body, sentAt } }) => {
  const words = useWords();
  return (
    <View role="note">
      <AppText type="tag" color="muted" center>
        {`${words.comments.automatic} · ${words.timeOf(sentAt)}`}
      </AppText>
      <AppText type="secondary" color="muted" center>
        {words.systemComment(system) ?? body}
      </AppText>
    </View>
  );
};

/** After a hand-over, a thread holds comments from and to another driver too. */
const Thread = ({ thread, driverId, refOf, onRetry }) =>
  thread.map((comment) =>
    comment.system ? (
      <SystemComment key={comment.id} comment={comment} />
    ) : (
      <Bubble
        key={comment.id}
        comment={comment}
        ref={refOf(comment.id)}
        isOwn={comment.state !== "sent" || comment.authorId === driverId}
        isToAnother={(comment.addresseeId ?? driverId) !== driverId}
        onRetry={onRetry}
      />
    ),
  );

export default Thread;
