import { useRef } from "react";
import { View, useWindowDimensions } from "react-native";
import TruckArt from "../components/cards/TruckArt.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import { useSignIn } from "../components/signIn/useSignIn.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import Field from "../components/ui/Field.js";
import IconButton from "../components/ui/IconButton.js";
import StatusText from "../components/ui/StatusText.js";
import Page from "../components/views/Page.js";
import { BORDER, ICON, SPACE, themed } from "../theme.js";
import { WORDS } from "../words.js";

const words = WORDS.signIn;
const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

const SignInScreen = () => {
  const styles = useStyles();
  const { state, actions } = useSignIn();
  const passwordField = useRef(null);
  const { height } = useWindowDimensions();

  const foot = (
    <>
      <StatusText
        isError
        text={state.hasRadio ? state.error : words.offline}
        icon={state.hasRadio ? undefined : "cloud-off"}
      />
      <Button
        label={words.submit}
        disabled={!state.hasRadio}
        isBusy={state.isBusy}
        onPress={actions.submit}
      />
    </>
  );

  return (
    <Page foot={foot} contentStyle={styles.content}>
      <View style={styles.brand}>
        <TruckArt kind="front" size={Math.min(ICON.hero, height / 8)} />
        <AppText role="heading" type="headline" color="action" center>
          {WORDS.appName}
        </AppText>
      </View>
      <View style={styles.caption}>
        <View style={styles.rule} />
        <AppText type="secondary" color="muted" center>
          {words.caption}
        </AppText>
        <View style={styles.rule} />
      </View>
      <Field
        {...AS_TYPED}
        label={words.username}
        value={state.username}
        error={state.usernameError}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={actions.setUsername}
        onSubmitEditing={() => (state.password ? actions.submit() : passwordField.current.focus())}
      />
      <Field
        {...AS_TYPED}
        ref={passwordField}
        label={words.password}
        value={state.password}
        error={state.passwordError}
        secureTextEntry={!state.isPasswordShown}
        autoComplete="current-password"
        enterKeyHint="go"
        onChangeText={actions.setPassword}
        onSubmitEditing={actions.submit}
      >
        <IconButton
          label={state.isPasswordShown ? words.hide : words.show}
          icon={state.isPasswordShown ? "visibility-off" : "visibility"}
          onPress={actions.togglePassword}
        />
      </Field>
      <StatusText
        icon={state.keptNote ? "cloud-upload" : "info-outline"}
        text={state.keptNote ?? words.issued}
      />
      {state.handover && (
        <QuestionDialog
          title={words.handoverTitle}
          text={words.handover(state.handover)}
          choices={[{ label: words.erase, look: "danger", onPress: actions.confirmHandover }]}
          closeLabel={words.backOut}
          onClose={actions.abandonHandover}
        />
      )}
    </Page>
  );
};

const useStyles = themed((colors) => ({
  content: { justifyContent: "center" },
  brand: { alignItems: "center", gap: SPACE.xs },
  caption: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  rule: { flex: 1, height: BORDER.rule, backgroundColor: colors.rule },
}));

export default SignInScreen;
