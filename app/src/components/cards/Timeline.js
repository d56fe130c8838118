import { View } from "react-native";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";

/** The steps taken so far, each with its time, and the `ending` of a job that was cut short. */
const Timeline = ({ steps, ending }) => {
  const words = useWords();
  return [...steps, ...(ending ? [ending] : [])]
    .filter(({ at }) => at)
    .map(({ status, name = words.status[status], at, state, isByDispatch, isUncertain }) => (
      <View key={name}>
        <Row isSpread>
          <AppText type="bold">{name}</AppText>
          <AppText type="secondary" color="muted">
            {words.timeOf(at)}
          </AppText>
        </Row>
        {state === "waiting" && <StatusText icon="schedule" text={words.job.waiting} />}
        {isByDispatch && <StatusText icon="headset-mic" text={words.job.byDispatch} />}
        {isUncertain && <StatusText icon="help-outline" text={words.job.timeUncertain} />}
      </View>
    ));
};

export default Timeline;
