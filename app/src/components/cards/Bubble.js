import { View } from "react-native";
import { RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { clockTime } from "../../times.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

const ICONS = { pending: "schedule", sent: "done", failed: "error-outline" };

const Bubble = ({ comment: { authorType, body, sentAt, state }, onRetry }) => {
  const styles = useStyles();
  const isOwn = authorType === "driver";
  const hasFailed = state === "failed";
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <AppText selectable color={isOwn ? "onAction" : "text"}>
          {body}
        </AppText>
      </View>
      <Row>
        <AppText type="caption" color="muted">
          {isOwn ? clockTime(sentAt) : `${WORDS.comments.dispatch} · ${clockTime(sentAt)}`}
        </AppText>
        {isOwn && (
          <StatusText icon={ICONS[state]} isError={hasFailed} text={WORDS.comments.states[state]} />
        )}
        {hasFailed && (
          <Button label={WORDS.retry} look="outline" style={styles.retry} onPress={onRetry} />
        )}
      </Row>
    </View>
  );
};

const useStyles = themed((colors) => ({
  message: { alignItems: "flex-start", gap: SPACE.xs },
  ownMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "80%",
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.bubble,
    backgroundColor: colors.bubble,
  },
  ownBubble: { backgroundColor: colors.action },
  retry: { minHeight: TARGET.least },
}));

export default Bubble;
