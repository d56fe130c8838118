// Import this first in a test, to put the stand-in device behind every native module.
jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./modules/storage.js").asyncStorage,
);
jest.mock("expo-secure-store", () => require("./modules/storage.js").secureStore);
jest.mock("expo-location", () => require("./modules/location.js").location);
jest.mock("expo-task-manager", () => require("./modules/location.js").taskManager);
jest.mock("expo-notifications", () => require("./modules/notifications.js").notifications);
jest.mock("expo-network", () => require("./modules/system.js").network);
jest.mock("expo-file-system", () => require("./modules/storage.js").fileSystem);
jest.mock("expo-audio", () => require("./modules/audio.js").audio);
jest.mock("expo-keep-awake", () => require("./modules/system.js").keepAwake);
jest.mock("expo-battery", () => require("./modules/system.js").battery);
jest.mock("expo-localization", () => require("./modules/system.js").localization);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config.js").default }));
jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));
jest.mock("react-native-maps", () => require("./modules/maps.js").maps);
jest.mock("../../src/components/viewer/viewerPage.js", () => ({
  locateViewerPage: async () => "file:///viewer.html",
}));
// The app's configuration imports it, and only a build calls it.
jest.mock("expo/config-plugins", () => ({}));
