import { View } from "react-native";
import Button from "../components/cards/Button.js";
import Glyph from "../components/cards/Glyph.js";
import Label from "../components/cards/Label.js";
import { useLocationPermission } from "../components/locationPermission/useLocationPermission.js";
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
      <Glyph name="share-location" size={TARGET.row} />
      <Label role="heading" type="headline" color="action">
        {words.headline}
      </Label>
      <Label>{words.why}</Label>
      {words.steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.disc}>
            <Label type="bold" color="page" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Label>
          </View>
          <Label type="bold">{step}</Label>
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
