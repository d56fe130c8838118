import { useRef } from "react";
import { View, useWindowDimensions } from "react-native";
import TruckArt from "../components/cards/TruckArt.js";
import { useWords } from "../components/common/useWords.js";
import ShiftChangeDialog from "../components/modals/Question/ShiftChangeDialog.js";
import { useSignIn } from "../components/signIn/useSignIn.js";
import AppText from "../components/ui/AppText.js";
import Banner from "../components/ui/Banner.js";
import Button from "../components/ui/Button.js";
import Field from "../components/ui/Field.js";
import IconButton from "../components/ui/IconButton.js";
import StatusText from "../components/ui/StatusText.js";
import Page from "../components/views/Page.js";
import PhoneLinks from "../components/views/PhoneLinks.js";
import { BORDER, ICON, SPACE, themed, useIsSmallPhone } from "../theme.js";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

const Welcome = ({ isCrowded }) => {
  const styles = useStyles();
  const { signIn: words, phone } = useWords();
  const { height } = useWindowDimensions();
  const name = (
    <AppText role="heading" type="headline" color="action" center>
      {phone.appName}
    </AppText>
  );
  if (isCrowded) return name;
  return (
    <>
      <View style={styles.brand}>
        <TruckArt kind="front" size={Math.min(ICON.hero, height / 8)} />
        {name}
      </View>
      <View style={styles.caption}>
        <View style={styles.rule} />
        <AppText type="secondary" color="muted" center>
          {words.caption}
        </AppText>
        <View style={styles.rule} />
      </View>
    </>
  );
};

const SignInScreen = () => {
  const styles = useStyles();
  const { signIn: words } = useWords();
  const { state, actions } = useSignIn();
  const { unsent, strandedFor } = state;
  const isCrowded = useIsSmallPhone() && unsent.total > 0;
  const passwordField = useRef(null);

  const foot = (
    <>
      <StatusText {...state.status} />
      <Button
        label={words.submit}
        disabled={!state.hasRadio}
        isBusy={state.isBusy}
        onPress={actions.submit}
      />
    </>
  );

  return (
    <Page head={<PhoneLinks {...actions.links} />} foot={foot} contentStyle={styles.content}>
      {strandedFor ? (
        <Banner text={`${words.kept(unsent)} ${words.stranded(strandedFor)}`} />
      ) : (
        <Welcome isCrowded={isCrowded} />
      )}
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
      {!strandedFor && (
        <StatusText
          icon={unsent.total > 0 ? "cloud-upload" : "info-outline"}
          text={unsent.total > 0 ? words.kept(unsent) : words.issued}
        />
      )}
      {state.shiftChange && (
        <ShiftChangeDialog
          shiftChange={state.shiftChange}
          unsent={unsent}
          onErase={actions.erase}
          onClose={actions.abandonShiftChange}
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
