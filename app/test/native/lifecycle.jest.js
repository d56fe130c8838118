import "./mockModules.js";
import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { emitNetworkState } from "./device.js";
import { startDispatch } from "./dispatch.js";

const mockSockets = [];
jest.mock("socket.io-client", () => ({
  io: (...args) => {
    mockSockets.push(jest.requireActual("socket.io-client").io(...args));
    return mockSockets.at(-1);
  },
}));

const connected = (count) =>
  waitFor(() => expect(mockSockets[count - 1]?.connected).toBe(true), { timeout: 20_000 });

let dispatch;
beforeAll(async () => (dispatch = await startDispatch()));
afterAll(() => dispatch.stop());

test("the system's repeated network events keep the socket, and another network replaces it", async () => {
  AppState.currentState = "active";
  const { driverApp } = require("../../src/services/phone/index.js");
  const stop = require("../../src/services/phone/lifecycle.js").followPhone();
  await driverApp.open();
  await driverApp.signIn(dispatch.driver.username, dispatch.driver.password);
  await connected(1);

  emitNetworkState();
  emitNetworkState({ isInternetReachable: false });
  expect(mockSockets.map((socket) => socket.connected)).toEqual([true]);

  emitNetworkState({ type: "WIFI" });
  await connected(2);
  expect(mockSockets.map((socket) => socket.connected)).toEqual([false, true]);
  stop();
  await driverApp.yieldStorage();
});
