import { View } from "react-native";
import { useLocationPermission } from "../components/locationPermission/useLocationPermission.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import Icon from "../components/ui/Icon.js";
import Page from "../components/views/Page.js";
import { ICON, RADIUS, SPACE, TARGET, themed } from "../theme.js";
import { WORDS } from "../words.js";

const words = WORDS.location;

const LocationPermissionScreen = () => {
  const styles = useStyles();
  const { state, actions } = useLocationPermission();

  const foot = (
    <>
      <Button label={words.allow} isBusy={state.isBusy} onPress={actions.allow} />
      <Button label={WORDS.notNow} look="plain" onPress={actions.skip} />
    </>
  );

  return (
    <Page foot={foot} contentStyle={styles.content}>
      <Icon name="share-location" size={TARGET.row} />
      <AppText role="heading" type="headline" color="action">
        {words.headline}
      </AppText>
      <AppText>{words.why}</AppText>
      {words.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.disc}>
            <AppText type="bold" color="page" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText type="bold">{step}</AppText>
        </View>
      ))}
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
