import { useEffect, useEffectEvent, useRef } from "react";
import { useWords } from "../common/useWords.js";
import { locateViewerPage } from "./viewerPage.js";

const FILL = { flex: 1, width: "100%", height: "100%", border: 0 };

// The service worker does not serve sandboxed frames, so the app fetches the page for the frame.
const fetchViewerPage = async (signal) => {
  const response = await fetch(await locateViewerPage(), { signal });
  if (!response.ok) throw new Error(`The viewer's page answered ${response.status}`);
  return response.text();
};

/** In a browser, the way to another app is a download. */
const download = async (file, name) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
};

/** Fills its parent with a waybill, a `Blob`, in a frame that cannot reach the app's storage. */
const WaybillViewer = ({ file, mimeType, onTrouble }) => {
  const { language, viewer } = useWords();
  const frameRef = useRef(null);
  const report = useEffectEvent((trouble, typed) =>
    onTrouble(trouble, () => download(typed, viewer.title)),
  );

  useEffect(() => {
    const frame = frameRef.current;
    const typed = new Blob([file], { type: mimeType });
    const controller = new AbortController();
    const { signal } = controller;
    const onMessage = ({ source, data }) => {
      if (source !== frame.contentWindow) return;
      if (data === "ready") source.postMessage({ file: typed, language }, "*");
      if (data === "failed" || data === "textMissing") report(data, typed);
    };
    window.addEventListener("message", onMessage, { signal });
    fetchViewerPage(signal).then(
      (page) => frame.setAttribute("srcdoc", page),
      () => signal.aborted || report("outOfReach", typed),
    );
    return () => controller.abort();
  }, [file, mimeType, language]);

  return <iframe ref={frameRef} title={viewer.title} sandbox="allow-scripts" style={FILL} />;
};

export default WaybillViewer;
