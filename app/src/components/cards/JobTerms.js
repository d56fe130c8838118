import { hasReached, serviceOf } from "@tow/rules";
import { StyleSheet, View } from "react-native";
import { BORDER, SPACE } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Row from "../ui/Row.js";

/** That a job is no tow, when the truck is due, and who it is for. A past job has no `now`. */
const JobTerms = ({ job, now }) => {
  const { job: words, roadside, timeOf } = useWords();
  const hasArrived = now && hasReached(job.status, "on_scene");
  const dueTerm = (time) =>
    now > Date.parse(job.dueAt)
      ? { icon: "alarm", color: "danger", text: words.wasDueAt(time) }
      : { icon: "alarm", text: words.dueAt(time) };
  const terms = [
    serviceOf(job) === "roadside" && { icon: "build", text: roadside },
    job.dueAt && !hasArrived && dueTerm(timeOf(job.dueAt)),
    job.client && { icon: "business", text: words.forClient(job.client) },
  ].filter(Boolean);
  if (terms.length === 0) return null;
  return (
    <Row style={styles.terms}>
      {terms.map(({ icon, color, text }) => (
        <View key={icon} style={styles.term}>
          <Icon name={icon} color={color} />
          <AppText type="secondary" color={color}>
            {text}
          </AppText>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  terms: { rowGap: BORDER.tile, columnGap: SPACE.l },
  term: { flexDirection: "row", alignItems: "center", gap: SPACE.s, flexShrink: 1 },
});

export default JobTerms;
