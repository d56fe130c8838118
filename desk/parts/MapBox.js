import StreetMap from "@tow/street-map";
import { useSyncExternalStore } from "react";

const night = window.matchMedia("(prefers-color-scheme: dark)");

const subscribe = (onChange) => {
  night.addEventListener("change", onChange);
  return () => night.removeEventListener("change", onChange);
};

/** The street map in a frame, following the system's dark setting. */
const MapBox = (props) => {
  const dark = useSyncExternalStore(subscribe, () => night.matches);
  return (
    <div className="map">
      <StreetMap dark={dark} zoomButtons {...props} />
    </div>
  );
};

export default MapBox;
