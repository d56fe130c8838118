import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { WordsContext } from "../../src/components/common/useWords.js";
import WaybillViewer from "../../src/components/viewer/WaybillViewer";
import { wordsFor } from "../../src/words/index.js";

const PAGE = "file:///cache/viewer.html";
const PDF = "application/pdf";
const mockPosted = [];

jest.mock("../../src/components/viewer/viewerPage.js", () => ({
  locateViewerPage: async () => "file:///cache/viewer.html",
}));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const postMessage = (message) => mockPosted.push(JSON.parse(message));
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ postMessage }), []);
    return <View {...props} />;
  };
  return { WebView };
});

const webView = () => screen.getByTestId("waybill-viewer").props;
const tell = (data) => act(async () => webView().onMessage({ nativeEvent: { data } }));

const open = async (overrides) => {
  const file = {
    uri: "file:///documents/waybill.pdf",
    base64: async () => "JVBE".repeat(300_000),
    canPreview: async () => true,
    preview: jest.fn(),
    ...overrides,
  };
  const onTrouble = jest.fn();
  await render(
    <WordsContext value={wordsFor("es")}>
      <WaybillViewer file={file} mimeType={PDF} onTrouble={onTrouble} />
    </WordsContext>,
  );
  return { file, onTrouble };
};

beforeEach(() => {
  jest.useFakeTimers();
  mockPosted.length = 0;
});

test("loads one local file, and refuses to go anywhere else", async () => {
  const { file } = await open();
  const { source, originWhitelist, onShouldStartLoadWithRequest: allows } = webView();
  expect(source).toEqual({ uri: Platform.OS === "ios" ? file.uri : PAGE });
  expect(originWhitelist).toEqual(["*"]);
  expect(allows({ url: source.uri })).toBe(true);
  for (const url of ["https://example.com/waybill.pdf", "tel:123", "file:///documents/other"]) {
    expect(allows({ url })).toBe(false);
  }
});

test("a killed renderer is restarted once, then the phone's viewer is offered", async () => {
  const { file, onTrouble } = await open();
  const killed = Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone";
  const first = screen.getByTestId("waybill-viewer");
  await act(async () => webView()[killed]());
  expect(screen.getByTestId("waybill-viewer")).not.toBe(first);
  expect(onTrouble).not.toHaveBeenCalled();

  await act(async () => webView()[killed]());
  const [, openElsewhere] = onTrouble.mock.lastCall;
  openElsewhere();
  expect(file.preview).toHaveBeenCalledWith({ mimeType: PDF });
});

test("a phone with no viewer of its own is offered none", async () => {
  const { onTrouble } = await open({ canPreview: async () => false });
  await act(async () => webView().onError());
  expect(onTrouble).toHaveBeenCalledWith("failed", null);
});

if (Platform.OS === "android") {
  test("the page gets the whole file in parts, and is then left alone", async () => {
    const { file, onTrouble } = await open();
    await tell("ready");
    expect(mockPosted.pop()).toEqual({ mimeType: PDF, language: "es" });
    expect(mockPosted).toHaveLength(2);
    expect(mockPosted.map(({ part }) => part).join("")).toBe(await file.base64());

    await tell("shown");
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(onTrouble).not.toHaveBeenCalled();
  });

  test("missing text is reported with the phone's viewer", async () => {
    const { onTrouble } = await open();
    await tell("textMissing");
    expect(onTrouble.mock.calls).toEqual([["textMissing", expect.any(Function)]]);
  });

  test.each([
    ["the page fails", () => tell("failed")],
    ["the page never answers", () => act(() => jest.advanceTimersByTimeAsync(60_000))],
    ["the file cannot be read", () => tell("ready")],
  ])("the phone's viewer is offered when %s", async (_, happen) => {
    const { onTrouble } = await open({ base64: () => Promise.reject(new Error("Unreadable")) });
    await happen();
    expect(onTrouble.mock.calls).toEqual([["failed", expect.any(Function)]]);
  });
}
