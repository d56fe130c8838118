import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import WordsProvider from "./components/common/WordsProvider.js";
import TapShield from "./components/ui/TapShield.js";
import ToastHost from "./components/views/ToastHost.js";
import Navigator from "./navigation/Navigator.js";
import { driverApp } from "./services/phone/index.js";
import { followPhone } from "./services/phone/lifecycle.js";

const App = () => {
  useEffect(() => followPhone(), []);
  return (
    <Provider store={driverApp.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <WordsProvider>
            <Navigator />
          </WordsProvider>
          <ToastHost />
          <TapShield />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
};

export default App;
