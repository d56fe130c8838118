import { View } from "react-native";
import Facts from "../components/cards/Facts.js";
import { useWords } from "../components/common/useWords.js";
import QuestionDialog from "../components/modals/Question/QuestionDialog.js";
import SignOutDialog from "../components/modals/Question/SignOutDialog.js";
import { useSettings } from "../components/settings/useSettings.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import TileRow from "../components/ui/TileRow.js";
import Header from "../components/views/Header.js";
import { offersIn } from "../components/views/Notices.js";
import Page from "../components/views/Page.js";
import PhoneLinks from "../components/views/PhoneLinks.js";
import { BORDER, ICON, RADIUS, themed, useIsSmallPhone } from "../theme.js";

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();

const SettingsScreen = ({ driver }) => {
  const styles = useStyles();
  const { settings: words, phoneCheck, unit, ok } = useWords();
  const { state, actions } = useSettings();
  const { truck, dialog } = state;
  const isSmallPhone = useIsSmallPhone();

  const foot = (
    <>
      <Button label={words.signOut} icon="logout" look="plain" onPress={actions.askSignOut} />
      <AppText type="caption" color="muted" center>
        {words.version(state.version)}
      </AppText>
    </>
  );

  return (
    <Page
      head={<Header title={words.title} onBack={actions.back} />}
      notices={state.notices}
      foot={foot}
    >
      {!isSmallPhone && (
        <View style={styles.ring}>
          <AppText aria-hidden type="figure" color="action">
            {initialsOf(driver.displayName)}
          </AppText>
        </View>
      )}
      <View>
        <Facts
          facts={[
            [words.name, `${driver.displayName} (${driver.username})`],
            [words.truck, truck ? `${unit(truck)} · ${truck.plate}` : words.noTruck],
          ]}
        />
        {truck && (
          <TileRow
            icon={state.isBusy ? "hourglass-top" : "link-off"}
            title={words.detach}
            onPress={actions.detach}
          />
        )}
        <TileRow
          icon="fact-check"
          label={phoneCheck.title}
          title={phoneCheck.title}
          onPress={actions.checkPhone}
        />
      </View>
      <PhoneLinks {...actions.links} />
      {dialog?.name === "blocked" && (
        <QuestionDialog
          title={words.detachBlockedTitle}
          text={words.detachBlocked}
          closeLabel={ok}
          onClose={actions.closeDialog}
        />
      )}
      {dialog?.name === "signOut" && (
        <SignOutDialog
          hasTruck={Boolean(truck)}
          hasJob={state.hasJob}
          isDutyElsewhere={state.isDutyElsewhere}
          unsent={state.unsent}
          offers={offersIn(state.notices)}
          error={dialog.error}
          onSignOut={actions.signOut}
          onClose={actions.closeDialog}
        />
      )}
    </Page>
  );
};

const useStyles = themed((colors) => ({
  ring: {
    width: ICON.ring,
    height: ICON.ring,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: BORDER.card,
    borderColor: colors.brand,
    borderRadius: RADIUS.round,
  },
}));

export default SettingsScreen;
