import { registerRootComponent } from "expo";
import App from "./src/App.js";
import { driverApp } from "./src/services/phone/index.js";
import { defineLocationTask } from "./src/services/phone/location";

defineLocationTask(driverApp.runInBackground);
registerRootComponent(App);
