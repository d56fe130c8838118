import { useWords } from "../components/common/useWords.js";
import { useStarting } from "../components/signIn/useStarting.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";

const StartingScreen = () => {
  const { state, actions } = useStarting();
  const halt = useWords().halted[state.phase];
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
