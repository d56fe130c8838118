import { View } from "react-native";
import { useWords } from "../components/common/useWords.js";
import { usePhoneCheck } from "../components/settings/usePhoneCheck.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import Row from "../components/ui/Row.js";
import StatusText from "../components/ui/StatusText.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import { BORDER, SPACE, themed } from "../theme.js";

const GOOD = { icon: "check-circle", color: "good" };
const BAD = { color: "danger" };

const PhoneCheckScreen = () => {
  const styles = useStyles();
  const { phoneCheck: words } = useWords();
  const { state, actions } = usePhoneCheck();
  return (
    <Page head={<Header title={words.title} onBack={actions.back} />} notices={state.notices}>
      <View role="list">
        {state.checks.map(({ name, value, isGood }) => (
          <Row key={name} accessible isSpread role="listitem" style={styles.check}>
            <AppText type="bold">{name}</AppText>
            {isGood === undefined ? (
              <AppText type="secondary">{value}</AppText>
            ) : (
              <StatusText {...(isGood ? GOOD : BAD)} text={value} />
            )}
          </Row>
        ))}
      </View>
      <Button
        label={words.trySound}
        icon="volume-up"
        look="outline"
        size="small"
        onPress={actions.trySound}
      />
      <Button label={words.shareLog} icon="share" onPress={actions.shareLog} />
      <AppText type="caption" color="muted" center>
        {words.logHint}
      </AppText>
    </Page>
  );
};

const useStyles = themed((colors) => ({
  check: { paddingVertical: SPACE.s, borderBottomWidth: BORDER.rule, borderColor: colors.rule },
}));

export default PhoneCheckScreen;
