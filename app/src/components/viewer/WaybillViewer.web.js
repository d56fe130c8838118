import { useEffect, useEffectEvent, useRef } from "react";
import { locateViewerPage } from "./viewerPage.js";

const FILL = { flex: 1, width: "100%", height: "100%", border: 0 };

// The service worker does not serve sandboxed frames, so the app fetches the page for the frame.
const fetchViewerPage = async (signal) => {
  const response = await fetch(await locateViewerPage(), { signal });
  if (!response.ok) throw new Error(`The viewer's page answered ${response.status}`);
  return response.text();
};

/** Fills its parent with a waybill, a `Blob`, in a frame that cannot reach the app's storage. */
export const WaybillViewer = ({ file, mimeType, onFail }) => {
  const frameRef = useRef(null);
  const fail = useEffectEvent(() => onFail(null));

  useEffect(() => {
    const frame = frameRef.current;
    const controller = new AbortController();
    const { signal } = controller;
    const onMessage = ({ source, data }) => {
      if (source !== frame.contentWindow) return;
      if (data === "ready") source.postMessage(new Blob([file], { type: mimeType }), "*");
      if (data === "failed") fail();
    };
    window.addEventListener("message", onMessage, { signal });
    fetchViewerPage(signal).then(
      (page) => frame.setAttribute("srcdoc", page),
      () => signal.aborted || fail(),
    );
    return () => controller.abort();
  }, [file, mimeType]);

  return <iframe ref={frameRef} title="Waybill" sandbox="allow-scripts" style={FILL} />;
};

export default WaybillViewer;
