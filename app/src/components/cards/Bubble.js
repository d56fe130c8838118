import { CANCEL_REQUEST_PREFIX, isCancelRequest } from "@tow/rules";
import { View } from "react-native";
import { RADIUS, SPACE, themed, useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

const ICONS = { pending: "schedule", sent: "done", failed: "error-outline" };

// The prefixes in a body are for other programs.
const textOf = (comment, words) =>
  isCancelRequest(comment)
    ? words.comments.cancelRequest(comment.body.slice(CANCEL_REQUEST_PREFIX.length).trim())
    : comment.body;

const Bubble = ({ ref, comment, isOwn, isToAnother, onRetry }) => {
  const styles = useStyles();
  const words = useWords();
  const isLargeText = useIsLargeText();
  const { authorType, authorName, sentAt, state } = comment;
  const hasFailed = state === "failed";
  const office = authorType === "dispatch" && words.comments.dispatch;
  const author = isOwn ? [] : new Set([office, authorName]);
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View
        ref={ref}
        style={[styles.bubble, isLargeText && styles.wide, isOwn && styles.ownBubble]}
      >
        {isToAnother && <AppText type="tag">{words.comments.toAnother}</AppText>}
        <AppText selectable color={isOwn ? "onAction" : "text"}>
          {textOf(comment, words)}
        </AppText>
      </View>
      <Row style={[styles.wide, isOwn && styles.ownFacts]}>
        <AppText type="caption" color="muted">
          {[...author, words.timeOf(sentAt)].filter(Boolean).join(" · ")}
        </AppText>
        {isOwn && (
          <StatusText icon={ICONS[state]} isError={hasFailed} text={words.comments.states[state]} />
        )}
        {hasFailed && <Button label={words.retry} look="outline" size="small" onPress={onRetry} />}
      </Row>
    </View>
  );
};

const useStyles = themed((colors) => ({
  message: { alignItems: "flex-start", gap: SPACE.xs },
  ownMessage: { alignItems: "flex-end" },
  ownFacts: { justifyContent: "flex-end" },
  bubble: {
    maxWidth: "80%",
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.bubble,
    backgroundColor: colors.bubble,
  },
  wide: { maxWidth: "100%" },
  ownBubble: { backgroundColor: colors.action },
}));

export default Bubble;
