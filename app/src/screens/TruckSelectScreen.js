import TruckCard from "../components/cards/TruckCard.js";
import { useTruckSelect } from "../components/truckSelect/useTruckSelect.js";
import IconButton from "../components/ui/IconButton.js";
import Header from "../components/views/Header.js";
import ListState from "../components/views/ListState.js";
import Page from "../components/views/Page.js";
import { WORDS } from "../words.js";

const TruckSelectScreen = () => {
  const { state, actions } = useTruckSelect();
  const settings = (
    <IconButton label={WORDS.settings.title} icon="settings" onPress={actions.openSettings} />
  );
  return (
    <Page head={<Header title={WORDS.trucks.title} right={settings} />} banners={state.banners}>
      <ListState
        items={state.trucks}
        hasFailed={state.hasFailed}
        words={WORDS.trucks}
        onRetry={actions.reload}
      />
      {state.trucks?.map((row) => (
        <TruckCard key={row.truck.id} {...row} onPress={() => actions.attach(row.truck.id)} />
      ))}
    </Page>
  );
};

export default TruckSelectScreen;
