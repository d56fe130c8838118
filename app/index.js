import { registerRootComponent } from "expo";
import App from "./src/App.js";
import { driverApp } from "./src/services/phone/index.js";
import { defineLocationTask } from "./src/services/phone/location";
import { RenderErrors, catchUncaught } from "./src/services/phone/uncaught";

const Root = () => (
  <RenderErrors>
    <App />
  </RenderErrors>
);

catchUncaught(driverApp.logUncaught);
defineLocationTask(driverApp.runInBackground);
registerRootComponent(Root);
