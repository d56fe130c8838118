import { View } from "react-native";
import { BORDER, ICON, RADIUS, SPACE, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

const MARKS = {
  reached: { name: "check", color: "onAction" },
  waiting: { name: "schedule", color: "onWarning" },
};
const STATES = {
  reached: { icon: "cloud-done", color: "good" },
  waiting: { icon: "schedule", color: "text" },
};
const DISC = ICON.small;

const Step = ({ step: { status, at, state }, isFirst }) => {
  const styles = useStyles();
  const words = useWords();
  const label = [words.status[status], at && words.timeOf(at), words.job[state]];
  return (
    <View
      accessible
      role="listitem"
      aria-label={label.filter(Boolean).join(", ")}
      style={[styles.step, !isFirst && styles.linked]}
    >
      {!isFirst && <View style={[styles.link, state && styles.linkTaken]} />}
      <View style={[styles.disc, styles[state]]}>
        {state && <Icon size={DISC - BORDER.card} {...MARKS[state]} />}
      </View>
    </View>
  );
};

/** The job, whether dispatch has its last step, and its status beside a disc for each step. */
const Stepper = ({ reference, steps }) => {
  const styles = useStyles();
  const words = useWords();
  const current = steps.findLast((step) => step.state);
  return (
    <View aria-live="polite" style={styles.stepper}>
      <Row isSpread>
        <AppText type="bold">{reference}</AppText>
        <StatusText
          {...STATES[current.state]}
          text={words.job[current.isByDispatch ? "byDispatch" : current.state]}
        />
      </Row>
      <Row isSpread>
        <AppText role="heading" type="strong" color="action">
          {words.status[current.status]}
        </AppText>
        <View role="list" style={styles.steps}>
          {steps.map((step, index) => (
            <Step key={step.status} step={step} isFirst={index === 0} />
          ))}
        </View>
      </Row>
    </View>
  );
};

const useStyles = themed((colors) => ({
  stepper: { gap: SPACE.xs },
  steps: { flexGrow: 1, flexDirection: "row" },
  step: { flexDirection: "row", alignItems: "center" },
  linked: { flexGrow: 1 },
  link: { flexGrow: 1, width: BORDER.card, height: BORDER.control, backgroundColor: colors.rule },
  linkTaken: { backgroundColor: colors.brand },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: BORDER.tile,
    borderColor: colors.rule,
  },
  reached: { borderColor: colors.action, backgroundColor: colors.action },
  waiting: { borderColor: colors.warning, backgroundColor: colors.warning },
}));

export default Stepper;
