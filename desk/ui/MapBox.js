import StreetMap from "@tow/street-map";
import { useSyncExternalStore } from "react";

const BESIDE_BUTTONS = { right: 70 };

const night = window.matchMedia("(prefers-color-scheme: dark)");

const subscribe = (onChange) => {
  night.addEventListener("change", onChange);
  return () => night.removeEventListener("change", onChange);
};

// Otherwise scrolling down a job would stop at its map. Ctrl with the wheel, or a pinch, zooms.
const leaveWheelToPage = (event) => event.ctrlKey || event.stopPropagation();

/** The street map in a frame, following the system's dark setting. */
const MapBox = (props) => {
  const dark = useSyncExternalStore(subscribe, () => night.matches);
  return (
    <div className="map" onWheelCapture={leaveWheelToPage}>
      <StreetMap dark={dark} zoomButtons padding={BESIDE_BUTTONS} {...props} />
    </div>
  );
};

export default MapBox;
