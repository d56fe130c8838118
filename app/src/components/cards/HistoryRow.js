import { serviceOf, stopsOf } from "@tow/rules";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import StatusText from "../ui/StatusText.js";
import TileRow from "../ui/TileRow.js";

const MARKS = {
  completed: { icon: "check", color: "good" },
  cancelled: { icon: "close", color: "danger" },
  handedOver: { icon: "swap-horiz", color: "action" },
};

export const endingOf = (job) => (job.handedOver ? "handedOver" : job.status);

const HistoryRow = ({ job, onPress }) => {
  const words = useWords();
  const ending = endingOf(job);
  return (
    <TileRow {...MARKS[ending]} title={job.reference} onPress={onPress}>
      <AppText type="secondary">{stopsOf(job).at(-1).address}</AppText>
      {serviceOf(job) === "roadside" && <StatusText icon="build" text={words.roadside} />}
      <Row>
        <AppText type="bold" color={MARKS[ending].color}>
          {words.history.endings[ending]}
        </AppText>
        <AppText type="secondary" color="muted">
          {words.dayAndTime(job.endedAt)}
        </AppText>
      </Row>
      {job.waiting?.length > 0 && <StatusText icon="schedule" text={words.job.waiting} />}
    </TileRow>
  );
};

export default HistoryRow;
