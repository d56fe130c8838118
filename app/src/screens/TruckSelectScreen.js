import { StyleSheet, View } from "react-native";
import LostJobCards from "../components/cards/LostJobCards.js";
import TruckCard from "../components/cards/TruckCard.js";
import { useWords } from "../components/common/useWords.js";
import { useTruckSelect } from "../components/truckSelect/useTruckSelect.js";
import Header from "../components/views/Header.js";
import LinkTiles from "../components/views/LinkTiles.js";
import ListState from "../components/views/ListState.js";
import Page from "../components/views/Page.js";
import { SPACE } from "../theme.js";

const TruckSelectScreen = () => {
  const { trucks: words } = useWords();
  const { state, actions } = useTruckSelect();
  return (
    <Page
      head={<Header title={words.title} />}
      notices={state.notices}
      banners={state.banners}
      foot={
        <LinkTiles
          screens={["History", "Settings"]}
          onOpen={actions.open}
          onCallDispatch={actions.callDispatch}
        />
      }
    >
      <LostJobCards jobs={state.lostJobs} onOpen={actions.open} />
      <ListState
        items={state.rows}
        hasFailed={state.hasFailed}
        words={words}
        onRetry={actions.reload}
      />
      <View style={styles.list}>
        {state.rows?.map((row) => (
          <TruckCard key={row.truck.id} {...row} onPress={() => actions.attach(row.truck.id)} />
        ))}
        {state.hasJustMoved && <View style={StyleSheet.absoluteFill} collapsable={false} />}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.m } });

export default TruckSelectScreen;
