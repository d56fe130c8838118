import { useState } from "react";
import { View } from "react-native";
import { BORDER, SPACE, TARGET, themed } from "../../theme.js";
import CallButtons from "../cards/CallButtons.js";
import Facts from "../cards/Facts.js";
import Stop from "../cards/Stop.js";
import Timeline from "../cards/Timeline.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Icon from "../ui/Icon.js";
import Tappable from "../ui/Tappable.js";

export const contactOf = (job) => [job.contactName, job.contactPhone].filter(Boolean).join(" · ");

/** What Active Job keeps under its fold. `stop` is the one that is not next. */
const JobDetails = ({ job, stop, steps, dispatchCalls, onCancelRequest }) => {
  const styles = useStyles();
  const { job: words, receivedBy } = useWords();
  const [showsTimes, setShowsTimes] = useState(false);
  return (
    <View style={styles.details}>
      <Tappable style={styles.cancel} onPress={onCancelRequest}>
        <Icon name="highlight-off" color="danger" />
        <AppText color="danger">{words.cancelRequest}</AppText>
      </Tappable>
      {stop && <Stop stop={stop} />}
      <Facts
        facts={[
          [words.customer, contactOf(job)],
          [receivedBy, job.receivedBy],
        ]}
      />
      <CallButtons calls={dispatchCalls} labelOf={words.dispatchNumber} />
      <Button
        label={words.stepTimes}
        icon={showsTimes ? "expand-less" : "expand-more"}
        look="plain"
        size="small"
        aria-expanded={showsTimes}
        onPress={() => setShowsTimes(!showsTimes)}
      />
      {showsTimes && <Timeline steps={steps} />}
    </View>
  );
};

const useStyles = themed((colors) => ({
  details: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    borderTopWidth: BORDER.card,
    borderColor: colors.bubble,
  },
  cancel: {
    minHeight: TARGET.least,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
  },
}));

export default JobDetails;
