import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useWords } from "../components/common/useWords.js";
import { raiseTapShield } from "../components/ui/TapShield.js";
import ActiveJobScreen from "../screens/ActiveJobScreen.js";
import CommentsScreen from "../screens/CommentsScreen.js";
import DocumentsScreen from "../screens/DocumentsScreen.js";
import HistoryScreen from "../screens/HistoryScreen.js";
import HomeScreen from "../screens/HomeScreen.js";
import JobOfferScreen from "../screens/JobOfferScreen.js";
import JobSummaryScreen from "../screens/JobSummaryScreen.js";
import LocationPermissionScreen from "../screens/LocationPermissionScreen.js";
import LostJobScreen from "../screens/LostJobScreen.js";
import PhoneCheckScreen from "../screens/PhoneCheckScreen.js";
import SettingsScreen from "../screens/SettingsScreen.js";
import SignInScreen from "../screens/SignInScreen.js";
import StartingScreen from "../screens/StartingScreen.js";
import TruckSelectScreen from "../screens/TruckSelectScreen.js";
import WaybillScreen from "../screens/WaybillScreen.js";
import {
  selectActiveJob,
  selectEndedJob,
  selectJob,
  selectLostJob,
} from "../store/selectors/index.js";
import { useColors } from "../theme.js";
import { useGate } from "./useGate.js";

const Stack = createStackNavigator();

// A screen stays mounted for a moment after its job or its session has gone.
const onlyWith = (select, prop) => (Screen) => {
  const Guarded = (props) => {
    const value = useSelector(select);
    return value ? <Screen {...props} {...{ [prop]: value }} /> : null;
  };
  return Guarded;
};
const withJob = onlyWith(selectActiveJob, "job");
const withDriver = onlyWith((state) => state.session.driver, "driver");

/** A screen about the job that its route names. It closes when the phone no longer has that job. */
const withNamedJob = (select, Screen) => {
  const Guarded = ({ navigation, route }) => {
    const job = useSelector((state) => select(state, route.params.jobId));
    const isGone = useIsFocused() && !job;
    useEffect(() => {
      if (isGone) navigation.goBack();
    }, [isGone, navigation]);
    return job ? <Screen key={job.id} route={route} job={job} /> : null;
  };
  return Guarded;
};

// One that was handed over and is on offer again is not the driver's to write on.
const selectOwnJob = (state, jobId) => {
  const job = selectLostJob(state, jobId) ?? selectJob(state, jobId);
  return job?.status === "offered" ? undefined : job;
};

const ACCOUNT = {
  LocationPermission: LocationPermissionScreen,
  Settings: withDriver(SettingsScreen),
  PhoneCheck: PhoneCheckScreen,
  History: HistoryScreen,
  JobSummary: withNamedJob(selectEndedJob, JobSummaryScreen),
  LostJob: withNamedJob(selectLostJob, LostJobScreen),
  Comments: withNamedJob(selectOwnJob, CommentsScreen),
  Documents: withNamedJob(selectOwnJob, DocumentsScreen),
  Waybill: withNamedJob(selectOwnJob, WaybillScreen),
};

const STAGES = {
  starting: { Starting: StartingScreen },
  signIn: { SignIn: SignInScreen },
  permission: { LocationPermission: LocationPermissionScreen },
  trucks: { TruckSelect: TruckSelectScreen, ...ACCOUNT },
  shift: {
    Home: withDriver(HomeScreen),
    JobOffer: JobOfferScreen,
    ...ACCOUNT,
  },
};

const JOB = { ActiveJob: withJob(ActiveJobScreen) };

// However a job became ours, the stack starts afresh on it, so that Home never shows first.
const ON_JOB = { routes: [{ name: "Home" }, { name: "ActiveJob" }] };

const routesOf = (screens, navigationKey) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} navigationKey={navigationKey} />
  ));

const Navigator = () => {
  const { stage, driverId, jobId, status, isOnJob, jobsOpened } = useGate();
  const { language } = useWords();
  const container = useNavigationContainerRef();
  const [screen, setScreen] = useState();
  const { page, isNight } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: isNight,
    colors: { ...DefaultTheme.colors, background: page },
  };

  const onScreenShown = () => {
    raiseTapShield();
    setScreen(container.getCurrentRoute()?.name);
  };

  // A page that frames the web build, as the demo does, follows it by these data attributes.
  return (
    <View style={styles.filling} dataSet={{ screen, language, driverId, jobId, status }}>
      <NavigationContainer
        key={jobsOpened}
        ref={container}
        initialState={isOnJob ? ON_JOB : undefined}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={onScreenShown}
        onStateChange={onScreenShown}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.filling }}>
          {routesOf(STAGES[stage], stage)}
          {isOnJob && routesOf(JOB)}
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
};

const styles = StyleSheet.create({ filling: { flex: 1 } });

export default Navigator;
