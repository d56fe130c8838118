import { useStarting } from "../components/signIn/useStarting.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";

const StartingScreen = () => {
  const {
    state: { halt },
    actions,
  } = useStarting();
  return (
    <Page>
      <Placeholder
        text={halt?.text}
        hint={halt?.hint}
        action={halt?.action && { label: halt.action, onPress: actions.open }}
      />
    </Page>
  );
};

export default StartingScreen;
