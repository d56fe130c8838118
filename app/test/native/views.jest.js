import "./mockModules.js";
import { fireEvent, render, screen } from "@testing-library/react-native";
import JobMap from "../../src/components/map/JobMap";
import { RenderErrors, catchUncaught } from "../../src/services/phone/uncaught";
import { device } from "./device.js";

jest.mock("../../src/components/common/useWords.js", () => ({
  useWords: () => require("../../src/words/index.js").wordsFor("en"),
}));

describe("the job's map", () => {
  const pickup = { kind: "pickup", address: "12 Harbour Street", lat: 19.43, lng: -99.13 };
  // Under a status bar of 24, and beside the Back button.
  const padding = { top: 39, right: 0, bottom: 15, left: 58 };

  const openMap = async (layout, events) => {
    Object.assign(device, { mapSize: layout, mapFit: null });
    const truck = { lat: 19.4, lng: -99.1 };
    await render(<JobMap stops={[pickup]} truck={truck} route={[]} padding={padding} />);
    const map = screen.getByLabelText("Map of the job");
    for (const event of events) await fireEvent(map, event, { nativeEvent: { layout } });
    return map;
  };

  test("fits the job in what a 360×640 phone leaves it, whichever event comes first", async () => {
    for (const events of [
      ["layout", "mapReady"],
      ["mapReady", "layout"],
    ]) {
      await openMap({ width: 360, height: 120 }, events);
      expect(device.mapFit.coordinates).toHaveLength(2);
      expect(device.mapFit.room.height).toBeGreaterThanOrEqual(30);
    }
  });

  test("keeps all its padding where there is room", async () => {
    await openMap({ width: 390, height: 400 }, ["layout", "mapReady"]);
    expect(screen.getByLabelText("Map of the job").props.mapPadding).toEqual(padding);
  });

  test("opens on the job before any fit", async () => {
    const map = await openMap({ width: 360, height: 120 }, []);
    expect(map.props.initialRegion).toMatchObject({ latitude: 19.43, longitude: -99.13 });
  });
});

describe("an error that nothing caught", () => {
  const error = new Error("Broken");
  const [crash, log, track] = [jest.fn(), jest.fn(), jest.fn()];

  beforeEach(() => {
    jest.useFakeTimers();
    [crash, log].forEach((call) => call.mockReset());
    global.ErrorUtils.setGlobalHandler(crash);
    global.HermesInternal = { enablePromiseRejectionTracker: track };
    global.__DEV__ = false;
    catchUncaught(log);
    global.__DEV__ = true;
  });
  afterEach(jest.useRealTimers);

  test.each([
    ["once it is stored", 40, 40],
    ["after a second, if storage hangs", 60_000, 1000],
  ])("ends the app %s", async (_when, storesInMs, endsInMs) => {
    log.mockReturnValue(new Promise((resolve) => setTimeout(resolve, storesInMs)));
    global.ErrorUtils.reportFatalError(error);
    await jest.advanceTimersByTimeAsync(endsInMs - 1);
    expect([log.mock.calls, crash.mock.calls]).toEqual([[[error]], []]);
    await jest.advanceTimersByTimeAsync(1);
    expect(crash.mock.calls).toEqual([[error, true]]);
  });

  test("is logged from a promise, which does not end the app", () => {
    track.mock.lastCall[0].onUnhandled(1, error);
    expect([log.mock.calls, crash.mock.calls]).toEqual([[[error]], []]);
  });

  test("is logged from a screen that fails to draw", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const Broken = () => {
      throw error;
    };
    await render(
      <RenderErrors>
        <Broken />
      </RenderErrors>,
    );
    await jest.advanceTimersByTimeAsync(0);
    expect([log.mock.calls, crash.mock.calls]).toEqual([[[error]], [[error, true]]]);
  });
});
