import { FlatList, StyleSheet, View } from "react-native";
import HistoryRow from "../components/cards/HistoryRow.js";
import { useWords } from "../components/common/useWords.js";
import { useHistory } from "../components/history/useHistory.js";
import Banners from "../components/views/Banners.js";
import Frame from "../components/views/Frame.js";
import Header from "../components/views/Header.js";
import ListState from "../components/views/ListState.js";
import { SPACE } from "../theme.js";

const HistoryScreen = () => {
  const { history: words } = useWords();
  const { state, actions } = useHistory();
  return (
    <Frame head={<Header title={words.title} onBack={actions.back} />} notices={state.notices}>
      <FlatList
        data={state.jobs}
        renderItem={({ item: job }) => <HistoryRow job={job} onPress={() => actions.open(job)} />}
        tabIndex={0}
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
            words={words}
            icon="history"
            onRetry={actions.reload}
          />
        }
      />
    </Frame>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  banners: { gap: SPACE.s, marginTop: SPACE.xs },
});

export default HistoryScreen;
