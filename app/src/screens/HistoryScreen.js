import { FlatList, StyleSheet, View } from "react-native";
import Label from "../components/cards/Label.js";
import Line from "../components/cards/Line.js";
import TileRow from "../components/cards/TileRow.js";
import { useHistory } from "../components/history/useHistory.js";
import Banners from "../components/views/Banners.js";
import Header from "../components/views/Header.js";
import ListState from "../components/views/ListState.js";
import Page from "../components/views/Page.js";
import { SPACE } from "../theme.js";
import { dayAndTime } from "../times.js";
import { WORDS } from "../words.js";

const MARKS = {
  completed: { icon: "check", color: "good" },
  cancelled: { icon: "close", color: "danger" },
};

const HistoryScreen = () => {
  const { state, actions } = useHistory();

  const renderJob = ({ item: job }) => (
    <TileRow {...MARKS[job.status]} title={job.reference} onPress={() => actions.open(job)}>
      <Label type="secondary" numberOfLines={1}>
        {job.dropAddress}
      </Label>
      <Line>
        <Label type="bold" color={MARKS[job.status].color}>
          {WORDS.status[job.status]}
        </Label>
        <Label type="secondary" color="muted">
          {dayAndTime(job.endedAt)}
        </Label>
      </Line>
    </TileRow>
  );

  return (
    <Page isFixed head={<Header title={WORDS.history.title} onBack={actions.back} />}>
      <FlatList
        data={state.jobs}
        renderItem={renderJob}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.banners}>
            <Banners banners={state.banners} />
          </View>
        }
        ListEmptyComponent={
          <ListState
            items={state.jobs}
            hasFailed={state.hasFailed}
            words={WORDS.history}
            icon="history"
            onRetry={actions.reload}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  banners: { gap: SPACE.s },
});

export default HistoryScreen;
