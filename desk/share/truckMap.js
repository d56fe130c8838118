import { createRoot } from "react-dom/client";
import MapBox from "../ui/MapBox.js";

const UNDER_PANEL = { bottom: 20 };

let root;

export const showTruck = (element, { lat, lng }) => {
  root ??= createRoot(element);
  root.render(
    <MapBox
      label="Where the truck is"
      padding={UNDER_PANEL}
      trucks={[{ id: "truck", lat, lng }]}
    />,
  );
};
