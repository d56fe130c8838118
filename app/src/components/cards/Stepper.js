import { View } from "react-native";
import { BORDER, ICON, RADIUS, SPACE, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

const MARKS = {
  reached: { icon: "check", ink: "onAction" },
  waiting: { icon: "schedule", ink: "onWarning" },
};

const Step = ({ step: { status, time, state }, isFirst }) => {
  const styles = useStyles();
  const mark = MARKS[state];
  const label = [WORDS.status[status], time, WORDS.job[state]].filter(Boolean).join(", ");
  return (
    <View accessible role="listitem" aria-label={label} style={styles.step}>
      {!isFirst && <View style={[styles.link, mark && styles.linkTaken]} />}
      <View style={[styles.disc, styles[state]]}>
        {mark && <Icon name={mark.icon} size={ICON.small} color={mark.ink} />}
      </View>
      <AppText type="caption" color="muted" maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {time}
      </AppText>
    </View>
  );
};

/** Seven discs on a line. A step is `{status, time, state}`: reached, waiting, or none yet. */
const Stepper = ({ steps }) => {
  const styles = useStyles();
  const current = steps.findLast((step) => step.state);
  const hasReached = current.state === "reached";
  return (
    <View style={styles.stepper}>
      <Row isSpread aria-live="polite">
        <AppText role="heading" type="strong" color="action">
          {WORDS.status[current.status]}
        </AppText>
        <StatusText
          icon={hasReached ? "cloud-done" : "schedule"}
          color={hasReached ? "good" : "text"}
          text={WORDS.job[current.state]}
        />
      </Row>
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <Step key={step.status} step={step} isFirst={index === 0} />
        ))}
      </View>
    </View>
  );
};

const DISC = ICON.medium;

const useStyles = themed((colors) => ({
  stepper: { gap: SPACE.s },
  steps: { flexDirection: "row", marginHorizontal: -SPACE.s },
  step: { flex: 1, alignItems: "center", gap: BORDER.tile },
  link: {
    position: "absolute",
    top: (DISC - BORDER.control) / 2,
    left: "-50%",
    right: "50%",
    marginHorizontal: DISC / 2,
    height: BORDER.control,
    backgroundColor: colors.rule,
  },
  linkTaken: { backgroundColor: colors.brand },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: BORDER.control,
    borderColor: colors.rule,
  },
  reached: { borderColor: colors.action, backgroundColor: colors.action },
  waiting: { borderColor: colors.warning, backgroundColor: colors.warning },
}));

export default Stepper;
