import { View } from "react-native";
import { RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import { clockTime } from "../../times.js";
import { WORDS } from "../../words.js";
import Button from "./Button.js";
import Label from "./Label.js";
import Line from "./Line.js";
import Remark from "./Remark.js";

const ICONS = { pending: "schedule", sent: "done", failed: "error-outline" };

const Bubble = ({ comment: { authorType, body, sentAt, state }, onRetry }) => {
  const styles = useStyles();
  const isOwn = authorType === "driver";
  const hasFailed = state === "failed";
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Label selectable color={isOwn ? "onAction" : "text"}>
          {body}
        </Label>
      </View>
      <Line>
        <Label type="caption" color="muted">
          {isOwn ? clockTime(sentAt) : `${WORDS.comments.dispatch} · ${clockTime(sentAt)}`}
        </Label>
        {isOwn && (
          <Remark icon={ICONS[state]} isError={hasFailed} text={WORDS.comments.states[state]} />
        )}
        {hasFailed && (
          <Button label={WORDS.retry} look="outline" style={styles.retry} onPress={onRetry} />
        )}
      </Line>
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
