import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { useWords } from "../common/useWords.js";
import { locateViewerPage } from "./viewerPage.js";

// A multiple of 4, so that each part is whole base64. Android copies a message several times.
const PART_CHARACTERS = 1024 * 1024;
const SHOW_WITHIN_MS = 30_000;

const fileName = (uri) => uri.split("/").pop();

/** Shows one local file and goes nowhere else. A killed renderer is restarted once. */
const LocalWebView = ({ uri, onFail, ...props }) => {
  const [restarted, setRestarted] = useState(false);
  const restart = () => (restarted ? onFail() : setRestarted(true));
  return (
    <WebView
      key={String(restarted)}
      testID="waybill-viewer"
      source={{ uri }}
      allowFileAccess
      allowingReadAccessToURL={uri}
      // An address outside this list would be handed to the system without asking us.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith("file:") && fileName(url) === fileName(uri)
      }
      onError={onFail}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      {...props}
    />
  );
};

/** Android's WebView cannot show a PDF, so it gets our pdf.js page and then the file's bytes. */
const PageViewer = ({ file, mimeType, onFail, onTextMissing }) => {
  const { language } = useWords();
  const webView = useRef(null);
  const [pageUri, setPageUri] = useState(null);
  const [shown, setShown] = useState(false);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    locateViewerPage().then(setPageUri, () => fail());
  }, []);

  // A page that stalls, or that the WebView cannot run at all, sends no message.
  useEffect(() => {
    if (shown) return undefined;
    const timer = setTimeout(() => fail(), SHOW_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  const sendFile = async () => {
    const page = webView.current;
    const send = (message) => page.postMessage(JSON.stringify(message));
    const base64 = await file.base64();
    if (page !== webView.current) return;
    for (let start = 0; start < base64.length; start += PART_CHARACTERS) {
      send({ part: base64.slice(start, start + PART_CHARACTERS) });
    }
    send({ mimeType, language });
  };

  const onMessage = ({ nativeEvent: { data } }) => {
    setShown(data !== "ready");
    if (data === "ready") sendFile().catch(onFail);
    if (data === "failed") onFail();
    if (data === "textMissing") onTextMissing();
  };

  if (!pageUri) return null;
  return (
    <LocalWebView
      ref={webView}
      uri={pageUri}
      setBuiltInZoomControls={false}
      onMessage={onMessage}
      onFail={onFail}
    />
  );
};

/**
 * Fills its parent with a saved waybill, an expo-file-system `File`. `onTrouble` gets "failed" or
 * "textMissing", and a function that opens the phone's own viewer, or null when there is none.
 */
const WaybillViewer = ({ file, mimeType, onTrouble }) => {
  const report = async (trouble) => {
    const canPreview = await file.canPreview({ mimeType }).catch(() => false);
    onTrouble(trouble, canPreview ? () => file.preview({ mimeType }) : null);
  };
  const fail = () => report("failed");
  return Platform.OS === "ios" ? (
    <LocalWebView key={file.uri} uri={file.uri} onFail={fail} />
  ) : (
    <PageViewer
      key={file.uri}
      file={file}
      mimeType={mimeType}
      onFail={fail}
      onTextMissing={() => report("textMissing")}
    />
  );
};

export default WaybillViewer;
