import { View } from "react-native";
import { useWords } from "../components/common/useWords.js";
import { useLocationPermission } from "../components/locationPermission/useLocationPermission.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import Icon from "../components/ui/Icon.js";
import Page from "../components/views/Page.js";
import { ICON, RADIUS, SPACE, TARGET, themed } from "../theme.js";

const LocationPermissionScreen = () => {
  const styles = useStyles();
  const { location: words, notNow, privacyPolicy } = useWords();
  const { state, actions } = useLocationPermission();

  const foot = (
    <>
      <Button
        label={state.canSkip ? words.allow : words.continue}
        isBusy={state.isBusy}
        onPress={actions.allow}
      />
      {state.canSkip && <Button label={notNow} look="plain" onPress={actions.skip} />}
    </>
  );

  return (
    <Page notices={state.notices} foot={foot} contentStyle={styles.content}>
      <Icon name="share-location" size={TARGET.row} />
      <AppText role="heading" type="headline" color="action">
        {words.headline}
      </AppText>
      <AppText>{words.why}</AppText>
      {words.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.disc}>
            <AppText type="badge" color="page">
              {index + 1}
            </AppText>
          </View>
          <AppText type="bold">{step}</AppText>
        </View>
      ))}
      {actions.openPrivacyPolicy && (
        <Button
          label={privacyPolicy}
          role="link"
          look="plain"
          size="small"
          onPress={actions.openPrivacyPolicy}
        />
      )}
    </Page>
  );
};

const useStyles = themed((colors) => ({
  content: { justifyContent: "center" },
  step: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  disc: {
    width: ICON.large,
    height: ICON.large,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));

export default LocationPermissionScreen;
