import { FlatList, StyleSheet, View } from "react-native";
import { useHistory } from "../components/history/useHistory.js";
import AppText from "../components/ui/AppText.js";
import Row from "../components/ui/Row.js";
import TileRow from "../components/ui/TileRow.js";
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
      <AppText type="secondary" numberOfLines={1}>
        {job.dropAddress}
      </AppText>
      <Row>
        <AppText type="bold" color={MARKS[job.status].color}>
          {WORDS.status[job.status]}
        </AppText>
        <AppText type="secondary" color="muted">
          {dayAndTime(job.endedAt)}
        </AppText>
      </Row>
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
